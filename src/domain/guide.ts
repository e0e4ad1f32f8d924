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
  GUIDE_TOLERANCE_RATIO,
  LOOP_MIN_COMPLETION_RATIO,
  LOOP_MIN_REMAINING_M,
  LOOP_PASS_RADIUS_M,
  MAX_LAP_RADIUS_M,
  NOISE_TOLERANCE_M,
  WALK_TOLERANCE_RATIO,
  WINDING_LENGTH_RATIO,
} from './thresholds';

const PLANAR_ORIGIN: PlanarPoint = { x: 0, y: 0 };

interface LoopMeasurement {
  lengthM: number;
  /** How many times the path comes back within the lap radius of the route's end. */
  lapCount: number;
}

export interface Guide {
  routeId: string;
  points: GeoPoint[];
  /** The route's last point, which is the origin of `planarPoints`. */
  end: GeoPoint;
  planarPoints: PlanarPoint[];
  lengthM: number;
  /** True when the straight-line distance to the end says little about progress. */
  isWinding: boolean;
  /** Null unless the route passes by its end before it ends there. */
  loop: (LoopMeasurement & { lapRadiusM: number }) | null;
}

export function createGuide(routeId: string, points: GeoPoint[]): Guide {
  const start = points[0];
  const end = points[points.length - 1];
  if (!start || !end) throw new Error(`Route ${routeId} has no points.`);

  const lengthM = getPathLengthM(points);
  const loop = hasEarlyPass(points, end) ? createLoop(points, end) : null;
  return {
    routeId,
    points,
    end,
    planarPoints: points.map(point => projectPoint(end, point)),
    lengthM,
    isWinding: loop !== null || lengthM > WINDING_LENGTH_RATIO * getDistanceM(start, end),
    loop,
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
  return guide !== null && guide.loop !== null;
}

/**
 * Returns true when `guide` is a loop of which `walkedPoints` lack a lap or too much length.
 * Length alone cannot tell the last of many laps from the one before it.
 */
export function isLoopIncomplete(guide: Guide | null, walkedPoints: GeoPoint[]): boolean {
  if (!guide?.loop) return false;
  const { lapCount, lengthM, lapRadiusM } = guide.loop;
  const walked = measureLoop(walkedPoints, guide.end, lapRadiusM, WALK_TOLERANCE_RATIO);
  return walked.lapCount < lapCount || walked.lengthM < LOOP_MIN_COMPLETION_RATIO * lengthM;
}

/** Returns true when the path passes by `end` with more than LOOP_MIN_REMAINING_M left. */
function hasEarlyPass(points: GeoPoint[], end: GeoPoint): boolean {
  let segmentEnd = PLANAR_ORIGIN;
  let lengthAfterSegmentM = 0;
  // Simplified, so that drift during a wait at the end does not count as length left.
  for (const point of [...simplifyPath(points, { toleranceM: NOISE_TOLERANCE_M })].reverse()) {
    const segmentStart = projectPoint(end, point);
    const nearestPoint = findNearestSegmentPoint(PLANAR_ORIGIN, segmentStart, segmentEnd);
    const remainingM = lengthAfterSegmentM + getPlanarDistanceM(nearestPoint, segmentEnd);
    const isPass = getPlanarDistanceM(PLANAR_ORIGIN, nearestPoint) <= LOOP_PASS_RADIUS_M;
    if (isPass && remainingM > LOOP_MIN_REMAINING_M) return true;

    lengthAfterSegmentM += getPlanarDistanceM(segmentStart, segmentEnd);
    segmentEnd = segmentStart;
  }
  return false;
}

function createLoop(points: GeoPoint[], end: GeoPoint): Guide['loop'] {
  const maxDistanceM = Math.max(...points.map(point => getDistanceM(point, end)));
  const lapRadiusM = Math.min(MAX_LAP_RADIUS_M, maxDistanceM / 2);
  return { ...measureLoop(points, end, lapRadiusM, GUIDE_TOLERANCE_RATIO), lapRadiusM };
}

/**
 * Ignores movement under `toleranceRatio` of `lapRadiusM`, since GPS noise adds length and crosses
 * the radius. A guide has a larger tolerance than a walk, so a complete walk measures no less.
 */
function measureLoop(
  points: GeoPoint[],
  end: GeoPoint,
  lapRadiusM: number,
  toleranceRatio: number,
): LoopMeasurement {
  const toleranceM = toleranceRatio * lapRadiusM;
  const planarPoints = points.map(point => projectPoint(end, point));
  return {
    lengthM: getPathLengthM(simplifyPath(points, { toleranceM })),
    lapCount: countReturns(planarPoints, lapRadiusM - toleranceM, lapRadiusM + toleranceM),
  };
}

/** Counts the times that `path` gets from beyond `outerRadiusM` to within `innerRadiusM`. */
function countReturns(path: PlanarPoint[], innerRadiusM: number, outerRadiusM: number): number {
  let returnCount = 0;
  let isOutside = false;
  path.forEach((point, index) => {
    const nearestPoint = findNearestSegmentPoint(PLANAR_ORIGIN, path[index - 1] ?? point, point);
    if (isOutside && getPlanarDistanceM(PLANAR_ORIGIN, nearestPoint) <= innerRadiusM) {
      returnCount++;
      isOutside = false;
    }
    if (getPlanarDistanceM(PLANAR_ORIGIN, point) > outerRadiusM) isOutside = true;
  });
  return returnCount;
}
