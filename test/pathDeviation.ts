// The error of a simplified path, for the simplification's test and benchmark.
import {
  findNearestSegmentPoint,
  getPlanarDistanceM,
  type PlanarPoint,
} from '../src/domain/geometry';

/** Returns the index in `points` of each of `keptPoints`, which are compared by identity. */
export function findIndexes<T>(points: T[], keptPoints: T[]): number[] {
  return keptPoints.map(point => points.indexOf(point));
}

/** Returns the largest distance from an omitted point to the segment that replaces it. */
export function getWorstDeviationM(points: PlanarPoint[], keptIndexes: number[]): number {
  let worstDeviationM = 0;
  let startIndex = 0;
  for (const endIndex of keptIndexes) {
    const [start, end] = [points[startIndex] as PlanarPoint, points[endIndex] as PlanarPoint];
    for (const point of points.slice(startIndex, endIndex)) {
      const deviationM = getPlanarDistanceM(point, findNearestSegmentPoint(point, start, end));
      worstDeviationM = Math.max(worstDeviationM, deviationM);
    }
    startIndex = endIndex;
  }
  return worstDeviationM;
}
