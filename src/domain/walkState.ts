// The state of one walk. Times ending in AtMs are monotonic; those ending in WallMs are wall time.
import * as v from 'valibot';
import type { Fix } from './fix';
import type { Guide } from './guide';
import {
  callReportSchema,
  checkInSchema,
  type CallReport,
  type Place,
  type Sensitivity,
  type Walk,
} from './records';
import { EMPTY_TRACK, type Track } from './track';

export const walkCheckInSchema = v.object({
  /** 1 for the walk's first check-in. */
  number: v.number(),
  reason: checkInSchema.entries.reason,
  outcome: checkInSchema.entries.outcome,
  promptedAtWallMs: v.number(),
  resolvedAtWallMs: v.nullable(v.number()),
});
export type WalkCheckIn = v.InferOutput<typeof walkCheckInSchema>;

export const countdownSchema = v.object({
  expiresAtMs: v.number(),
  hasRestartedForSheet: v.boolean(),
  hasRestartedForInterruption: v.boolean(),
});
export type Countdown = v.InferOutput<typeof countdownSchema>;

export const escalationSchema = v.object({
  /** `none` follows a timeout with no contact. */
  target: v.picklist(['contact', 'emergency', 'none']),
  isTimeout: v.boolean(),
  startedAtWallMs: v.number(),
  report: v.nullable(callReportSchema),
  /** True from a timeout until a call is placed or she responds. Holds back further prompts. */
  isAlarmOn: v.boolean(),
});
export type Escalation = v.InferOutput<typeof escalationSchema>;

export const endingSchema = v.object({
  cause: v.picklist(['arrival', 'finish', 'interruption']),
  endedAtWallMs: v.number(),
});
export type Ending = v.InferOutput<typeof endingSchema>;

export interface WalkPlan {
  /** Null in free mode. */
  destination: Place | null;
  guide: Guide | null;
}

export interface WalkState extends WalkPlan {
  id: string;
  startedAtMs: number;
  startedAtWallMs: number;
  updatedAtMs: number;
  track: Track;
  /** The time of the newest usable fix, also of one that sampling left out of `track`. */
  lastSignalAtMs: number;
  resetAtMs: number;
  lastProgressAtMs: number;
  minDistanceToDestM: number | null;
  arrivalFixCount: number;
  nextPromptAllowedAtMs: number;
  consecutiveTimeoutCount: number;
  pauseEndsAtMs: number | null;
  lastCheckIn: WalkCheckIn | null;
  /** Set while the prompt is open. */
  countdown: Countdown | null;
  escalation: Escalation | null;
  ending: Ending | null;
  /** Set during a phone call: how long a timeout waits for that call to end. */
  callWaitLimitMs: number | null;
  lastEmergencyHoldAtMs: number | null;
  /** True after a restart or a freeze, until she dismisses the notice. */
  wasInterrupted: boolean;
}

export type WalkEvent =
  | { type: 'tick' }
  | { type: 'fix'; fix: Fix }
  | { type: 'ok_confirmed' }
  | { type: 'contact_call_requested' }
  | { type: 'emergency_sheet_opened' }
  | { type: 'emergency_sheet_cancelled' }
  | { type: 'emergency_hold_completed' }
  | { type: 'call_reported'; report: CallReport; startedAtWallMs: number }
  | { type: 'app_foregrounded' }
  | { type: 'pause_requested'; durationMs: number }
  | { type: 'resume_requested' }
  | { type: 'interruption_dismissed' }
  | { type: 'finish_requested' };

export type WalkEffect =
  | { type: 'call_contact'; useSpeakerphone: boolean }
  | { type: 'open_emergency_sheet' }
  | { type: 'vibrate' };

/** The facts outside the walk at the moment of an event. */
export interface WalkContext {
  nowMs: number;
  wallTimeMs: number;
  sensitivity: Sensitivity;
  hasContact: boolean;
  isCallActive: boolean;
}

export interface WalkTransition {
  state: WalkState;
  effect?: WalkEffect;
  /** The fixes that the event added to the track. */
  acceptedFixes?: Fix[];
}

export function createWalkState(id: string, plan: WalkPlan, context: WalkContext): WalkState {
  const { nowMs, wallTimeMs } = context;
  return {
    ...plan,
    id,
    startedAtMs: nowMs,
    startedAtWallMs: wallTimeMs,
    updatedAtMs: nowMs,
    track: EMPTY_TRACK,
    lastSignalAtMs: nowMs,
    resetAtMs: nowMs,
    lastProgressAtMs: nowMs,
    minDistanceToDestM: null,
    arrivalFixCount: 0,
    nextPromptAllowedAtMs: nowMs,
    consecutiveTimeoutCount: 0,
    pauseEndsAtMs: null,
    lastCheckIn: null,
    countdown: null,
    escalation: null,
    ending: null,
    callWaitLimitMs: null,
    lastEmergencyHoldAtMs: null,
    wasInterrupted: false,
  };
}

export type WalkPhase = Exclude<Walk['state'], 'discarded'>;

export function getWalkPhase({ ending, countdown, escalation }: WalkState): WalkPhase {
  if (ending) return 'finished';
  if (countdown) return 'checking';
  return escalation ? 'escalated' : 'active';
}

export function isWalkRunning(state: WalkState | null): state is WalkState & { ending: null } {
  return state !== null && state.ending === null;
}

export function getElapsedMs(state: WalkState): number {
  return state.updatedAtMs - state.startedAtMs;
}
