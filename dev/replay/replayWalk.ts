// Feeds recorded fixes through the real services, on fake ports and a virtual clock.
import { canSavePath } from '../../src/domain/favoriteRoute';
import type { CheckIn, FavoriteRoute, GeoPoint, Sensitivity } from '../../src/domain/records';
import { MIN_ROUTE_DISTANCE_M, SECOND_MS } from '../../src/domain/thresholds';
import { launchPhone, type TestPhone } from '../../test/TestPhone';
import type { RecordedFix } from './recording';

/** With neither `route` nor `destination`, the walk is in free mode. */
export interface ReplayOptions {
  route?: FavoriteRoute;
  destination?: GeoPoint;
  answer?: 'ok' | 'none';
  sensitivity?: Sensitivity;
  /** Defaults to the time of the latest fix, rounded up. */
  endTimeS?: number;
}

export interface ReplayResult {
  distanceM: number;
  arrivedAtS: number | null;
  checkIns: (Pick<CheckIn, 'reason' | 'outcome'> & { promptedAtS: number })[];
  calls: { atS: number }[];
}

export async function replayWalk(
  fixes: RecordedFix[],
  options: ReplayOptions = {},
): Promise<ReplayResult> {
  const phone = await runWalk(fixes, options);
  const { startedAtWallMs, track, ending } = phone.getWalk();
  const toElapsedS = (wallTimeMs: number) => (wallTimeMs - startedAtWallMs) / SECOND_MS;
  return {
    distanceM: Math.round(track.path.distanceM * 10) / 10,
    arrivedAtS: ending && toElapsedS(ending.endedAtWallMs),
    checkIns: (await phone.readCheckIns()).map(({ promptedAt, reason, outcome }) => ({
      promptedAtS: toElapsedS(Date.parse(promptedAt)),
      reason,
      outcome,
    })),
    calls: phone.ports.dialer.events.map(({ atMs }) => ({ atS: atMs / SECOND_MS })),
  };
}

/** Replays `fixes` as a free walk, saves it, and returns the favourite as stored. */
export async function saveRoute(fixes: RecordedFix[]): Promise<FavoriteRoute> {
  const phone = await runWalk(fixes, {});
  const { monitor, routes } = phone.services;
  monitor.dispatch({ type: 'finish_requested' });
  const { path } = phone.getWalk().track;
  if (canSavePath(path)) await routes.saveCurrentWalk('Replay');

  await routes.list.reload();
  const [summary] = routes.list.store.getState().items;
  if (summary) return routes.readRoute(summary);
  throw new Error(
    `A route needs ${MIN_ROUTE_DISTANCE_M} m, but the walk has ${Math.floor(path.distanceM)} m.`,
  );
}

/** The walk starts at monotonic time 0. A fix that is out of order arrives late. */
async function runWalk(fixes: RecordedFix[], options: ReplayOptions): Promise<TestPhone> {
  const phone = await startWalk(options);
  const { clock, locationSource } = phone.ports;
  const startedAtWallMs = clock.getWallTimeMs();
  const endTimeS = options.endTimeS ?? Math.ceil(getDurationS(fixes));

  for (const { elapsedS, ...fix } of fixes.filter(fix => fix.elapsedS <= endTimeS)) {
    const elapsedMs = Math.round(elapsedS * SECOND_MS);
    await clock.advanceTo(elapsedMs);
    locationSource.emitFix({ ...fix, timestampMs: startedAtWallMs + elapsedMs });
  }
  await clock.advanceTo(endTimeS * SECOND_MS);
  return phone;
}

async function startWalk(options: ReplayOptions): Promise<TestPhone> {
  const { route, destination, answer = 'ok', sensitivity = 'standard' } = options;
  const phone = await launchPhone();
  const { clock, monitor, profile, starter } = phone.services;
  profile.updateSettings({ sensitivity });
  monitor.store.subscribe(({ walk }) => {
    if (answer === 'ok' && walk?.countdown) {
      clock.scheduleTimeout(() => monitor.dispatch({ type: 'ok_confirmed' }), 0);
    }
  });

  if (route) await starter.repeatRoute(route);
  else if (destination) await starter.startWalkTo({ label: 'Replay', ...destination });
  else await starter.startFreeWalk();
  return phone;
}

export function getDurationS(fixes: RecordedFix[]): number {
  return fixes.reduce((durationS, fix) => Math.max(durationS, fix.elapsedS), 0);
}
