// A GPS glitch never ends a walk, hides a stop or inflates the distance.
import { createPlace, createPoint } from '../builders';
import { appendStop, createLine, followWaypoints, recordFixes } from '../generatedPaths';
import { launchPhone } from '../TestPhone';

const WALK_LENGTH_M = 140;
const STOP_START_S = 100;
/** She walks east and stops 60 m short of the destination. */
const FIXES = recordFixes(appendStop(followWaypoints(createLine(WALK_LENGTH_M)), 130));
const DESTINATION = createPlace('Home', 200);
/** The first fixes, a sampled and an unsampled one, and the stop window's start, middle and end. */
const GLITCH_TIMES_S = [0, 1, 50, 51, 90, 150, 210];
const SAMPLE_INTERVAL_S = 5;
const HOUR_S = 3600;

/**
 * Delivers `getFixes(fix)` in place of each of FIXES, until the first prompt. A fix's timestamp
 * comes from its `elapsedS`.
 */
async function runWalk(getFixes) {
  const phone = await launchPhone();
  const { clock, locationSource } = phone.ports;
  const startedAtWallMs = clock.getWallTimeMs();
  await phone.services.starter.startWalkTo(DESTINATION);

  for (const fix of FIXES) {
    await clock.advanceTo(fix.elapsedS * 1000);
    for (const { elapsedS, ...values } of getFixes(fix)) {
      locationSource.emitFix({ ...values, timestampMs: startedAtWallMs + elapsedS * 1000 });
    }
    if (phone.getPhase() !== 'active') break;
  }
  const { ending, lastCheckIn, track, updatedAtMs } = phone.services.monitor.getWalk();
  return {
    ending,
    reason: lastCheckIn?.reason,
    promptedAtS: updatedAtMs / 1000,
    distanceM: track.path.distanceM,
  };
}

const replaceFixAt = (timeS, changes) => fix => [
  fix.elapsedS === timeS ? { ...fix, ...changes } : fix,
];

let cleanResult;

beforeAll(async () => {
  cleanResult = await runWalk(fix => [fix]);
});

function expectNoEffect(result, maxDistanceM = WALK_LENGTH_M + 1) {
  expect(result).toMatchObject({ ending: null, reason: 'stationary' });
  expect(Math.abs(result.promptedAtS - cleanResult.promptedAtS)).toBeLessThanOrEqual(
    2 * SAMPLE_INTERVAL_S,
  );
  expect(result.distanceM).toBeLessThanOrEqual(maxDistanceM);
}

it('without a glitch, prompts within 120 s of the stop', () => {
  expect(cleanResult.reason).toBe('stationary');
  expect(cleanResult.promptedAtS).toBeLessThanOrEqual(STOP_START_S + 120);
});

describe.each(GLITCH_TIMES_S)('one bad fix at %i s', timeS => {
  const eastM = Math.min(WALK_LENGTH_M, 1.4 * timeS);

  it.each([
    ['30 m off', createPoint(eastM, 30)],
    ['99 m off', createPoint(eastM - 99)],
    ['5 km off', createPoint(eastM, 5000)],
    ['on another continent', { lat: -33.9, lng: 151.2 }],
    ['at the destination', createPoint(200)],
    ['at 0/0', { lat: 0, lng: 0 }],
    ['with NaN coordinates', { lat: NaN, lng: NaN }],
    ['dated an hour ahead', { elapsedS: timeS + HOUR_S }],
  ])('changes nothing when it is %s', async (_, changes) => {
    expectNoEffect(await runWalk(replaceFixAt(timeS, changes)));
  });

  it('adds at most twice its error when it is near enough to be a real step', async () => {
    const result = await runWalk(replaceFixAt(timeS, createPoint(eastM, 18)));

    expectNoEffect(result, WALK_LENGTH_M + 2 * 18 + 1);
  });
});

it('ignores cached fixes from the destination', async () => {
  const cachedFixes = [-65, -60].map(elapsedS => ({ ...FIXES[0], ...DESTINATION, elapsedS }));

  expectNoEffect(await runWalk(fix => (fix.elapsedS === 0 ? [...cachedFixes, fix] : [fix])));
});

it.each([
  [20, 80],
  [80, 140],
  [140, 200],
])('is unaffected when the fixes from %i s arrive as a batch at %i s', async (startS, endS) => {
  const result = await runWalk(fix => {
    if (fix.elapsedS === endS) return FIXES.slice(startS, endS + 1);
    return fix.elapsedS >= startS && fix.elapsedS < endS ? [] : [fix];
  });

  expect(result).toEqual(cleanResult);
});

it('ignores old fixes that are delivered again during the stop', async () => {
  const result = await runWalk(fix => (fix.elapsedS === 150 ? FIXES.slice(20, 151) : [fix]));

  expect(result).toEqual(cleanResult);
});

describe.each([-HOUR_S, -18, 18, HOUR_S])('with GPS time %i s from the phone’s clock', offsetS => {
  const shiftFrom = startS => fix => [
    fix.elapsedS >= startS ? { ...fix, elapsedS: fix.elapsedS + offsetS } : fix,
  ];

  it('is unaffected from the start', async () => {
    expectNoEffect(await runWalk(shiftFrom(0)));
  });

  it('is unaffected when the difference appears during the stop', async () => {
    expectNoEffect(await runWalk(shiftFrom(150)));
  });
});
