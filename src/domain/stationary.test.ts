// Tests the standstill rule on generated windows of fixes.
import { createFix } from '../../test/generatedPaths';
import { getFixWindow, isStationary } from './stationary';

const WINDOW_MS = 120_000;

/** Returns one fix every 5 s from 0 s to 120 s. */
function createWindow(getEastM, accuracyM = 5) {
  return Array.from({ length: 25 }, (_, index) =>
    createFix(index * 5, getEastM(index * 5), 0, accuracyM),
  );
}

const isStop = fixes => isStationary(fixes, WINDOW_MS, WINDOW_MS);

describe('getFixWindow', () => {
  const fixes = [0, 5, 10, 15].map(timeS => createFix(timeS, 0));

  it('starts with the last fix at or before the start', () => {
    expect(getFixWindow(fixes, 7000)).toEqual(fixes.slice(1));
  });

  it('keeps every fix when all are after the start', () => {
    expect(getFixWindow(fixes, -1)).toEqual(fixes);
  });

  it('keeps the newest fix when all are before the start', () => {
    expect(getFixWindow(fixes, 60_000)).toEqual(fixes.slice(3));
  });
});

describe('isStationary', () => {
  it('is false without fixes', () => {
    expect(isStop([])).toBe(false);
  });

  it.each([
    [14, true],
    [16, false],
  ])('for a steady movement of %i m returns %s', (distanceM, expected) => {
    expect(isStop(createWindow(timeS => (distanceM * timeS) / 120))).toBe(expected);
  });

  it('detects a stop whose jitter adds up to a long path', () => {
    expect(isStop(createWindow(timeS => (timeS % 10) * 2))).toBe(true);
  });

  it.each([
    [29, true],
    [31, false],
  ])('at an accuracy of 30 m, for a drift of %i m returns %s', (distanceM, expected) => {
    expect(isStop(createWindow(timeS => (distanceM * timeS) / 120, 30))).toBe(expected);
  });

  it('keeps the radius when only a few fixes are inaccurate', () => {
    const fixes = createWindow(timeS => timeS / 6);
    fixes[24].accuracyM = 50;

    expect(isStop(fixes)).toBe(false);
  });

  it.each([0.5, 1.4, 4])('is false for a U-turn at %f m/s', speedMps => {
    expect(isStop(createWindow(timeS => speedMps * (60 - Math.abs(timeS - 60))))).toBe(false);
  });

  it('ignores drift that lasts one bucket', () => {
    expect(isStop(createWindow(timeS => (timeS >= 40 && timeS < 60 ? 40 : 0)))).toBe(true);
  });

  it('counts an excursion of two buckets as movement', () => {
    expect(isStop(createWindow(timeS => (timeS >= 40 && timeS < 80 ? 40 : 0)))).toBe(false);
  });

  it('ignores no bucket when others are empty', () => {
    expect(isStop([createFix(0, 0), createFix(60, 80), createFix(120, 0)])).toBe(false);
  });

  it('ignores fixes over 100 m from the newest', () => {
    expect(isStop(createWindow(timeS => (timeS >= 40 && timeS < 80 ? 400 : 0)))).toBe(true);
  });

  it.each([
    [5, true],
    [10, false],
  ])('with a first fix %i s into the window returns %s', (firstTimeS, expected) => {
    expect(isStop(createWindow(() => 0).slice(firstTimeS / 5))).toBe(expected);
  });
});
