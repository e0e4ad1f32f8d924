// Distances on the sphere, and a local planar projection for work at the scale of a walk.
import type { GeoPoint } from './records';

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Meters east and north of an origin. */
export interface PlanarPoint {
  x: number;
  y: number;
}

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceM(from: GeoPoint, to: GeoPoint): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const latCosines =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + latCosines * lngSine * lngSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function getPathLengthM(points: GeoPoint[]): number {
  return points.reduce(
    (lengthM, point, index) => lengthM + getDistanceM(points[index - 1] ?? point, point),
    0,
  );
}

/** Wraps `degrees` into [-180, 180), so that differences hold across the date line. */
export function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.floor((degrees + 180) / 360);
}

function getMetersPerLongitudeDegree(lat: number): number {
  return METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

export function projectPoint(origin: GeoPoint, point: GeoPoint): PlanarPoint {
  return {
    x: wrapLongitude(point.lng - origin.lng) * getMetersPerLongitudeDegree(origin.lat),
    y: (point.lat - origin.lat) * METERS_PER_DEGREE,
  };
}

export function unprojectPoint(origin: GeoPoint, { x, y }: PlanarPoint): GeoPoint {
  return {
    lat: origin.lat + y / METERS_PER_DEGREE,
    lng: wrapLongitude(origin.lng + x / getMetersPerLongitudeDegree(origin.lat)),
  };
}

/** Returns the point of the segment from `start` to `end` that is nearest to `point`. */
export function findNearestSegmentPoint(
  point: PlanarPoint,
  start: PlanarPoint,
  end: PlanarPoint,
): PlanarPoint {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const squaredLength = dx * dx + dy * dy;
  if (squaredLength === 0) return start;
  const fraction = ((point.x - start.x) * dx + (point.y - start.y) * dy) / squaredLength;
  const clampedFraction = Math.max(0, Math.min(1, fraction));
  return { x: start.x + clampedFraction * dx, y: start.y + clampedFraction * dy };
}

export function getPlanarDistanceM(from: PlanarPoint, to: PlanarPoint): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns only the coordinates of `point`. */
export function toGeoPoint({ lat, lng }: GeoPoint): GeoPoint {
  return { lat, lng };
}
