// Reduces a path to its most significant points: Douglas-Peucker, splitting the worst span first,
// so that one pass can stop at either a point count or a tolerance.
import { projectPoint, type PlanarPoint } from './geometry';
import type { GeoPoint } from './records';

/** Smaller deviations are floating-point error. */
const MIN_TOLERANCE_M = 0.001;

export interface SimplificationLimits {
  maxPointCount?: number;
  toleranceM?: number;
}

/** The part of a path between two kept points. */
interface Span {
  startIndex: number;
  endIndex: number;
}

/** The point to keep next in a span, and the span's deviation without it. */
interface Split extends Span {
  index: number;
  deviationM: number;
}

/**
 * Returns a subsequence of `points` that includes both ends. Points are added until there are
 * `maxPointCount` or no omitted point deviates more than `toleranceM`.
 */
export function simplifyPath(points: GeoPoint[], limits: SimplificationLimits): GeoPoint[] {
  const { maxPointCount = Infinity, toleranceM } = limits;
  const origin = points[0];
  if (!origin || points.length <= 2) return points;
  if (toleranceM === undefined && points.length <= maxPointCount) return points;

  const path = points.map(point => projectPoint(origin, point));
  return selectIndexes(path, maxPointCount, Math.max(toleranceM ?? 0, MIN_TOLERANCE_M))
    .sort((left, right) => left - right)
    .map(index => points[index] as GeoPoint);
}

function selectIndexes(path: PlanarPoint[], maxPointCount: number, toleranceM: number): number[] {
  const indexes = [0, path.length - 1];
  const pendingSplits: Split[] = [];
  const enqueueSpan = (span: Span) => {
    let split = findFarthestPoint(path, span);
    if (split.deviationM <= toleranceM) split = findLongestReversal(path, span);
    if (split.deviationM > toleranceM) insertByDeviation(pendingSplits, split);
  };
  enqueueSpan({ startIndex: 0, endIndex: path.length - 1 });

  // A split can increase the worst deviation, so the best result can precede the last one.
  let best = { pointCount: indexes.length, deviationM: Infinity };
  for (let split = pendingSplits.pop(); split; split = pendingSplits.pop()) {
    if (split.deviationM <= best.deviationM) {
      best = { pointCount: indexes.length, deviationM: split.deviationM };
    }
    if (indexes.length >= maxPointCount) return indexes.slice(0, best.pointCount);
    indexes.push(split.index);
    enqueueSpan({ startIndex: split.startIndex, endIndex: split.index });
    enqueueSpan({ startIndex: split.index, endIndex: split.endIndex });
  }
  return indexes;
}

/** Measures to the segment and not its line, which keeps the turn of an out-and-back. */
function findFarthestPoint(path: PlanarPoint[], span: Span): Split {
  const { startIndex, endIndex } = span;
  const { startX, startY, directionX, directionY, lengthM } = getSegment(path, span);
  let farthestIndex = startIndex;
  let maxSquaredDistance = 0;
  // The hot loop: it makes no calls and no allocations, since Hermes does not inline them.
  for (let index = startIndex + 1; index < endIndex; index++) {
    const point = path[index] as PlanarPoint;
    const x = point.x - startX;
    const y = point.y - startY;
    const alongM = x * directionX + y * directionY;
    const acrossM = x * directionY - y * directionX;
    let squaredDistance = acrossM * acrossM;
    if (alongM < 0) squaredDistance += alongM * alongM;
    else if (alongM > lengthM) squaredDistance += (alongM - lengthM) * (alongM - lengthM);
    if (squaredDistance > maxSquaredDistance) {
      maxSquaredDistance = squaredDistance;
      farthestIndex = index;
    }
  }
  return { startIndex, endIndex, index: farthestIndex, deviationM: Math.sqrt(maxSquaredDistance) };
}

/**
 * Finds the turn of laps up and down one street, which never leave the segment. A reversal
 * deviates by half its length: the distance from either of its ends to its middle.
 */
function findLongestReversal(path: PlanarPoint[], span: Span): Split {
  const { startIndex, endIndex } = span;
  const { startX, startY, directionX, directionY } = getSegment(path, span);
  let maxAlongM = 0;
  let maxAlongIndex = startIndex;
  let maxReversalM = 0;
  let turnIndex = startIndex;
  for (let index = startIndex + 1; index < endIndex; index++) {
    const point = path[index] as PlanarPoint;
    const alongM = (point.x - startX) * directionX + (point.y - startY) * directionY;
    if (alongM > maxAlongM) {
      maxAlongM = alongM;
      maxAlongIndex = index;
    } else if (maxAlongM - alongM > maxReversalM) {
      maxReversalM = maxAlongM - alongM;
      turnIndex = maxAlongIndex;
    }
  }
  return { startIndex, endIndex, index: turnIndex, deviationM: maxReversalM / 2 };
}

/** The direction is a unit vector, and arbitrary when the ends coincide, as in a closed loop. */
function getSegment(path: PlanarPoint[], { startIndex, endIndex }: Span) {
  const start = path[startIndex] as PlanarPoint;
  const end = path[endIndex] as PlanarPoint;
  const lengthM = Math.hypot(end.x - start.x, end.y - start.y);
  return {
    startX: start.x,
    startY: start.y,
    directionX: lengthM === 0 ? 1 : (end.x - start.x) / lengthM,
    directionY: lengthM === 0 ? 0 : (end.y - start.y) / lengthM,
    lengthM,
  };
}

/** Keeps `splits` in ascending order of `deviationM`, by binary search. */
function insertByDeviation(splits: Split[], split: Split): void {
  let low = 0;
  let high = splits.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((splits[middle] as Split).deviationM < split.deviationM) low = middle + 1;
    else high = middle;
  }
  splits.splice(low, 0, split);
}
