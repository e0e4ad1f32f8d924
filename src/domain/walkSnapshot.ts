// The part of a walk's state that survives a process kill, and the rules for resuming from it.
import * as v from 'valibot';
import { markInterrupted } from './checkIn';
import { recordCallActivity } from './escalation';
import type { MeasuredPoint } from './fix';
import type { Guide } from './guide';
import { placeSchema } from './records';
import { endWalk } from './reduceWalk';
import { MAX_RECOVERY_GAP_MS } from './thresholds';
import { EMPTY_TRACK } from './track';
import { EMPTY_PATH, extendPath } from './walkedPath';
import {
  countdownSchema,
  createWalkState,
  endingSchema,
  escalationSchema,
  walkCheckInSchema,
  type WalkContext,
  type WalkState,
} from './walkState';

/** Its monotonic times are those of the process that wrote it, where `updatedAtMs` was "now". */
export const walkSnapshotSchema = v.object({
  id: v.string(),
  destination: v.nullable(placeSchema),
  guideRouteId: v.nullable(v.string()),
  startedAtMs: v.number(),
  startedAtWallMs: v.number(),
  updatedAtMs: v.number(),
  updatedAtWallMs: v.number(),
  nextPromptAllowedAtMs: v.number(),
  consecutiveTimeoutCount: v.number(),
  pauseEndsAtMs: v.nullable(v.number()),
  lastCheckIn: v.nullable(walkCheckInSchema),
  countdown: v.nullable(countdownSchema),
  escalation: v.nullable(escalationSchema),
  ending: v.nullable(endingSchema),
  callWaitLimitMs: v.nullable(v.number()),
  lastEmergencyHoldAtMs: v.nullable(v.number()),
});
export type WalkSnapshot = v.InferOutput<typeof walkSnapshotSchema>;

export function createWalkSnapshot(state: WalkState, updatedAtWallMs: number): WalkSnapshot {
  return {
    id: state.id,
    destination: state.destination,
    guideRouteId: state.guide?.routeId ?? null,
    startedAtMs: state.startedAtMs,
    startedAtWallMs: state.startedAtWallMs,
    updatedAtMs: state.updatedAtMs,
    updatedAtWallMs,
    nextPromptAllowedAtMs: state.nextPromptAllowedAtMs,
    consecutiveTimeoutCount: state.consecutiveTimeoutCount,
    pauseEndsAtMs: state.pauseEndsAtMs,
    lastCheckIn: state.lastCheckIn,
    countdown: state.countdown,
    escalation: state.escalation,
    ending: state.ending,
    callWaitLimitMs: state.callWaitLimitMs,
    lastEmergencyHoldAtMs: state.lastEmergencyHoldAtMs,
  };
}

export interface StoredWalk {
  snapshot: WalkSnapshot;
  points: MeasuredPoint[];
  guide: Guide | null;
}

/** Resumes the walk with its triggers reset, or ends it if it has been silent for too long. */
export function restoreWalk(
  { snapshot, points, guide }: StoredWalk,
  context: WalkContext,
): WalkState {
  const silenceMs = Math.max(0, context.wallTimeMs - snapshot.updatedAtWallMs);
  const isOver = snapshot.ending !== null || silenceMs > MAX_RECOVERY_GAP_MS;
  // A walk that is over keeps its duration. A resumed one counts the silence as elapsed time.
  const shiftMs = context.nowMs - snapshot.updatedAtMs - (isOver ? 0 : silenceMs);
  // A loop without its guide would arrive at once, so it continues in free mode.
  const isGuideMissing = snapshot.guideRouteId !== null && guide === null;
  const destination = isGuideMissing ? null : snapshot.destination;
  const { countdown } = snapshot;
  const shiftTime = (timeMs: number | null) => (timeMs === null ? null : timeMs + shiftMs);

  const state: WalkState = {
    ...createWalkState(snapshot.id, { destination, guide }, context),
    startedAtMs: snapshot.startedAtMs + shiftMs,
    startedAtWallMs: snapshot.startedAtWallMs,
    track: { ...EMPTY_TRACK, path: points.reduce(extendPath, EMPTY_PATH) },
    nextPromptAllowedAtMs: snapshot.nextPromptAllowedAtMs + shiftMs,
    consecutiveTimeoutCount: snapshot.consecutiveTimeoutCount,
    pauseEndsAtMs: shiftTime(snapshot.pauseEndsAtMs),
    lastCheckIn: snapshot.lastCheckIn,
    countdown: countdown && { ...countdown, expiresAtMs: countdown.expiresAtMs + shiftMs },
    escalation: snapshot.escalation,
    ending: snapshot.ending,
    callWaitLimitMs: snapshot.callWaitLimitMs,
    lastEmergencyHoldAtMs: shiftTime(snapshot.lastEmergencyHoldAtMs),
  };

  if (state.ending) return state;
  if (!isOver) return recordCallActivity(markInterrupted(state), context);
  return endWalk(state, 'interruption', { ...context, wallTimeMs: snapshot.updatedAtWallMs });
}
