// Saves, reads, renames and deletes favourite routes. Each change rejects when its write fails.
import { createFavoriteRoute } from '../domain/favoriteRoute';
import type { FavoriteRoute, RouteSummary } from '../domain/records';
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
    await this.repository.add(
      createFavoriteRoute(walk.track.path, {
        id: walk.id,
        name,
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
    const renamedSummary = { ...summary, name };
    await this.repository.update(renamedSummary);
    this.list.replaceItem(renamedSummary);
    return renamedSummary;
  }

  async deleteRoute(summary: RouteSummary): Promise<void> {
    await this.repository.delete(summary);
    this.list.removeItem(summary);
  }

  markUsed({ points, ...summary }: FavoriteRoute): void {
    const lastUsedAt = toIsoTime(this.clock.getWallTimeMs());
    runBestEffort(() => this.repository.update({ ...summary, lastUsedAt }));
  }
}
