// Turns changes of the walk's state into stored records, and reads them back for recovery.
import type { Fix } from '../domain/fix';
import { createGuide } from '../domain/guide';
import type { CheckIn, Walk } from '../domain/records';
import { HEARTBEAT_INTERVAL_MS } from '../domain/thresholds';
import { createWalkSnapshot, type StoredWalk } from '../domain/walkSnapshot';
import { getWalkPhase, type WalkCheckIn, type WalkState } from '../domain/walkState';
import { toIsoTime } from '../helpers/isoTime';
import type { Clock } from '../ports/Clock';
import type { RouteRepository } from '../storage/RouteRepository';
import type { WalkRepository } from '../storage/WalkRepository';

/** A change to one of these fields is stored at once. */
const STATUS_FIELDS = [
  'countdown',
  'escalation',
  'pauseEndsAtMs',
  'ending',
  'lastCheckIn',
  'callWaitLimitMs',
  'lastEmergencyHoldAtMs',
] as const;

export class WalkRecorder {
  private lastSavedAtMs = -Infinity;

  constructor(
    private readonly clock: Clock,
    private readonly walks: WalkRepository,
    private readonly routes: RouteRepository,
  ) {}

  async readCurrent(): Promise<StoredWalk | null> {
    const currentWalk = await this.walks.readCurrent();
    if (!currentWalk) return null;
    const { guideRouteId } = currentWalk.snapshot;
    const guidePoints = guideRouteId ? await this.routes.readPoints(guideRouteId) : null;
    const guide = guideRouteId && guidePoints ? createGuide(guideRouteId, guidePoints) : null;
    return { ...currentWalk, guide };
  }

  record(previousState: WalkState | null, state: WalkState, acceptedFixes: Fix[]): void {
    const hasStatusChanged = STATUS_FIELDS.some(field => previousState?.[field] !== state[field]);
    const isHeartbeatDue = state.updatedAtMs - this.lastSavedAtMs >= HEARTBEAT_INTERVAL_MS;
    if (!hasStatusChanged && !isHeartbeatDue && acceptedFixes.length === 0) return;

    const { lastCheckIn } = state;
    const hasCheckInChanged = lastCheckIn && lastCheckIn !== previousState?.lastCheckIn;
    this.lastSavedAtMs = state.updatedAtMs;
    this.walks.save({
      snapshot: createWalkSnapshot(state, this.clock.getWallTimeMs()),
      newPoints: acceptedFixes.map(({ timeMs, ...point }) => ({
        ...point,
        recordedAt: this.convertToIsoTime(timeMs),
      })),
      walk: hasStatusChanged ? this.createWalkRecord(state) : null,
      checkIn: hasCheckInChanged ? createCheckInRecord(state.id, lastCheckIn) : null,
    });
  }

  /** A discarded walk keeps no destination. */
  close(state: WalkState, finalState: 'finished' | 'discarded'): void {
    const destination = finalState === 'discarded' ? null : state.destination;
    this.walks.close({ ...this.createWalkRecord(state), state: finalState, destination });
  }

  private createWalkRecord(state: WalkState): Walk {
    return {
      id: state.id,
      mode: state.destination ? 'destination' : 'free',
      destination: state.destination,
      guideRouteId: state.guide?.routeId ?? null,
      state: getWalkPhase(state),
      startedAt: toIsoTime(state.startedAtWallMs),
      endedAt: state.ending && toIsoTime(state.ending.endedAtWallMs),
      distanceM: state.track.path.distanceM,
      lastProgressAt: this.convertToIsoTime(state.lastProgressAtMs),
      minDistanceToDestM: state.minDistanceToDestM,
      pausedUntil: state.pauseEndsAtMs === null ? null : this.convertToIsoTime(state.pauseEndsAtMs),
    };
  }

  private convertToIsoTime(monotonicTimeMs: number): string {
    return toIsoTime(
      this.clock.getWallTimeMs() + monotonicTimeMs - this.clock.getMonotonicTimeMs(),
    );
  }
}

function createCheckInRecord(walkId: string, checkIn: WalkCheckIn): CheckIn {
  return {
    id: `${walkId}-${checkIn.number}`,
    walkId,
    reason: checkIn.reason,
    promptedAt: toIsoTime(checkIn.promptedAtWallMs),
    outcome: checkIn.outcome,
    resolvedAt: checkIn.resolvedAtWallMs === null ? null : toIsoTime(checkIn.resolvedAtWallMs),
  };
}
