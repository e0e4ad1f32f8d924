// Tests progress toward a destination, arrival, and the remaining distance.
import { createPlace, createPoint } from '../../test/builders';
import { createFix, createLaps, createRectangle, toGeoPoints } from '../../test/generatedPaths';
import { createGuide } from './guide';
import {
  getRemainingDistanceM,
  hasArrived,
  isAlreadyAtDestination,
  recordProgress,
} from './progress';
import { addFix } from './track';
import { resetTriggers } from './triggers';
import { createWalkState } from './walkState';

const BLOCK = createRectangle(300, 200);
const PLAN = { destination: createPlace('Home', 0), guide: null };

function createGuidedPlan(waypoints) {
  const points = toGeoPoints(waypoints);
  return { destination: { label: 'Route', ...points.at(-1) }, guide: createGuide('id', points) };
}

/** Returns the state after `fixes`, each of which is delivered `delayMs` late. */
function applyFixes(plan, fixes, delayMs = 0) {
  return fixes.reduce(
    (state, fix) => {
      const { track, acceptedFixes } = addFix(state.track, fix);
      const updatedAtMs = fix.timeMs + delayMs;
      return acceptedFixes.reduce(recordProgress, { ...state, track, updatedAtMs });
    },
    createWalkState('walk', plan, { nowMs: 0, wallTimeMs: 0 }),
  );
}

/** Returns one fix every 10 s. */
const createFixes = (eastsM, accuracyM = 5) =>
  eastsM.map((eastM, index) => createFix(index * 10, eastM, 0, accuracyM));

describe('progress', () => {
  it.each([
    [19, 0],
    [21, 20_000],
  ])('after getting %i m closer dates from %i ms', (closerM, expectedMs) => {
    const state = applyFixes(PLAN, createFixes([500, 490, 500 - closerM]));

    expect(state.lastProgressAtMs).toBe(expectedMs);
  });

  it('dates from the reset when a late fix was measured before it', () => {
    const state = applyFixes(PLAN, createFixes([500, 490]));
    const resetState = resetTriggers({ ...state, updatedAtMs: 60_000 });

    expect(recordProgress(resetState, createFix(20, 460)).lastProgressAtMs).toBe(60_000);
  });

  it('is not made by walking back from a detour', () => {
    expect(applyFixes(PLAN, createFixes([500, 540, 500])).lastProgressAtMs).toBe(0);
  });

  it('is made by following a winding guide away from its end', () => {
    expect(applyFixes(createGuidedPlan(BLOCK), createFixes([0, 14])).lastProgressAtMs).toBe(10_000);
  });

  it('is not made by following a direct guide away from its end', () => {
    const plan = createGuidedPlan(BLOCK.slice(0, 2));

    expect(applyFixes(plan, createFixes([100, 86])).lastProgressAtMs).toBe(0);
  });
});

describe('hasArrived', () => {
  it.each([
    [[43, 29, 29], true],
    [[43, 31, 29], false],
    [[29, 43, 29], false],
  ])('after fixes at %j m returns %s', (distancesM, expected) => {
    expect(hasArrived(applyFixes(PLAN, createFixes(distancesM)))).toBe(expected);
  });

  it.each([
    [30, true],
    [31, false],
  ])('at an accuracy of %i m returns %s', (accuracyM, expected) => {
    expect(hasArrived(applyFixes(PLAN, createFixes([5, 5], accuracyM)))).toBe(expected);
  });

  it('is false for fixes that are delivered late', () => {
    expect(hasArrived(applyFixes(PLAN, createFixes([5, 5]), 60_000))).toBe(false);
  });

  it('is false once the fixes at the destination are old', () => {
    const state = applyFixes(PLAN, createFixes([5, 5]));

    expect(hasArrived({ ...state, updatedAtMs: 60_000 })).toBe(false);
  });

  it('is false at the start of a loop', () => {
    const plan = createGuidedPlan(createLaps(BLOCK, 1));

    expect(hasArrived(applyFixes(plan, createFixes([0, 5])))).toBe(false);
  });
});

describe('isAlreadyAtDestination', () => {
  it.each([
    [29, true],
    [31, false],
  ])('at %i m returns %s', (distanceM, expected) => {
    expect(isAlreadyAtDestination(PLAN, createPoint(distanceM))).toBe(expected);
  });

  it('is false for a loop', () => {
    const plan = createGuidedPlan(createLaps(BLOCK, 1));

    expect(isAlreadyAtDestination(plan, createPoint(0))).toBe(false);
  });
});

describe('getRemainingDistanceM', () => {
  it('is null in free mode', () => {
    const state = applyFixes({ destination: null, guide: null }, createFixes([0, 14]));

    expect(getRemainingDistanceM(state)).toBeNull();
  });

  it('is the straight line to a destination', () => {
    expect(getRemainingDistanceM(applyFixes(PLAN, createFixes([500, 486])))).toBeCloseTo(486, 0);
  });

  it('is the length left of a loop', () => {
    const state = applyFixes(createGuidedPlan(createLaps(BLOCK, 1)), createFixes([0, 20, 40]));

    expect(getRemainingDistanceM(state)).toBeCloseTo(960, 0);
  });
});
