// Tests which walks can be saved, and what a favourite keeps of them.
import { createPoint } from '../../test/builders';
import {
  createLaps,
  createLine,
  createRectangle,
  followWaypoints,
  recordFixes,
} from '../../test/generatedPaths';
import { canSavePath, createFavoriteRoute, createRepeatPlan } from './favoriteRoute';
import { EMPTY_PATH, extendPath } from './walkedPath';

const FIELDS = { id: 'route', name: 'Park', destination: null, createdAt: '2027-01-08T22:30:00Z' };
const BLOCK = createRectangle(300, 200);

const createPath = waypoints =>
  recordFixes(followWaypoints(waypoints)).reduce(extendPath, EMPTY_PATH);

it.each([
  [45, false],
  [60, true],
])('for a walk of %i m, canSavePath returns %s', (lengthM, expected) => {
  expect(canSavePath(createPath(createLine(lengthM)))).toBe(expected);
});

it('cannot save a walk without fixes', () => {
  expect(canSavePath(EMPTY_PATH)).toBe(false);
});

it('keeps the walked distance', () => {
  const path = createPath(BLOCK);

  expect(createFavoriteRoute(path, FIELDS).distanceM).toBe(path.distanceM);
});

it('draws the thumbnail with at most 24 points', () => {
  const route = createFavoriteRoute(createPath(createLaps(BLOCK, 8)), FIELDS);

  expect(route.thumbnailPoints.length).toBeLessThanOrEqual(24);
});

it.each([
  ['a closed route', createLaps(BLOCK, 1), true],
  ['a one-way route', BLOCK, false],
])('marks whether %s is a loop', (_, waypoints, expected) => {
  expect(createFavoriteRoute(createPath(waypoints), FIELDS).isLoop).toBe(expected);
});

it('repeats a route toward its last point', () => {
  const plan = createRepeatPlan(createFavoriteRoute(createPath(BLOCK), FIELDS));

  expect(plan.destination).toEqual({ label: 'Park', ...createPoint(0, 200) });
});
