import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';
import {
  findNearestSegmentPoint,
  getDistanceM,
  getPathLengthM,
  getPlanarDistanceM,
  projectPoint,
  unprojectPoint,
  wrapLongitude,
} from './geometry';

const MAX_RELATIVE_ERROR = 0.006;
const MADRID = { lat: 40.4168, lng: -3.7038 };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };

const createDegreesArbitrary = limit =>
  fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map(microdegrees => microdegrees / 1e6);
const createPointArbitrary = maxLat =>
  fc.record({ lat: createDegreesArbitrary(maxLat), lng: createDegreesArbitrary(180) });
const arbitraryOffsetM = fc.integer({ min: -20_000, max: 20_000 });

function expectGeodesicDistance(from, to) {
  const expectedM = Geodesic.WGS84.Inverse(from.lat, from.lng, to.lat, to.lng).s12;
  const errorM = Math.abs(getDistanceM(from, to) - expectedM);
  expect(errorM).toBeLessThanOrEqual(expectedM * MAX_RELATIVE_ERROR + 1e-6);
}

describe('getDistanceM', () => {
  it.each([
    ['within a city', MADRID, { lat: 40.4153, lng: -3.6845 }],
    ['along a meridian at the equator', { lat: 0, lng: 10 }, { lat: 0.001, lng: 10 }],
    ['across the date line', { lat: -16.8, lng: 179.999 }, { lat: -16.8, lng: -179.999 }],
    ['across the north pole', { lat: 89.999, lng: 0 }, { lat: 89.999, lng: 180 }],
    ['from the south pole', { lat: -90, lng: 0 }, { lat: -89.99, lng: 77 }],
    ['from pole to pole', { lat: 90, lng: 0 }, { lat: -90, lng: 0 }],
    ['between antipodes', MADRID, { lat: -MADRID.lat, lng: MADRID.lng + 180 }],
  ])('is within 0.6% of the geodesic %s', (_, from, to) => {
    expectGeodesicDistance(from, to);
  });

  it('is within 0.6% of the geodesic between any two points', () => {
    fc.assert(
      fc.property(createPointArbitrary(90), createPointArbitrary(90), expectGeodesicDistance),
      PROPERTY_OPTIONS,
    );
  });

  it('is within 0.6% of the geodesic at the scale of a walk, anywhere', () => {
    const azimuths = fc.integer({ min: 0, max: 359 });
    const distancesM = fc.integer({ min: 1, max: 5000 });
    fc.assert(
      fc.property(createPointArbitrary(90), azimuths, distancesM, (from, azimuth, distanceM) => {
        const { lat2, lon2 } = Geodesic.WGS84.Direct(from.lat, from.lng, azimuth, distanceM);
        expectGeodesicDistance(from, { lat: lat2, lng: lon2 });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('is 0 from a point to itself', () => {
    expect(getDistanceM(MADRID, MADRID)).toBe(0);
  });
});

describe('getPathLengthM', () => {
  it('sums the segments', () => {
    const turn = unprojectPoint(MADRID, { x: 0, y: 300 });

    expect(getPathLengthM([MADRID, turn, MADRID])).toBeCloseTo(600);
  });

  it('is 0 for an empty path', () => {
    expect(getPathLengthM([])).toBe(0);
  });
});

describe('wrapLongitude', () => {
  it.each([
    [-3, -3],
    [181, -179],
    [-181, 179],
    [180, -180],
  ])('wraps %d to %d', (degrees, expected) => {
    expect(wrapLongitude(degrees)).toBe(expected);
  });
});

describe('projectPoint', () => {
  it('is the inverse of unprojectPoint', () => {
    fc.assert(
      fc.property(createPointArbitrary(85), arbitraryOffsetM, arbitraryOffsetM, (origin, x, y) => {
        const projected = projectPoint(origin, unprojectPoint(origin, { x, y }));
        expect(getPlanarDistanceM(projected, { x, y })).toBeLessThan(1e-6);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('measures eastward across the date line', () => {
    const origin = { lat: -16.8, lng: 179.999 };
    const point = { lat: -16.8, lng: -179.999 };

    expect(projectPoint(origin, point).x).toBeCloseTo(getDistanceM(origin, point));
  });
});

describe('findNearestSegmentPoint', () => {
  const start = { x: 0, y: 0 };
  const end = { x: 10, y: 0 };

  it.each([
    ['the foot of the perpendicular beside the segment', { x: 4, y: 3 }, { x: 4, y: 0 }],
    ['the start before the segment', { x: -4, y: 3 }, start],
    ['the end after the segment', { x: 14, y: 3 }, end],
  ])('returns %s', (_, point, expected) => {
    expect(findNearestSegmentPoint(point, start, end)).toEqual(expected);
  });

  it('returns the start of a segment of length 0', () => {
    expect(findNearestSegmentPoint(end, start, start)).toEqual(start);
  });
});
