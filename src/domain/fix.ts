// Position fixes and what their accuracy and age allow.
import type { GeoPoint } from './records';
import { FRESH_FIX_AGE_MS, GOOD_ACCURACY_M, USABLE_ACCURACY_M } from './thresholds';

export interface MeasuredPoint extends GeoPoint {
  accuracyM: number;
}

/** A fix as the location source reports it. `timestampMs` is on the source's own wall clock. */
export interface RawFix extends MeasuredPoint {
  speedMps: number | null;
  timestampMs: number;
}

/** A validated fix. `timeMs` is the monotonic time at which it was measured. */
export interface Fix extends MeasuredPoint {
  speedMps: number | null;
  timeMs: number;
}

export type GpsStatus = 'good' | 'weak' | 'off';

/** Returns true when `fix` is accurate enough for triggers, distance and arrival. */
export function isUsableFix(fix: Fix): boolean {
  return fix.accuracyM <= USABLE_ACCURACY_M;
}

export function isFreshFix(fix: Fix, nowMs: number): boolean {
  return nowMs - fix.timeMs < FRESH_FIX_AGE_MS;
}

export function getGpsStatus(isAvailable: boolean, lastFix: Fix | null, nowMs: number): GpsStatus {
  if (!isAvailable) return 'off';
  const isGood = lastFix && lastFix.accuracyM <= GOOD_ACCURACY_M && isFreshFix(lastFix, nowMs);
  return isGood ? 'good' : 'weak';
}
