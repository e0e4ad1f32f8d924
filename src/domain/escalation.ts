// What follows a timeout or a call that she starts, and when the alarm sounds.
import { resolveCheckIn } from './checkIn';
import type { CallReport } from './records';
import {
  BACKOFF_INTERVAL_MS,
  BACKOFF_TIMEOUT_COUNT,
  COOLDOWN_MS,
  COUNTDOWN_MS,
  EMERGENCY_CALL_START_WINDOW_MS,
  MAX_CALL_WAIT_MS,
  MAX_EMERGENCY_CALL_WAIT_MS,
} from './thresholds';
import { resetTriggers } from './triggers';
import {
  getWalkPhase,
  type Countdown,
  type WalkContext,
  type WalkState,
  type WalkTransition,
} from './walkState';

export type AlarmMode = 'off' | 'vibration' | 'sound';

export function getAlarmMode(state: WalkState | null): AlarmMode {
  if (!state?.countdown && !state?.escalation?.isAlarmOn) return 'off';
  return state.callWaitLimitMs === null ? 'sound' : 'vibration';
}

/** Escalates once `countdown` has expired and no phone call is to be waited for. */
export function evaluateCountdown(
  state: WalkState,
  countdown: Countdown,
  context: WalkContext,
): WalkTransition {
  const { nowMs, wallTimeMs, hasContact } = context;
  const waitMs = hasContact ? (state.callWaitLimitMs ?? 0) : 0;
  if (nowMs < countdown.expiresAtMs + waitMs) return { state };

  // The outcome is `timeout_not_called` until recordCallReport learns that a call was placed.
  const resolvedState = resolveCheckIn(state, 'timeout_not_called', context);
  const consecutiveTimeoutCount = state.consecutiveTimeoutCount + 1;
  return {
    state: {
      ...resolvedState,
      consecutiveTimeoutCount,
      nextPromptAllowedAtMs:
        consecutiveTimeoutCount >= BACKOFF_TIMEOUT_COUNT
          ? nowMs + BACKOFF_INTERVAL_MS - COUNTDOWN_MS
          : resolvedState.nextPromptAllowedAtMs,
      escalation: {
        target: hasContact ? 'contact' : 'none',
        isTimeout: true,
        startedAtWallMs: wallTimeMs,
        report: null,
        isAlarmOn: true,
      },
    },
    effect: hasContact
      ? { type: 'call_contact', useSpeakerphone: true }
      : { type: 'open_emergency_sheet' },
  };
}

/** Records a call that she starts. From an active walk it only resets the triggers. */
export function recordManualCall(
  state: WalkState,
  target: 'contact' | 'emergency',
  context: WalkContext,
): WalkState {
  const outcome = target === 'contact' ? 'called_contact' : 'called_112';
  const startedAtWallMs = context.wallTimeMs;
  return {
    ...resolveCheckIn(state, outcome, context),
    consecutiveTimeoutCount: 0,
    escalation:
      getWalkPhase(state) === 'active'
        ? null
        : { target, isTimeout: false, startedAtWallMs, report: null, isAlarmOn: false },
  };
}

/** The 112 call can replace a running call with no gap, so that call takes the longer wait. */
export function recordEmergencyHold(state: WalkState, context: WalkContext): WalkState {
  return {
    ...recordManualCall(state, 'emergency', context),
    lastEmergencyHoldAtMs: context.nowMs,
    callWaitLimitMs: context.isCallActive ? MAX_EMERGENCY_CALL_WAIT_MS : null,
  };
}

/** Applies `report` unless it belongs to an earlier call than the current escalation's. */
export function recordCallReport(
  state: WalkState,
  report: CallReport,
  startedAtWallMs: number,
): WalkState {
  const { escalation, lastCheckIn } = state;
  if (!escalation || escalation.startedAtWallMs !== startedAtWallMs) return state;

  const isPlaced = report.result === 'call_placed';
  return {
    ...state,
    escalation: { ...escalation, report, isAlarmOn: escalation.isAlarmOn && !isPlaced },
    lastCheckIn:
      isPlaced && escalation.isTimeout && lastCheckIn
        ? { ...lastCheckIn, outcome: 'timeout_called_contact' }
        : lastCheckIn,
  };
}

/** Records an action that shows she is conscious: it ends the backoff and an escalation's alarm. */
export function recordResponse(state: WalkState): WalkState {
  const { escalation, nextPromptAllowedAtMs, updatedAtMs } = state;
  const nextState = {
    ...state,
    consecutiveTimeoutCount: 0,
    nextPromptAllowedAtMs: Math.min(nextPromptAllowedAtMs, updatedAtMs + COOLDOWN_MS),
  };
  if (!escalation?.isAlarmOn) return nextState;
  return resetTriggers({ ...nextState, escalation: { ...escalation, isAlarmOn: false } });
}

/**
 * An iPhone reports no calls, and only she can bring the app forward. Her return after the call
 * prompt has opened is a response, so the alarm does not resume when she hangs up.
 */
export function recordReturnToApp(state: WalkState): WalkState {
  const report = state.escalation?.report;
  const hasSeenCallPrompt =
    report?.result === 'dialer_opened' && report.failureReason === 'tap_required';
  return hasSeenCallPrompt ? recordResponse(state) : state;
}

/** Tracks phone calls. One that starts during the alarm is a response, so the alarm stays off. */
export function recordCallActivity(state: WalkState, context: WalkContext): WalkState {
  if (!context.isCallActive) return { ...state, callWaitLimitMs: null };
  if (state.callWaitLimitMs !== null) return state;

  const sinceHoldMs = context.nowMs - (state.lastEmergencyHoldAtMs ?? -Infinity);
  const isEmergencyCall = sinceHoldMs <= EMERGENCY_CALL_START_WINDOW_MS;
  const callWaitLimitMs = isEmergencyCall ? MAX_EMERGENCY_CALL_WAIT_MS : MAX_CALL_WAIT_MS;
  const nextState = { ...state, callWaitLimitMs };
  return isAlarmAwaitingResponse(state) ? recordResponse(nextState) : nextState;
}

/** False between a timeout and the report of its call, when a new call is the app's own. */
export function isAlarmAwaitingResponse({ escalation }: WalkState): boolean {
  if (!escalation?.isAlarmOn) return false;
  return escalation.target === 'none' || escalation.report !== null;
}
