// Fits geographic points into a rectangle on screen.
import { projectPoint, unprojectPoint, type PlanarPoint } from '../domain/geometry';
import type { GeoPoint } from '../domain/records';

export interface ScreenRect {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Viewport {
  center: GeoPoint;
  screenCenter: PlanarPoint;
  /** Screen points for each meter. */
  scale: number;
}

/** Returns null when `points` is empty or `rect` has no area. */
export function fitViewport(
  points: GeoPoint[],
  rect: ScreenRect,
  maxScale: number,
): Viewport | null {
  const [origin] = points;
  if (!origin || rect.width <= 0 || rect.height <= 0) return null;

  const planarPoints = points.map(point => projectPoint(origin, point));
  const horizontal = getRange(planarPoints.map(({ x }) => x));
  const vertical = getRange(planarPoints.map(({ y }) => y));
  return {
    center: unprojectPoint(origin, { x: horizontal.middle, y: vertical.middle }),
    screenCenter: { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 },
    scale: Math.min(maxScale, rect.width / horizontal.length, rect.height / vertical.length),
  };
}

export function toScreenPoint(
  { center, screenCenter, scale }: Viewport,
  point: GeoPoint,
): PlanarPoint {
  const { x, y } = projectPoint(center, point);
  return { x: screenCenter.x + x * scale, y: screenCenter.y - y * scale };
}

export function fromScreenPoint(
  { center, screenCenter, scale }: Viewport,
  { x, y }: PlanarPoint,
): GeoPoint {
  return unprojectPoint(center, {
    x: (x - screenCenter.x) / scale,
    y: (screenCenter.y - y) / scale,
  });
}

function getRange(values: number[]) {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  return { middle: (minimum + maximum) / 2, length: maximum - minimum };
}
