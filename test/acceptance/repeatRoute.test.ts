// Saves a generated walk as a favourite, and repeats it with different GPS noise.
import { replayWalk, saveRoute } from '../../dev/replay/replayWalk';
import { getDistanceM } from '../../src/domain/geometry';
import { createPoint } from '../builders';
import {
  appendStop,
  CORRELATED_NOISE,
  createCircle,
  createLaps,
  createLine,
  createRectangle,
  createStreets,
  followWaypoints,
  NO_NOISE,
  recordFixes,
  WHITE_NOISE,
} from '../generatedPaths';

const RUNNING_SPEED_MPS = 3;
/** Arrival needs two samples, which can take this long after the last step. */
const FINAL_STOP_S = 15;
const BLOCK = createRectangle(300, 200);
const LOOP = createLaps(BLOCK, 1);

const listRunPositions = waypoints => followWaypoints(waypoints, RUNNING_SPEED_MPS);

describe.each([
  ['white', 'correlated', WHITE_NOISE, CORRELATED_NOISE],
  ['correlated', 'white', CORRELATED_NOISE, WHITE_NOISE],
])('saved with %s noise and repeated with %s noise', (_, __, savedNoise, repeatNoise) => {
  async function repeatRoute(savedWaypoints, positions) {
    const route = await saveRoute(recordFixes(listRunPositions(savedWaypoints), savedNoise, 1));
    const fixes = recordFixes(appendStop(positions, FINAL_STOP_S), repeatNoise, 2);
    return replayWalk(fixes, { route });
  }

  async function expectArrivalAtEnd(savedWaypoints, positions = listRunPositions(savedWaypoints)) {
    const { arrivedAtS, checkIns } = await repeatRoute(savedWaypoints, positions);

    expect(checkIns).toEqual([]);
    expect(arrivedAtS).toBeGreaterThan(positions.length - 30);
  }

  it('a loop arrives at its end', () => expectArrivalAtEnd(LOOP));

  it('three laps arrive only on the last one', () =>
    expectArrivalAtEnd(createLaps(createRectangle(150, 100), 3)));

  it('14 laps of a track arrive only on the last one', () =>
    expectArrivalAtEnd(createLaps(createCircle(400), 14)));

  it('laps at the end of a longer run arrive only on the last one', () =>
    expectArrivalAtEnd([[-2000, 0], ...createLaps(createCircle(400), 2)]));

  it('an out-and-back arrives on the return', () =>
    expectArrivalAtEnd(createLaps(createLine(700), 1)));

  it('a loop walked in reverse arrives with no prompt', () =>
    expectArrivalAtEnd(LOOP, followWaypoints([...LOOP].reverse())));

  it('a one-way route joined midway arrives', () =>
    expectArrivalAtEnd(BLOCK, listRunPositions(BLOCK.slice(2))));

  it('a one-way route cut short arrives', () =>
    expectArrivalAtEnd(BLOCK, listRunPositions([BLOCK[0], BLOCK[3]])));

  it('a loop cut short keeps monitoring at its end', async () => {
    const positions = appendStop(listRunPositions(createLaps(createRectangle(150, 200), 1)), 300);

    const { arrivedAtS, checkIns } = await repeatRoute(LOOP, positions);

    expect(arrivedAtS).toBeNull();
    expect(checkIns[0].reason).toBe('stationary');
  });

  it('leaving the guide prompts 180 s after the last position near it', async () => {
    const positions = listRunPositions(createLine(1100));
    const departureS = positions.findIndex(({ x }) => x > 300 + 50);

    const { checkIns } = await repeatRoute(LOOP, positions);

    expect(checkIns[0].reason).toBe('not_approaching');
    expect(Math.abs(checkIns[0].promptedAtS - (departureS + 180))).toBeLessThanOrEqual(10);
  });
});

describe('the saved path of a run of over 500 steps', () => {
  const corners = createStreets(50);
  const fixes = recordFixes(appendStop(listRunPositions(corners), 5), NO_NOISE);
  let points;

  beforeAll(async () => {
    ({ points } = await saveRoute(fixes));
  });

  it('has at most 500 points', () => {
    expect(points.length).toBeLessThanOrEqual(500);
  });

  it('keeps its ends', () => {
    expect(getDistanceM(points[0], fixes[0])).toBe(0);
    expect(getDistanceM(points.at(-1), fixes.at(-1))).toBe(0);
  });

  it('keeps a point within one step of each corner', () => {
    const gapsM = corners.map(corner =>
      Math.min(...points.map(point => getDistanceM(point, createPoint(...corner)))),
    );

    expect(Math.max(...gapsM)).toBeLessThan(15);
  });
});
