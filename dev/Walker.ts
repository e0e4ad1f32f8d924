// A simulated walker on the stand-in map's street grid. She produces one fix a second.
import { getDistanceM, projectPoint, unprojectPoint } from '../src/domain/geometry';
import type { GeoPoint } from '../src/domain/records';
import type { WalkState } from '../src/domain/walkState';
import type { FakePorts } from '../test/fakes/createFakePorts';
import { createStreetPath, getStreetPoint } from './sampleData';

const SPEED_MPS = 1.4;
const START = getStreetPoint(0, 0);
const FREE_WALK_PATH = createStreetPath(
  [0, 0],
  [1, 0],
  [1, -1],
  [2, -1],
  [2, -3],
  [5, -3],
  [5, 0],
  [0, 0],
);

export const MOTIONS = ['stop', 'walk', 'turn away'] as const;

export class Walker {
  motion: (typeof MOTIONS)[number] = 'stop';
  hasGps = true;
  position = START;
  private walkId: string | null = null;
  private waypoints: GeoPoint[] = [];

  constructor(private readonly ports: FakePorts) {}

  step(walk: WalkState | null): void {
    if (walk && !walk.ending) this.move(walk);
    if (this.hasGps && this.ports.deviceStatus.switches.isLocationEnabled) {
      this.ports.locationSource.emitFix({ ...this.position, accuracyM: 8 });
    }
  }

  returnToStart(): void {
    this.position = START;
  }

  private move(walk: WalkState): void {
    if (walk.id !== this.walkId || this.waypoints.length === 0) {
      this.walkId = walk.id;
      this.waypoints = [
        ...(walk.guide?.points ?? (walk.destination ? [walk.destination] : FREE_WALK_PATH)),
      ];
    }
    const [waypoint] = this.waypoints;
    if (!waypoint || this.motion === 'stop') return;

    const distanceM = getDistanceM(this.position, waypoint);
    if (distanceM < SPEED_MPS) {
      this.waypoints.shift();
      return;
    }
    const fraction = (this.motion === 'walk' ? SPEED_MPS : -SPEED_MPS) / distanceM;
    const { x, y } = projectPoint(this.position, waypoint);
    this.position = unprojectPoint(this.position, { x: x * fraction, y: y * fraction });
  }
}
