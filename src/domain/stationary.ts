// Decides whether a window of fixes shows a standstill, despite GPS drift.
import type { Fix } from './fix';
import { getDistanceM, getPlanarDistanceM, projectPoint, type PlanarPoint } from './geometry';
import {
  JUMP_DISTANCE_M,
  SAMPLE_INTERVAL_MS,
  STATIONARY_BUCKET_COUNT,
  STATIONARY_RADIUS_M,
} from './thresholds';

/** Returns the last of `fixes` at or before `startMs`, and all later ones. */
export function getFixWindow(fixes: Fix[], startMs: number): Fix[] {
  const laterIndex = fixes.findIndex(fix => fix.timeMs > startMs);
  return laterIndex === -1 ? fixes.slice(-1) : fixes.slice(Math.max(0, laterIndex - 1));
}

/**
 * Returns true when the ends of the last `windowMs` of `fixes` are within the radius of each other,
 * and so are the medians of its time buckets. The medians tell a U-turn from a standstill.
 */
export function isStationary(fixes: Fix[], nowMs: number, windowMs: number): boolean {
  const startMs = nowMs - windowMs;
  const windowFixes = getFixWindow(fixes, startMs);
  const oldestFix = windowFixes[0];
  const newestFix = windowFixes[windowFixes.length - 1];
  if (!oldestFix || !newestFix) return false;
  // Fixes must span the window, or a walk with a late first fix is judged on seconds of data.
  if (oldestFix.timeMs > startMs + SAMPLE_INTERVAL_MS) return false;

  const radiusM = Math.max(STATIONARY_RADIUS_M, getMedian(windowFixes.map(fix => fix.accuracyM)));
  if (getDistanceM(oldestFix, newestFix) >= radiusM) return false;

  const nearbyFixes = windowFixes.filter(fix => getDistanceM(fix, newestFix) <= JUMP_DISTANCE_M);
  const medians = splitIntoBuckets(nearbyFixes, startMs, windowMs).map(bucket =>
    getMedianPoint(bucket.map(fix => projectPoint(newestFix, fix))),
  );
  if (medians.length < STATIONARY_BUCKET_COUNT) return isClustered(medians, radiusM);
  // With every bucket present, one may be an outlier: a reflected signal drifts for that long.
  return medians.some(outlier =>
    isClustered(
      medians.filter(median => median !== outlier),
      radiusM,
    ),
  );
}

function isClustered(points: PlanarPoint[], radiusM: number): boolean {
  return points.every(from => points.every(to => getPlanarDistanceM(from, to) < radiusM));
}

/** Groups `fixes` into STATIONARY_BUCKET_COUNT equal time spans, leaving out the empty ones. */
function splitIntoBuckets(fixes: Fix[], startMs: number, windowMs: number): Fix[][] {
  const buckets = Array.from({ length: STATIONARY_BUCKET_COUNT }, (): Fix[] => []);
  for (const fix of fixes) {
    const index = Math.floor(((fix.timeMs - startMs) / windowMs) * STATIONARY_BUCKET_COUNT);
    buckets[Math.max(0, Math.min(STATIONARY_BUCKET_COUNT - 1, index))]?.push(fix);
  }
  return buckets.filter(bucket => bucket.length > 0);
}

function getMedianPoint(points: PlanarPoint[]): PlanarPoint {
  return {
    x: getMedian(points.map(point => point.x)),
    y: getMedian(points.map(point => point.y)),
  };
}

function getMedian(values: number[]): number {
  const sortedValues = [...values].sort((left, right) => left - right);
  const lowerValue = sortedValues[Math.floor((values.length - 1) / 2)] ?? NaN;
  const upperValue = sortedValues[Math.floor(values.length / 2)] ?? NaN;
  return (lowerValue + upperValue) / 2;
}
