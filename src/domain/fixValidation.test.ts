// Tests which raw fixes are dropped, and the monotonic time that the others get.
import { ORIGIN } from '../../test/builders';
import { createFixTimeline, validateFix } from './fixValidation';

const WATCH_START_WALL_MS = Date.UTC(2027, 0, 8);
const HOUR_S = 3600;

function createRawFix(timestampS, changes = {}) {
  const timestampMs = WATCH_START_WALL_MS + timestampS * 1000;
  return { ...ORIGIN, accuracyM: 5, speedMps: 1, timestampMs, ...changes };
}

const validateChangedFix = changes =>
  validateFix(createFixTimeline(0, WATCH_START_WALL_MS), createRawFix(1, changes), 1000).fix;

/** Returns the time of each fix, or null when it is dropped. A delivery is [nowS, timestampS]. */
function listTimesS(deliveries) {
  let timeline = createFixTimeline(0, WATCH_START_WALL_MS);
  return deliveries.map(([nowS, timestampS]) => {
    const result = validateFix(timeline, createRawFix(timestampS), nowS * 1000);
    timeline = result.timeline;
    return result.fix && result.fix.timeMs / 1000;
  });
}

const deliverWithOffset = (timesS, offsetS) => timesS.map(nowS => [nowS, nowS + offsetS]);
const deliverAt = (nowS, timestampsS) => timestampsS.map(timestampS => [nowS, timestampS]);

it.each([
  { lat: NaN },
  { lng: Infinity },
  { lat: 90.1 },
  { lng: -180.1 },
  { lat: 0, lng: 0 },
  { accuracyM: 0 },
  { accuracyM: -1 },
  { accuracyM: NaN },
  { timestampMs: NaN },
])('drops a fix with %p', changes => {
  expect(validateChangedFix(changes)).toBeNull();
});

it.each([{ lat: 0 }, { lng: 0 }, { lat: -90, lng: 180 }])('keeps a fix with %p', changes => {
  expect(validateChangedFix(changes)).toMatchObject(changes);
});

it.each([-1, NaN, null])('reports a speed of %p as unknown', speedMps => {
  expect(validateChangedFix({ speedMps }).speedMps).toBeNull();
});

it('drops a fix from before the watch began, however often it is delivered', () => {
  const deliveries = [0, 1, 2, 3, 4, 5].map(nowS => [nowS, -60]);

  expect(listTimesS(deliveries)).toEqual(Array(6).fill(null));
});

it('drops a duplicate', () => {
  expect(listTimesS(deliverAt(1, [1, 1]))).toEqual([1, null]);
});

it('drops a fix older than the last one', () => {
  expect(listTimesS(deliverAt(5, [5, 3]))).toEqual([5, null]);
});

it('gives each fix of a late batch the time of its measurement', () => {
  expect(listTimesS(deliverAt(60, [10, 20, 30]))).toEqual([10, 20, 30]);
});

it('gives the current time to fixes from a clock that is ahead', () => {
  expect(listTimesS(deliverWithOffset([1, 2, 3, 4, 5], HOUR_S))).toEqual([1, 2, 3, 4, 5]);
});

it('resumes after 3 s when the clock is set back', () => {
  const deliveries = [[1, 1], ...deliverWithOffset([2, 3, 4, 5, 6], -HOUR_S)];

  expect(listTimesS(deliveries)).toEqual([1, null, null, null, 5, 6]);
});

it('keeps the fixes that follow one timestamp in the future', () => {
  expect(listTimesS([[1, HOUR_S], ...deliverWithOffset([2, 3], 0)])).toEqual([1, 2, 3]);
});
