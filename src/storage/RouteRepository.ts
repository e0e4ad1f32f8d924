// Favourite routes, stored as a summary and a separate path so that lists read no full paths.
import * as v from 'valibot';
import {
  geoPointSchema,
  routeSummarySchema,
  type FavoriteRoute,
  type GeoPoint,
  type Place,
  type RouteSummary,
} from '../domain/records';
import { ROUTES } from './collections';
import type { RecordStore } from './RecordStore';

const pointsSchema = v.pipe(v.array(geoPointSchema), v.nonEmpty());
/** Skips the thumbnail, whose points take most of the time of validating a summary. */
const destinationSchema = v.pick(routeSummarySchema, ['destination']);

function getPointsKey(routeId: string): string {
  return `routePoints/${routeId}`;
}

export class RouteRepository {
  constructor(private readonly records: RecordStore) {}

  add({ points, ...summary }: FavoriteRoute): Promise<void> {
    return this.records.write({
      [ROUTES.getKey(summary)]: summary,
      [getPointsKey(summary.id)]: points,
    });
  }

  /** Applies `changes` to the stored summary, since `summary` may be out of date. */
  async update(summary: RouteSummary, changes: Partial<RouteSummary>): Promise<RouteSummary> {
    const key = ROUTES.getKey(summary);
    const storedSummary = await this.records.read(key, ROUTES.schema);
    if (!storedSummary) throw new Error(`Route ${summary.id} is not stored.`);
    const updatedSummary = { ...storedSummary, ...changes };
    await this.records.write({ [key]: updatedSummary });
    return updatedSummary;
  }

  delete(summary: RouteSummary): Promise<void> {
    return this.records.write({ [ROUTES.getKey(summary)]: null, [getPointsKey(summary.id)]: null });
  }

  /** Returns the destination of each route that has one, oldest first. */
  async readDestinations(): Promise<Place[]> {
    const keys = await this.records.listKeys(ROUTES.prefix);
    const routes = await this.records.readMany(keys, destinationSchema);
    return routes.flatMap(({ destination }) => destination ?? []);
  }

  readPoints(routeId: string): Promise<GeoPoint[] | null> {
    return this.records.read(getPointsKey(routeId), pointsSchema);
  }
}
