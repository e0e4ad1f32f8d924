// Seeded routes and GPS noise, for tests and benchmarks. Coordinates are meters from ORIGIN.
import type { RecordedFix } from '../dev/replay/recording';
import type { Fix } from '../src/domain/fix';
import { getPlanarDistanceM, type PlanarPoint } from '../src/domain/geometry';
import type { GeoPoint } from '../src/domain/records';
import { createPoint } from './builders';

export type Waypoint = [eastM: number, northM: number];

/** Gaussian error on each axis, whose autocorrelation decays over `correlationTimeS`. */
export interface Noise {
  deviationM: number;
  correlationTimeS: number;
}

export const NO_NOISE: Noise = { deviationM: 0, correlationTimeS: 0 };
export const WHITE_NOISE: Noise = { deviationM: 3, correlationTimeS: 0 };
export const CORRELATED_NOISE: Noise = { deviationM: 6, correlationTimeS: 60 };

/** Returns a generator of uniform values in (0, 1). */
function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 1_000_003) % modulus || 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/** Returns the position at each second of a walk through `waypoints`, both ends included. */
export function followWaypoints(waypoints: Waypoint[], speedMps = 1.4): PlanarPoint[] {
  const corners = waypoints.map(([x, y]) => ({ x, y }));
  return corners.flatMap((end, index) => {
    const start = corners[index - 1];
    if (!start) return [end];
    const durationS = Math.ceil(getPlanarDistanceM(start, end) / speedMps);
    return Array.from({ length: durationS }, (_, second) => ({
      x: start.x + ((end.x - start.x) * (second + 1)) / durationS,
      y: start.y + ((end.y - start.y) * (second + 1)) / durationS,
    }));
  });
}

/** Returns `positions` followed by a standstill of `durationS` at the last one. */
export function appendStop(positions: PlanarPoint[], durationS: number): PlanarPoint[] {
  return positions.concat(Array(durationS).fill(positions[positions.length - 1]));
}

/** Returns `lapCount` laps of the polygon `corners`, ending at its first corner. */
export function createLaps(corners: Waypoint[], lapCount: number): Waypoint[] {
  const laps = Array.from({ length: lapCount }, () => corners);
  return [...laps.flat(), ...corners.slice(0, 1)];
}

/** Returns the corners of a rectangle, from ORIGIN and eastward first. */
export function createRectangle(widthM: number, heightM: number): Waypoint[] {
  return [
    [0, 0],
    [widthM, 0],
    [widthM, heightM],
    [0, heightM],
  ];
}

/** Returns the ends of a line from ORIGIN to `eastM`. */
export function createLine(eastM: number): Waypoint[] {
  return [
    [0, 0],
    [eastM, 0],
  ];
}

/** Returns the corners of a circle that starts at ORIGIN. */
export function createCircle(lengthM: number): Waypoint[] {
  const cornerCount = 36;
  const radiusM = lengthM / (2 * Math.PI);
  return Array.from({ length: cornerCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / cornerCount;
    return [radiusM * Math.sin(angle), radiusM * (1 - Math.cos(angle))];
  });
}

/** Returns a route from ORIGIN that turns by up to a right angle every 50 to 250 m. */
export function createStreets(cornerCount: number, seed = 1): Waypoint[] {
  const getRandom = createRandom(seed);
  let [x, y, heading] = [0, 0, 0];
  return Array.from({ length: cornerCount }, () => {
    const corner: Waypoint = [x, y];
    const lengthM = 50 + 200 * getRandom();
    heading += (getRandom() - 0.5) * Math.PI;
    x += lengthM * Math.cos(heading);
    y += lengthM * Math.sin(heading);
    return corner;
  });
}

/** Returns one fix a second, from 0 s, at `positions` plus `noise`. */
export function recordFixes(positions: PlanarPoint[], noise = NO_NOISE, seed = 1): RecordedFix[] {
  const getRandom = createRandom(seed);
  const getGaussianM = () =>
    noise.deviationM * Math.sqrt(-2 * Math.log(getRandom())) * Math.cos(2 * Math.PI * getRandom());
  const correlation = Math.exp(-1 / noise.correlationTimeS);
  const updateError = (errorM: number) =>
    correlation * errorM + Math.sqrt(1 - correlation ** 2) * getGaussianM();

  let error = { x: getGaussianM(), y: getGaussianM() };
  return positions.map(({ x, y }, elapsedS) => {
    error = { x: updateError(error.x), y: updateError(error.y) };
    return {
      ...createPoint(x + error.x, y + error.y),
      elapsedS,
      accuracyM: Math.max(5, 1.5 * noise.deviationM),
      speedMps: null,
    };
  });
}

/** Returns one fix a second, with correlated noise, along `createStreets(cornerCount)`. */
export function recordStreetWalk(cornerCount: number): RecordedFix[] {
  return recordFixes(followWaypoints(createStreets(cornerCount)), CORRELATED_NOISE);
}

export function toGeoPoints(waypoints: Waypoint[]): GeoPoint[] {
  return waypoints.map(([eastM, northM]) => createPoint(eastM, northM));
}

/** Returns a validated fix, for tests of the rules themselves. */
export function createFix(timeS: number, eastM: number, northM = 0, accuracyM = 5): Fix {
  return { ...createPoint(eastM, northM), accuracyM, speedMps: null, timeMs: timeS * 1000 };
}
