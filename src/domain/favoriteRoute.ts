// Turns a walked path into a favourite route.
import { toGeoPoint } from './geometry';
import { createGuide, isLoop } from './guide';
import type { FavoriteRoute, Place } from './records';
import { simplifyPath } from './simplifyPath';
import {
  MAX_ROUTE_POINT_COUNT,
  MIN_ROUTE_DISTANCE_M,
  MIN_ROUTE_POINT_COUNT,
  THUMBNAIL_POINT_COUNT,
} from './thresholds';
import { getCompletePoints, type WalkedPath } from './walkedPath';
import type { WalkPlan } from './walkState';

export function canSavePath(path: WalkedPath): boolean {
  return path.points.length >= MIN_ROUTE_POINT_COUNT && path.distanceM >= MIN_ROUTE_DISTANCE_M;
}

export function createFavoriteRoute(
  path: WalkedPath,
  fields: { id: string; name: string; destination: Place | null; createdAt: string },
): FavoriteRoute {
  const points = simplifyPath(getCompletePoints(path), { maxPointCount: MAX_ROUTE_POINT_COUNT });
  return {
    ...fields,
    points,
    thumbnailPoints: simplifyPath(points, { maxPointCount: THUMBNAIL_POINT_COUNT }),
    distanceM: path.distanceM,
    isLoop: isLoop(createGuide(fields.id, points)),
    lastUsedAt: null,
  };
}

/** Returns the plan that repeats `route`: its last point is the destination. */
export function createRepeatPlan(route: FavoriteRoute): WalkPlan {
  const guide = createGuide(route.id, route.points);
  return { destination: { ...toGeoPoint(guide.end), label: route.name }, guide };
}
