// The life of a check-in: its prompt, its countdown and its outcome.
import type { CheckInOutcome, CheckInReason } from './records';
import { COOLDOWN_MS, COUNTDOWN_MS, SECOND_MS } from './thresholds';
import { resetTriggers } from './triggers';
import type { WalkContext, WalkState } from './walkState';

export function openCheckIn(
  state: WalkState,
  reason: CheckInReason,
  { nowMs, wallTimeMs }: WalkContext,
): WalkState {
  return {
    ...state,
    escalation: null,
    lastCheckIn: {
      number: (state.lastCheckIn?.number ?? 0) + 1,
      reason,
      outcome: null,
      promptedAtWallMs: wallTimeMs,
      resolvedAtWallMs: null,
    },
    countdown: {
      expiresAtMs: nowMs + COUNTDOWN_MS,
      hasRestartedForSheet: false,
      hasRestartedForInterruption: false,
    },
  };
}

/** Closes the prompt with `outcome` if it is open. Always resets the triggers and the cooldown. */
export function resolveCheckIn(
  state: WalkState,
  outcome: CheckInOutcome,
  { nowMs, wallTimeMs }: WalkContext,
): WalkState {
  const { countdown, lastCheckIn } = state;
  return resetTriggers({
    ...state,
    countdown: null,
    lastCheckIn:
      countdown && lastCheckIn
        ? { ...lastCheckIn, outcome, resolvedAtWallMs: wallTimeMs }
        : lastCheckIn,
    nextPromptAllowedAtMs: nowMs + COOLDOWN_MS,
  });
}

/** Restarts an open countdown, at most once for each `flag`. */
export function restartCountdownOnce(
  state: WalkState,
  flag: 'hasRestartedForSheet' | 'hasRestartedForInterruption',
): WalkState {
  const { countdown } = state;
  if (!countdown || countdown[flag]) return state;
  const expiresAtMs = state.updatedAtMs + COUNTDOWN_MS;
  return { ...state, countdown: { ...countdown, expiresAtMs, [flag]: true } };
}

/** Records that monitoring was frozen or killed, and gives an open prompt a fresh countdown. */
export function markInterrupted(state: WalkState): WalkState {
  return restartCountdownOnce({ ...state, wasInterrupted: true }, 'hasRestartedForInterruption');
}

export function getRemainingSeconds(expiresAtMs: number, nowMs: number): number {
  return Math.max(0, Math.ceil((expiresAtMs - nowMs) / SECOND_MS));
}

/** Returns true when the countdown has expired and the call waits for a phone call to end. */
export function isWaitingForCallEnd({ countdown, callWaitLimitMs, updatedAtMs }: WalkState) {
  return countdown !== null && callWaitLimitMs !== null && updatedAtMs >= countdown.expiresAtMs;
}
