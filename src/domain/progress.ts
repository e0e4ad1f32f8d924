// Progress toward the destination, and arrival.
import { isFreshFix, type Fix } from './fix';
import { getDistanceM } from './geometry';
import { isLoop, isLoopIncomplete, isNearGuide } from './guide';
import type { GeoPoint } from './records';
import {
  ARRIVAL_ACCURACY_M,
  ARRIVAL_FIX_COUNT,
  ARRIVAL_RADIUS_M,
  PROGRESS_DISTANCE_M,
} from './thresholds';
import { getLastAcceptedFix } from './track';
import { getCompletePoints } from './walkedPath';
import type { WalkPlan, WalkState } from './walkState';

/** Updates the progress and arrival fields of `state` for the accepted `fix`. */
export function recordProgress(state: WalkState, fix: Fix): WalkState {
  const { destination, guide, minDistanceToDestM } = state;
  if (!destination) return state;

  const distanceM = getDistanceM(fix, destination);
  const isCloser =
    minDistanceToDestM !== null && distanceM <= minDistanceToDestM - PROGRESS_DISTANCE_M;
  const hasProgressed = isCloser || (guide !== null && guide.isWinding && isNearGuide(guide, fix));
  const isArrivalFix =
    distanceM <= ARRIVAL_RADIUS_M &&
    fix.accuracyM <= ARRIVAL_ACCURACY_M &&
    isFreshFix(fix, state.updatedAtMs) &&
    !isLoopIncomplete(guide, getCompletePoints(state.track.path));

  return {
    ...state,
    minDistanceToDestM: hasProgressed ? distanceM : (minDistanceToDestM ?? distanceM),
    lastProgressAtMs: hasProgressed
      ? Math.max(state.resetAtMs, fix.timeMs)
      : state.lastProgressAtMs,
    arrivalFixCount: isArrivalFix ? state.arrivalFixCount + 1 : 0,
  };
}

export function hasArrived(state: WalkState): boolean {
  const lastFix = getLastAcceptedFix(state.track);
  return (
    state.arrivalFixCount >= ARRIVAL_FIX_COUNT &&
    lastFix !== null &&
    isFreshFix(lastFix, state.updatedAtMs)
  );
}

export function isAlreadyAtDestination({ destination, guide }: WalkPlan, position: GeoPoint) {
  return (
    destination !== null &&
    !isLoop(guide) &&
    getDistanceM(position, destination) <= ARRIVAL_RADIUS_M
  );
}

/** Returns the straight-line distance, or null in free mode and before the first accepted fix. */
export function getDistanceToDestinationM({ destination, track }: WalkState): number | null {
  const lastFix = getLastAcceptedFix(track);
  return destination && lastFix ? getDistanceM(lastFix, destination) : null;
}

/** Returns the length left of a loop, and the straight-line distance of any other walk. */
export function getRemainingDistanceM(state: WalkState): number | null {
  const { guide, track } = state;
  const straightLineM = getDistanceToDestinationM(state);
  if (!guide || !isLoop(guide)) return straightLineM;
  return Math.max(straightLineM ?? 0, guide.lengthM - track.path.distanceM);
}
