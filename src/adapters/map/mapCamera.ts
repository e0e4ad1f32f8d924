// Frames points in Google Maps' Web Mercator projection. The library's fitToCoordinates is not
// used: its native errors, such as an Android view with no size, cannot be caught in JavaScript.
import { wrapLongitude } from '../../domain/geometry';
import type { GeoPoint } from '../../domain/records';

export const STREET_ZOOM = 17;
const WORLD_SIZE_AT_ZOOM_0 = 256;
const FRAME_MARGIN = 48;
const MIN_FRAME_SIZE = 64;

export interface MapCamera extends GeoPoint {
  zoom: number;
}

/** Returns the Mercator y of `lat`, in degrees of longitude. */
function projectLatitude(lat: number): number {
  return (Math.asinh(Math.tan((lat * Math.PI) / 180)) * 180) / Math.PI;
}

function unprojectLatitude(y: number): number {
  return (Math.atan(Math.sinh((y * Math.PI) / 180)) * 180) / Math.PI;
}

/** Returns the middle of `degrees`, and the zoom at which they fill `viewSize` less the margins. */
function fitAxis(degrees: number[], viewSize: number): { middle: number; zoom: number } {
  const min = Math.min(...degrees);
  const max = Math.max(...degrees);
  const frameSize = Math.max(viewSize - 2 * FRAME_MARGIN, MIN_FRAME_SIZE);
  const zoom = Math.log2((frameSize / WORLD_SIZE_AT_ZOOM_0) * (360 / (max - min)));
  return { middle: (min + max) / 2, zoom };
}

/** `width` and `height` are those of the uncovered map. Returns null when `points` is empty. */
export function getFramingCamera(
  points: GeoPoint[],
  width: number,
  height: number,
): MapCamera | null {
  const [origin] = points;
  if (!origin) return null;
  const longitudeOffsets = points.map(point => wrapLongitude(point.lng - origin.lng));
  const projectedLatitudes = points.map(point => projectLatitude(point.lat));
  const horizontal = fitAxis(longitudeOffsets, width);
  const vertical = fitAxis(projectedLatitudes, height);
  return {
    lat: unprojectLatitude(vertical.middle),
    lng: wrapLongitude(origin.lng + horizontal.middle),
    zoom: Math.min(horizontal.zoom, vertical.zoom, STREET_ZOOM),
  };
}
