// Remembers every record that the app has acknowledged, and checks that storage still holds it.
import type { GeoPoint } from '../../src/domain/records';
import type { TestPhone } from '../TestPhone';

export class RecordOracle {
  /** True once storage has hung in this process, which holds back every later write. */
  hasStorageHung = false;
  private readonly acknowledgedKeys = new Set<string>();
  /** Keys whose background write has started in this process. */
  private readonly pendingKeys = new Set<string>();
  private storedWalk: { id: string; points: GeoPoint[] } | null = null;

  constructor(
    private readonly phone: TestPhone,
    private readonly checkRule: (condition: boolean, violation: string) => void,
  ) {}

  get hasUnsavedChanges(): boolean {
    return this.hasStorageHung || this.phone.services.records.store.getState().hasWriteFailure;
  }

  /** Call it for each new process. */
  observeProcess(): void {
    const { calls, monitor } = this.phone.services;
    this.hasStorageHung = this.phone.ports.keyValueStore.failure === 'hang';
    this.pendingKeys.clear();
    calls.store.subscribe(({ lastIncident }) => {
      if (lastIncident) this.addPendingKey(`incident/${lastIncident.at}/${lastIncident.id}`);
    });
    monitor.store.subscribe(({ walk }, previous) => {
      if (!walk) return;
      const { id, lastCheckIn, track } = walk;
      if (!previous.walk && id === this.storedWalk?.id) {
        const expectedPath = JSON.stringify(this.storedWalk.points);
        const actualPath = JSON.stringify(
          track.path.points.slice(0, this.storedWalk.points.length),
        );
        this.checkRule(actualPath === expectedPath, 'recovered a walk without its stored path');
      }
      if (!lastCheckIn || lastCheckIn === previous.walk?.lastCheckIn) return;
      const promptedAt = new Date(lastCheckIn.promptedAtWallMs).toISOString();
      this.addPendingKey(`checkIn/${promptedAt}/${id}-${lastCheckIn.number}`);
    });
  }

  addPendingKey(key: string): void {
    this.pendingKeys.add(key);
  }

  acknowledgeKey(key: string): void {
    this.acknowledgedKeys.add(key);
  }

  /** A background write counts as acknowledged once the app reports no write failure. */
  checkSettledState(): void {
    if (!this.hasUnsavedChanges) {
      for (const key of this.pendingKeys) this.acknowledgeKey(key);
      this.pendingKeys.clear();
      this.checkCurrentWalk();
    }
    for (const key of this.acknowledgedKeys) {
      this.checkRule(this.phone.ports.keyValueStore.entries.has(key), `lost the record ${key}`);
    }
  }

  /** Call it when she saves or discards the walk, which deletes its track. */
  forgetWalk(): void {
    this.storedWalk = null;
  }

  private checkCurrentWalk(): void {
    const { monitor, launch } = this.phone.services;
    if (launch.store.getState().status !== 'ready') return;
    const walk = monitor.getWalk();
    this.checkRule(walk !== null || this.storedWalk === null, 'lost the current walk');
    this.storedWalk = walk && { id: walk.id, points: walk.track.path.points };
  }
}
