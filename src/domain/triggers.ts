// The three reasons for a check-in, and the reset of their timers.
import { getDistanceToDestinationM } from './progress';
import type { CheckInReason, Sensitivity } from './records';
import { isStationary } from './stationary';
import {
  GPS_LOSS_TIMEOUT_MS,
  PROGRESS_TIMEOUT_MS,
  STATIONARY_MAX_FIX_AGE_MS,
  STATIONARY_WINDOW_MS,
} from './thresholds';
import type { WalkState } from './walkState';

/** Returns the reason that is due at `state.updatedAtMs`. The order of the checks breaks ties. */
export function findDueReason(state: WalkState, sensitivity: Sensitivity): CheckInReason | null {
  const { updatedAtMs: nowMs, resetAtMs, lastSignalAtMs, track } = state;
  const lastUsableFixAtMs = track.lastUsableFixAtMs ?? -Infinity;
  const windowMs = STATIONARY_WINDOW_MS[sensitivity];

  if (nowMs - Math.max(resetAtMs, lastSignalAtMs) >= GPS_LOSS_TIMEOUT_MS) return 'no_gps';
  if (
    nowMs - resetAtMs >= windowMs &&
    nowMs - lastUsableFixAtMs <= STATIONARY_MAX_FIX_AGE_MS &&
    isStationary(track.recentFixes, nowMs, windowMs)
  ) {
    return 'stationary';
  }
  if (state.destination && nowMs - state.lastProgressAtMs >= PROGRESS_TIMEOUT_MS[sensitivity]) {
    return 'not_approaching';
  }
  return null;
}

/** Restarts all three timers, and measures further progress from the current distance. */
export function resetTriggers(state: WalkState): WalkState {
  return {
    ...state,
    resetAtMs: state.updatedAtMs,
    lastProgressAtMs: state.updatedAtMs,
    minDistanceToDestM: getDistanceToDestinationM(state),
  };
}

/** Returns the signal state for the walk screen. Unlike the trigger, it ignores resets. */
export function getSignalState(state: WalkState): 'waiting' | 'tracking' | 'lost' {
  const { lastUsableFixAtMs } = state.track;
  if (lastUsableFixAtMs === null) {
    return state.lastCheckIn?.reason === 'no_gps' ? 'lost' : 'waiting';
  }
  return state.updatedAtMs - lastUsableFixAtMs > STATIONARY_MAX_FIX_AGE_MS ? 'lost' : 'tracking';
}
