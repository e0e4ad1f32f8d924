// Tests how a route is classified, and when its loop counts as complete.
import { createPoint } from '../../test/builders';
import { createLaps, createRectangle, toGeoPoints } from '../../test/generatedPaths';
import { createGuide, isLoop, isLoopIncomplete, isNearGuide } from './guide';

const createTestGuide = waypoints => createGuide('route', toGeoPoints(waypoints));

const BLOCK = createRectangle(300, 200);
const CORNER = BLOCK.slice(0, 3);

it('rejects a route without points', () => {
  expect(() => createGuide('empty', [])).toThrow('Route empty has no points.');
});

describe('isWinding', () => {
  it('is false for a route with one right angle', () => {
    expect(createTestGuide(CORNER).isWinding).toBe(false);
  });

  it('is true for a long direct route that ends with a lap', () => {
    expect(createTestGuide([[-5000, 0], ...createLaps(BLOCK, 1)]).isWinding).toBe(true);
  });

  it('is true for three sides of a block', () => {
    expect(createTestGuide(BLOCK).isWinding).toBe(true);
  });
});

describe('isNearGuide', () => {
  it.each([
    [150, -49, true],
    [150, -51, false],
    [-51, 0, false],
    [340, 100, true],
  ])('at %i m east and %i m north returns %s', (eastM, northM, expected) => {
    expect(isNearGuide(createTestGuide(CORNER), createPoint(eastM, northM))).toBe(expected);
  });
});

describe('isLoop', () => {
  it('is false without a guide', () => {
    expect(isLoop(null)).toBe(false);
  });

  it.each([
    [49, true],
    [51, false],
  ])('for a route that ends %i m from its start returns %s', (gapM, expected) => {
    expect(isLoop(createTestGuide([...BLOCK, [0, gapM]]))).toBe(expected);
  });

  it('is true for a route that passes its end on the way', () => {
    expect(isLoop(createTestGuide([[-500, 0], ...BLOCK, [0, 20]]))).toBe(true);
  });

  it('is false for a one-way route with drift at its end', () => {
    const drift = Array.from({ length: 20 }, (_, index) => [300 + 11 * (index % 2), 200]);

    expect(isLoop(createTestGuide([...CORNER, ...drift]))).toBe(false);
  });
});

describe('isLoopIncomplete', () => {
  const isIncomplete = (route, walk) => isLoopIncomplete(createTestGuide(route), toGeoPoints(walk));

  it('is false for a one-way route', () => {
    expect(isIncomplete(CORNER, [])).toBe(false);
  });

  it.each([
    [89, true],
    [91, false],
  ])('after %i percent of the length returns %s', (percent, expected) => {
    const walk = createLaps(createRectangle(percent * 5 - 200, 200), 1);

    expect(isIncomplete(createLaps(BLOCK, 1), walk)).toBe(expected);
  });

  it.each([
    [49, true],
    [50, false],
  ])('after %i laps of 50 returns %s', (lapCount, expected) => {
    expect(isIncomplete(createLaps(BLOCK, 50), createLaps(BLOCK, lapCount))).toBe(expected);
  });

  it('counts the laps of a small block', () => {
    const block = createRectangle(50, 50);

    expect(isIncomplete(createLaps(block, 20), createLaps(block, 19))).toBe(true);
  });

  it('counts a lap whose pass by the end falls in a gap between fixes', () => {
    const walk = [...BLOCK, [0, 60], ...createLaps(BLOCK, 1).with(0, [60, 0])];

    expect(isIncomplete(createLaps(BLOCK, 2), walk)).toBe(false);
  });

  it('does not count drift at the start as walking', () => {
    const drift = Array.from({ length: 200 }, (_, index) => [40 * (index % 2), 0]);

    expect(isIncomplete(createLaps(BLOCK, 1), drift)).toBe(true);
  });
});
