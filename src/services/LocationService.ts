// Owns the one location watch. It runs during a walk, and otherwise only in the foreground.
import { createStore } from 'zustand/vanilla';
import { isFreshFix, isUsableFix, type Fix, type RawFix } from '../domain/fix';
import { createFixTimeline, validateFix } from '../domain/fixValidation';
import { MAX_RECORD_FIX_AGE_MS, WATCH_RETRY_DELAY_MS } from '../domain/thresholds';
import { isWalkRunning } from '../domain/walkState';
import { runBestEffort } from '../helpers/runBestEffort';
import type { Ports } from '../ports';
import type { Unsubscribe } from '../ports/Clock';
import { isLocationAvailable, type PhoneSetupService } from './PhoneSetupService';
import type { WalkStore } from './walkStore';

export class LocationService {
  readonly store = createStore<{ lastFix: Fix | null }>(() => ({ lastFix: null }));
  private stopWatch: Unsubscribe | null = null;
  private cancelRetry: Unsubscribe | null = null;
  private lastFixWallOffsetMs = 0;

  constructor(
    private readonly ports: Ports,
    private readonly phoneSetup: PhoneSetupService,
    private readonly walkStore: WalkStore,
  ) {
    walkStore.subscribe(() => this.updateWatch());
    phoneSetup.store.subscribe((setup, previousSetup) => {
      // A watch that outlives a loss of access may stay silent, so it is replaced.
      if (isLocationAvailable(setup) && !isLocationAvailable(previousSetup)) this.stop();
      this.updateWatch();
    });
  }

  /** Returns the last fix if it is recent and accurate enough to decide with. */
  getCurrentFix(): Fix | null {
    const { lastFix } = this.store.getState();
    const nowMs = this.ports.clock.getMonotonicTimeMs();
    return lastFix && isUsableFix(lastFix) && isFreshFix(lastFix, nowMs) ? lastFix : null;
  }

  /** Returns the position for a record: null coordinates when the last fix is too old. */
  getRecordCoordinates(): { lat: number | null; lng: number | null } {
    const { lastFix } = this.store.getState();
    const nowMs = this.ports.clock.getMonotonicTimeMs();
    if (!lastFix || nowMs - lastFix.timeMs > MAX_RECORD_FIX_AGE_MS) return { lat: null, lng: null };
    return { lat: lastFix.lat, lng: lastFix.lng };
  }

  private updateWatch(): void {
    const { isInForeground, permissions } = this.phoneSetup.store.getState();
    const isNeeded = isInForeground || isWalkRunning(this.walkStore.getState().walk);
    if (!isNeeded || permissions.location !== 'granted') this.stop();
    else if (!this.stopWatch && !this.cancelRetry) this.start();
  }

  private start(): void {
    this.addSleepToFixAge();
    const { clock, locationSource } = this.ports;
    let timeline = createFixTimeline(clock.getMonotonicTimeMs(), clock.getWallTimeMs());
    const handleFix = (rawFix: RawFix) => {
      const result = validateFix(timeline, rawFix, clock.getMonotonicTimeMs());
      timeline = result.timeline;
      if (!result.fix) return;
      this.lastFixWallOffsetMs = this.getWallOffsetMs();
      this.store.setState({ lastFix: result.fix });
    };
    try {
      this.stopWatch = locationSource.watchPosition(handleFix, () => this.scheduleRetry());
    } catch {
      this.scheduleRetry();
    }
  }

  /** An iPhone's monotonic clock stops while it sleeps, so last night's fix would look recent. */
  private addSleepToFixAge(): void {
    const { lastFix } = this.store.getState();
    const sleepMs = this.getWallOffsetMs() - this.lastFixWallOffsetMs;
    if (!lastFix || sleepMs <= 0 || isWalkRunning(this.walkStore.getState().walk)) return;
    this.lastFixWallOffsetMs += sleepMs;
    this.store.setState({ lastFix: { ...lastFix, timeMs: lastFix.timeMs - sleepMs } });
  }

  private getWallOffsetMs(): number {
    return this.ports.clock.getWallTimeMs() - this.ports.clock.getMonotonicTimeMs();
  }

  private scheduleRetry(): void {
    if (this.cancelRetry) return;
    this.cancelRetry = this.ports.clock.scheduleTimeout(() => {
      this.stop();
      this.updateWatch();
    }, WATCH_RETRY_DELAY_MS);
    void this.phoneSetup.refresh();
  }

  private stop(): void {
    this.cancelRetry?.();
    if (this.stopWatch) runBestEffort(this.stopWatch);
    this.cancelRetry = null;
    this.stopWatch = null;
  }
}
