// Holds back a fix that jumps until the next fix confirms it, so that one glitch changes nothing.
import type { Fix } from './fix';
import { getDistanceM } from './geometry';
import {
  FAST_JUMP_DISTANCE_M,
  FAST_JUMP_SPEED_MPS,
  JUMP_DISTANCE_M,
  SECOND_MS,
} from './thresholds';

export interface JumpFilter {
  /** The last accepted fix, or the first fix while it awaits confirmation. */
  reference: Fix | null;
  isReferenceAccepted: boolean;
  provisional: Fix | null;
}

export const EMPTY_JUMP_FILTER: JumpFilter = {
  reference: null,
  isReferenceAccepted: false,
  provisional: null,
};

/** Returns the fixes that the usable `fix` causes to be accepted, oldest first. */
export function filterJumps(
  filter: JumpFilter,
  fix: Fix,
): { filter: JumpFilter; acceptedFixes: Fix[] } {
  if (!filter.reference) return { filter: { ...filter, reference: fix }, acceptedFixes: [] };

  let { reference, isReferenceAccepted } = filter;
  const { provisional } = filter;
  const acceptedFixes: Fix[] = [];

  if (provisional && getDistanceM(fix, provisional) < getDistanceM(fix, reference)) {
    acceptedFixes.push(provisional);
    reference = provisional;
    isReferenceAccepted = true;
  }
  if (isJump(reference, fix)) {
    return { filter: { reference, isReferenceAccepted, provisional: fix }, acceptedFixes };
  }
  if (!isReferenceAccepted) acceptedFixes.push(reference);
  acceptedFixes.push(fix);
  return {
    filter: { reference: fix, isReferenceAccepted: true, provisional: null },
    acceptedFixes,
  };
}

/** Speed catches the smaller glitches, each of which would add twice its size to the distance. */
function isJump(from: Fix, to: Fix): boolean {
  const distanceM = getDistanceM(from, to);
  const speedMps = distanceM / ((to.timeMs - from.timeMs) / SECOND_MS);
  return (
    distanceM > JUMP_DISTANCE_M ||
    (distanceM > FAST_JUMP_DISTANCE_M && speedMps > FAST_JUMP_SPEED_MPS)
  );
}
