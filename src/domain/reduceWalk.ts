// The walk state machine: a pure function from a state and an event to the next state and effect.
import { markInterrupted, openCheckIn, resolveCheckIn, restartCountdownOnce } from './checkIn';
import {
  evaluateCountdown,
  recordCallActivity,
  recordCallReport,
  recordEmergencyHold,
  recordManualCall,
  recordResponse,
  recordReturnToApp,
} from './escalation';
import { isUsableFix } from './fix';
import { hasArrived, recordProgress } from './progress';
import { FREEZE_GAP_MS } from './thresholds';
import { addFix } from './track';
import { findDueReason, resetTriggers } from './triggers';
import {
  getWalkPhase,
  type Ending,
  type WalkContext,
  type WalkEvent,
  type WalkState,
  type WalkTransition,
} from './walkState';

export function reduceWalk(
  previousState: WalkState,
  event: WalkEvent,
  context: WalkContext,
): WalkTransition {
  if (previousState.ending) return { state: previousState };
  const state = recordCallActivity(advanceTime(previousState, context.nowMs), context);

  switch (event.type) {
    case 'tick':
      return evaluateRules(state, context);
    case 'fix': {
      const { track, acceptedFixes } = addFix(state.track, event.fix);
      const lastSignalAtMs = isUsableFix(event.fix) ? event.fix.timeMs : state.lastSignalAtMs;
      const trackedState = acceptedFixes.reduce(recordProgress, {
        ...state,
        track,
        lastSignalAtMs,
      });
      return { ...evaluateRules(trackedState, context), acceptedFixes };
    }
    case 'ok_confirmed':
      if (getWalkPhase(state) === 'active') return { state };
      return {
        state: {
          ...resolveCheckIn(state, 'ok', context),
          escalation: null,
          consecutiveTimeoutCount: 0,
        },
      };
    case 'contact_call_requested':
      if (!context.hasContact) return { state };
      return {
        state: recordManualCall(state, 'contact', context),
        effect: { type: 'call_contact', useSpeakerphone: false },
      };
    case 'emergency_sheet_opened':
      return { state: recordResponse(restartCountdownOnce(state, 'hasRestartedForSheet')) };
    case 'emergency_sheet_cancelled':
      return { state: recordResponse(state) };
    case 'emergency_hold_completed':
      return { state: recordEmergencyHold(state, context) };
    case 'call_reported':
      return { state: recordCallReport(state, event.report, event.startedAtWallMs) };
    case 'app_foregrounded':
      return { state: recordReturnToApp(state) };
    case 'pause_requested':
      if (getWalkPhase(state) !== 'active') return { state };
      return { state: { ...state, pauseEndsAtMs: context.nowMs + event.durationMs } };
    case 'resume_requested':
      return { state: state.pauseEndsAtMs === null ? state : endPause(state) };
    case 'interruption_dismissed':
      return { state: { ...state, wasInterrupted: false } };
    case 'finish_requested':
      return { state: endWalk(state, 'finish', context) };
  }
}

export function endWalk(state: WalkState, cause: Ending['cause'], context: WalkContext): WalkState {
  return {
    ...resolveCheckIn(state, 'interrupted', context),
    escalation: null,
    pauseEndsAtMs: null,
    ending: { cause, endedAtWallMs: context.wallTimeMs },
  };
}

function advanceTime(state: WalkState, nowMs: number): WalkState {
  const nextState = { ...state, updatedAtMs: nowMs };
  return nowMs - state.updatedAtMs > FREEZE_GAP_MS ? markInterrupted(nextState) : nextState;
}

function evaluateRules(state: WalkState, context: WalkContext): WalkTransition {
  if (state.countdown) return evaluateCountdown(state, state.countdown, context);

  if (!state.escalation && hasArrived(state)) {
    return { state: endWalk(state, 'arrival', context), effect: { type: 'vibrate' } };
  }
  if (state.pauseEndsAtMs !== null) {
    if (context.nowMs < state.pauseEndsAtMs) return { state };
    return { state: endPause(state), effect: { type: 'vibrate' } };
  }
  if (state.escalation?.isAlarmOn || context.nowMs < state.nextPromptAllowedAtMs) return { state };

  const reason = findDueReason(state, context.sensitivity);
  return { state: reason ? openCheckIn(state, reason, context) : state };
}

function endPause(state: WalkState): WalkState {
  return resetTriggers({ ...state, pauseEndsAtMs: null });
}
