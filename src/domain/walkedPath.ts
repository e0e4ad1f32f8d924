// The walked line and its length. Both grow in steps, so that drift at a standstill adds little.
import type { MeasuredPoint } from './fix';
import { getDistanceM, toGeoPoint } from './geometry';
import type { GeoPoint } from './records';
import { simplifyPath } from './simplifyPath';
import { MAX_MAP_POINT_COUNT, MIN_DISTANCE_STEP_M } from './thresholds';

export interface WalkedPath {
  /** One point for each step, simplified as needed to stay under MAX_MAP_POINT_COUNT. */
  points: GeoPoint[];
  /** The newest point, which may be less than one step past the end of `points`. */
  lastPoint: GeoPoint | null;
  distanceM: number;
}

export const EMPTY_PATH: WalkedPath = { points: [], lastPoint: null, distanceM: 0 };

export function extendPath(path: WalkedPath, point: MeasuredPoint): WalkedPath {
  const lastPoint = toGeoPoint(point);
  const stepStart = path.points[path.points.length - 1];
  if (!stepStart) return { points: [lastPoint], lastPoint, distanceM: 0 };

  const stepM = getDistanceM(stepStart, point);
  if (stepM < Math.max(MIN_DISTANCE_STEP_M, point.accuracyM)) return { ...path, lastPoint };

  const points = path.points.concat(lastPoint);
  return {
    points:
      points.length < MAX_MAP_POINT_COUNT
        ? points
        : simplifyPath(points, { maxPointCount: MAX_MAP_POINT_COUNT / 2 }),
    lastPoint,
    distanceM: path.distanceM + stepM,
  };
}

/** Returns the steps of `path`, ending at its newest point. */
export function getCompletePoints({ points, lastPoint }: WalkedPath): GeoPoint[] {
  return !lastPoint || points[points.length - 1] === lastPoint ? points : [...points, lastPoint];
}
