// A favourite route as the guide of a walk: what counts as following it, and when a loop is done.
import {
  findNearestSegmentPoint,
  getDistanceM,
  getPathLengthM,
  getPlanarDistanceM,
  projectPoint,
  type PlanarPoint,
} from './geometry';
import type { GeoPoint } from './records';
import { simplifyPath } from './simplifyPath';
import {
  GUIDE_CORRIDOR_M,
  LOOP_MAX_COMPLETION_RATIO,
  LOOP_MIN_COMPLETION_RATIO,
  LOOP_MIN_REMAINING_M,
  LOOP_PASS_RADIUS_M,
  NOISE_TOLERANCE_M,
  WINDING_LENGTH_RATIO,
} from './thresholds';

export interface Guide {
  routeId: string;
  points: GeoPoint[];
  /** The route's last point, which is the origin of `planarPoints`. */
  end: GeoPoint;
  planarPoints: PlanarPoint[];
  lengthM: number;
  /** True when the straight-line distance to the end says little about progress. */
  isWinding: boolean;
  /** For a loop, the denoised distance to walk before arrival counts. Otherwise null. */
  loopDistanceM: number | null;
}

export function createGuide(routeId: string, points: GeoPoint[]): Guide {
  const start = points[0];
  const end = points[points.length - 1];
  if (!start || !end) throw new Error(`Route ${routeId} has no points.`);

  const lengthM = getPathLengthM(points);
  return {
    routeId,
    points,
    end,
    planarPoints: points.map(point => projectPoint(end, point)),
    lengthM,
    isWinding: lengthM > WINDING_LENGTH_RATIO * getDistanceM(start, end),
    loopDistanceM: getLoopDistanceM(removeNoise(points), end),
  };
}

export function isNearGuide(guide: Guide, point: GeoPoint): boolean {
  const planarPoint = projectPoint(guide.end, point);
  return guide.planarPoints.some((segmentEnd, index) => {
    const segmentStart = guide.planarPoints[index - 1] ?? segmentEnd;
    const nearestPoint = findNearestSegmentPoint(planarPoint, segmentStart, segmentEnd);
    return getPlanarDistanceM(planarPoint, nearestPoint) <= GUIDE_CORRIDOR_M;
  });
}

export function isLoop(guide: Guide | null): boolean {
  return guide !== null && guide.loopDistanceM !== null;
}

/** Returns true when `guide` is a loop that `walkedPoints` are too short to have completed. */
export function isLoopIncomplete(guide: Guide | null, walkedPoints: GeoPoint[]): boolean {
  if (!guide || guide.loopDistanceM === null) return false;
  return getPathLengthM(removeNoise(walkedPoints)) < guide.loopDistanceM;
}

/** GPS noise lengthens a path, by a different amount on each walk, so lengths compare without it. */
function removeNoise(points: GeoPoint[]): GeoPoint[] {
  return simplifyPath(points, { toleranceM: NOISE_TOLERANCE_M });
}

/** With many laps the minimum ratio falls before the last lap, so half of that lap is required. */
function getLoopDistanceM(points: GeoPoint[], end: GeoPoint): number | null {
  const lastLapM = findLastLapLengthM(points, end);
  if (lastLapM === null) return null;
  const lengthM = getPathLengthM(points);
  return Math.max(
    LOOP_MIN_COMPLETION_RATIO * lengthM,
    Math.min(LOOP_MAX_COMPLETION_RATIO * lengthM, lengthM - lastLapM / 2),
  );
}

/** Returns the length left at the route's last early pass by `end`, or null with no such pass. */
function findLastLapLengthM(points: GeoPoint[], end: GeoPoint): number | null {
  const origin = { x: 0, y: 0 };
  let segmentEnd = origin;
  let lengthAfterSegmentM = 0;

  for (const point of [...points].reverse()) {
    const segmentStart = projectPoint(end, point);
    const nearestPoint = findNearestSegmentPoint(origin, segmentStart, segmentEnd);
    const remainingM = lengthAfterSegmentM + getPlanarDistanceM(nearestPoint, segmentEnd);
    const isPass = getPlanarDistanceM(origin, nearestPoint) <= LOOP_PASS_RADIUS_M;
    if (isPass && remainingM > LOOP_MIN_REMAINING_M) return remainingM;

    lengthAfterSegmentM += getPlanarDistanceM(segmentStart, segmentEnd);
    segmentEnd = segmentStart;
  }
  return null;
}
