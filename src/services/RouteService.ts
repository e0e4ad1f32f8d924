// Saves, reads, renames and deletes favourite routes. Each change rejects when its write fails.
import { canSavePath, createFavoriteRoute } from '../domain/favoriteRoute';
import type { FavoriteRoute, RouteSummary } from '../domain/records';
import { parseName } from '../domain/text';
import { MAX_ROUTE_NAME_LENGTH } from '../domain/thresholds';
import { toIsoTime } from '../helpers/isoTime';
import { runBestEffort } from '../helpers/runBestEffort';
import type { Clock } from '../ports/Clock';
import type { RouteRepository } from '../storage/RouteRepository';
import type { PagedList } from './PagedList';
import type { WalkMonitor } from './WalkMonitor';

export class RouteService {
  constructor(
    private readonly clock: Clock,
    private readonly repository: RouteRepository,
    private readonly monitor: WalkMonitor,
    readonly list: PagedList<RouteSummary>,
  ) {}

  /** Saves the ended walk and closes its summary. The route takes the walk's id, so it saves once. */
  async saveCurrentWalk(name: string): Promise<void> {
    const walk = this.monitor.getWalk();
    if (!walk?.ending) return;
    if (!canSavePath(walk.track.path)) throw new Error(`Walk ${walk.id} is too short to save.`);
    await this.repository.add(
      createFavoriteRoute(walk.track.path, {
        id: walk.id,
        name: requireRouteName(name),
        destination: walk.destination,
        createdAt: toIsoTime(walk.ending.endedAtWallMs),
      }),
    );
    this.monitor.closeSummary('finished');
  }

  async readRoute(summary: RouteSummary): Promise<FavoriteRoute> {
    const points = await this.repository.readPoints(summary.id);
    if (!points) throw new Error(`Route ${summary.id} has no readable points.`);
    return { ...summary, points };
  }

  async renameRoute(summary: RouteSummary, name: string): Promise<RouteSummary> {
    const renamedSummary = await this.repository.update(summary, { name: requireRouteName(name) });
    this.list.replaceItem(renamedSummary);
    return renamedSummary;
  }

  async deleteRoute(summary: RouteSummary): Promise<void> {
    await this.repository.delete(summary);
    this.list.removeItem(summary);
  }

  markUsed(summary: RouteSummary): void {
    const lastUsedAt = toIsoTime(this.clock.getWallTimeMs());
    runBestEffort(async () => {
      this.list.replaceItem(await this.repository.update(summary, { lastUsedAt }));
    });
  }
}

function requireRouteName(text: string): string {
  const result = parseName(text, MAX_ROUTE_NAME_LENGTH);
  if (!result.isValid) throw new Error(`The route name is invalid: ${result.error}.`);
  return result.name;
}
