// Tests how the walked line and its length grow.
import { createPoint } from '../../test/builders';
import { createFix } from '../../test/generatedPaths';
import { EMPTY_PATH, extendPath, getCompletePoints } from './walkedPath';

function createPath(eastsM, accuracyM = 5) {
  return eastsM.map(eastM => createFix(0, eastM, 0, accuracyM)).reduce(extendPath, EMPTY_PATH);
}

it('adds nothing for drift under 10 m', () => {
  expect(createPath([0, 9, -9, 9, 0]).distanceM).toBe(0);
});

it('adds nothing for drift under the accuracy', () => {
  expect(createPath([0, 29, -29, 0], 30).distanceM).toBe(0);
});

it('adds short moves once they make a step', () => {
  expect(createPath([0, 4, 8, 12, 16, 20, 24]).distanceM).toBeCloseTo(24, 2);
});

it('completes the line with a last point that is short of a step', () => {
  expect(getCompletePoints(createPath([0, 12, 15]))).toEqual([0, 12, 15].map(x => createPoint(x)));
});

it('does not repeat a last point that is a step', () => {
  expect(getCompletePoints(createPath([0, 12]))).toHaveLength(2);
});

describe('a path of 2,500 steps', () => {
  const fixes = Array.from({ length: 2501 }, (_, step) => createFix(0, 12 * step, 5 * (step % 2)));
  const paths = [EMPTY_PATH];
  for (const fix of fixes) paths.push(extendPath(paths.at(-1), fix));

  it('never has over 1,000 points', () => {
    expect(Math.max(...paths.map(path => getCompletePoints(path).length))).toBeLessThanOrEqual(
      1000,
    );
  });

  it('keeps the distance of the steps that were simplified away', () => {
    expect(paths.at(-1).distanceM).toBeCloseTo(2500 * 13, 0);
  });

  it('keeps its first point', () => {
    expect(paths.at(-1).points[0]).toEqual(createPoint(0));
  });
});
