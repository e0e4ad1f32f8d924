// Reads the full path of a favourite route.
import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { GeoPoint, RouteSummary } from '../../domain/records';

/** `points` is null while loading and after a failure. */
export function useRoutePoints(summary: RouteSummary) {
  const { routes } = useServices();
  const [points, setPoints] = useState<GeoPoint[] | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (points || hasFailed) return;
    routes.readRoute(summary).then(
      route => setPoints(route.points),
      () => setHasFailed(true),
    );
  }, [routes, summary, points, hasFailed]);

  return { points, hasFailed, retry: () => setHasFailed(false) };
}
