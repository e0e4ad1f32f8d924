import fc from 'fast-check';
import simplify from 'simplify-js';
import { findIndexes, getWorstDeviationM } from '../../test/pathDeviation';
import { getPathLengthM, projectPoint, unprojectPoint } from './geometry';
import { simplifyPath } from './simplifyPath';

const MADRID = { lat: 40.4168, lng: -3.7038 };
const STEPS_PER_LEG = 100;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

/** Returns straight legs between `corners`, given as [x, y] in meters from `origin`. */
function buildPath(corners, origin = MADRID) {
  const offsets = corners.slice(1).flatMap(([endX, endY], legIndex) => {
    const [startX, startY] = corners[legIndex];
    return Array.from({ length: STEPS_PER_LEG }, (_, step) => [
      startX + ((endX - startX) * step) / STEPS_PER_LEG,
      startY + ((endY - startY) * step) / STEPS_PER_LEG,
    ]);
  });
  return [...offsets, corners.at(-1)].map(([x, y]) => unprojectPoint(origin, { x, y }));
}

const getCorners = path => path.filter((_, index) => index % STEPS_PER_LEG === 0);

const arbitraryStepM = fc.integer({ min: -20_000, max: 20_000 }).map(stepMm => stepMm / 1000);
const arbitraryPath = fc
  .array(fc.tuple(arbitraryStepM, arbitraryStepM), { minLength: 50, maxLength: 300 })
  .map(steps => {
    let position = { x: 0, y: 0 };
    return steps.map(([x, y]) => {
      position = { x: position.x + x, y: position.y + y };
      return unprojectPoint(MADRID, position);
    });
  });

function getMaxDeviationM(path, simplified) {
  const planarPath = path.map(point => projectPoint(path[0], point));
  return getWorstDeviationM(planarPath, findIndexes(path, simplified));
}

// prettier-ignore
const SHAPES = [
  ['a straight line', [[0, 0], [700, 300]]],
  ['a route through a street grid', [[0, 0], [300, 0], [300, 200], [700, 200], [700, 900]]],
  ['an out-and-back', [[0, 0], [800, 0], [0, 0]]],
  ['an out-and-back that ends midway', [[0, 0], [800, 0], [400, 0]]],
  ['a closed loop', [[0, 0], [400, 0], [400, 400], [0, 400], [0, 0]]],
  ['laps up and down one street', [[0, 0], [500, 0], [0, 0], [500, 0], [0, 0], [500, 0]]],
];

describe('simplifyPath', () => {
  describe.each([{ maxPointCount: 20 }, { toleranceM: 15 }])('with %j', limits => {
    it.each(SHAPES)('keeps only the ends and corners of %s', (_, corners) => {
      const path = buildPath(corners);

      expect(simplifyPath(path, limits)).toEqual(getCorners(path));
    });

    it.each(SHAPES)('gives the same result for %s across the date line', (_, corners) => {
      const path = buildPath(corners, { lat: -16.8, lng: 179.999 });

      expect(simplifyPath(path, limits)).toEqual(getCorners(path));
    });
  });

  it('keeps the length of noisy laps up and down one street', () => {
    const path = Array.from({ length: 601 }, (_, index) =>
      unprojectPoint(MADRID, { x: 5 * Math.abs((index % 200) - 100), y: 4 * Math.sin(index) }),
    );

    expect(getPathLengthM(simplifyPath(path, { toleranceM: 15 }))).toBeGreaterThan(2950);
  });

  it.each([0, 1, 2])('returns a path of %d points unchanged', pointCount => {
    const path = Array(pointCount).fill(MADRID);

    expect(simplifyPath(path, { maxPointCount: 2, toleranceM: 5 })).toEqual(path);
  });

  it('returns a path within maxPointCount as is when there is no tolerance', () => {
    const path = buildPath(SHAPES[0][1]);

    expect(simplifyPath(path, { maxPointCount: path.length })).toBe(path);
  });

  it('reduces a standstill to its ends', () => {
    expect(simplifyPath(Array(1000).fill(MADRID), { maxPointCount: 500 })).toHaveLength(2);
  });

  it('stops at maxPointCount before the tolerance is met', () => {
    const path = buildPath(SHAPES[4][1]);

    expect(simplifyPath(path, { maxPointCount: 3, toleranceM: 1 })).toHaveLength(3);
  });

  it('returns the same objects in their order, with both ends', () => {
    fc.assert(
      fc.property(arbitraryPath, path => {
        const simplified = simplifyPath(path, { maxPointCount: 20 });

        const keptPoints = new Set([path[0], ...simplified, path.at(-1)]);
        expect(path.filter(point => keptPoints.has(point))).toEqual(simplified);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never exceeds maxPointCount', () => {
    fc.assert(
      fc.property(arbitraryPath, fc.integer({ min: 2, max: 60 }), (path, maxPointCount) => {
        expect(simplifyPath(path, { maxPointCount }).length).toBeLessThanOrEqual(maxPointCount);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('omits no point that deviates more than toleranceM', () => {
    fc.assert(
      fc.property(arbitraryPath, fc.integer({ min: 1, max: 50 }), (path, toleranceM) => {
        const deviationM = getMaxDeviationM(path, simplifyPath(path, { toleranceM }));

        expect(deviationM).toBeLessThanOrEqual(toleranceM + 1e-6);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('deviates no more than simplify-js at the same point count', () => {
    fc.assert(
      fc.property(arbitraryPath, fc.integer({ min: 5, max: 50 }), (path, toleranceM) => {
        const planarPath = path.map(point => ({ ...projectPoint(path[0], point), point }));
        const baseline = simplify(planarPath, toleranceM, true).map(({ point }) => point);

        const simplified = simplifyPath(path, { maxPointCount: baseline.length });

        expect(getMaxDeviationM(path, simplified)).toBeLessThanOrEqual(
          getMaxDeviationM(path, baseline) + 1e-6,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('does not overflow the stack when every split removes one point', () => {
    const wideningZigzag = Array.from({ length: 15_000 }, (_, index) =>
      unprojectPoint(MADRID, { x: index, y: (index % 2 === 0 ? 1 : -1) * (10 + index) }),
    );

    expect(simplifyPath(wideningZigzag, { toleranceM: 0.1 })).toHaveLength(15_000);
  });
});
