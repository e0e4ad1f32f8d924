// A location source that delivers the fixes that it is given.
import type { RawFix } from '../../src/domain/fix';
import type { GeoPoint } from '../../src/domain/records';
import type { Clock } from '../../src/ports/Clock';
import type { LocationSource } from '../../src/ports/LocationSource';

export class FakeLocationSource implements LocationSource {
  readonly watches = new Set<{ onFix: (fix: RawFix) => void; onFailure: () => void }>();
  watchStartCount = 0;

  constructor(private readonly clock: Clock) {}

  watchPosition(onFix: (fix: RawFix) => void, onFailure: () => void): () => void {
    const watch = { onFix, onFailure };
    this.watches.add(watch);
    this.watchStartCount++;
    return () => void this.watches.delete(watch);
  }

  /** Delivers `fix`, by default with an accuracy of 5 m and the current time. */
  emitFix(fix: GeoPoint & Partial<RawFix>): void {
    const rawFix = {
      accuracyM: 5,
      speedMps: null,
      timestampMs: this.clock.getWallTimeMs(),
      ...fix,
    };
    for (const watch of [...this.watches]) watch.onFix(rawFix);
  }

  /** Reports a failure to each watch, which then delivers nothing more. */
  failWatches(): void {
    const watches = [...this.watches];
    this.watches.clear();
    for (const watch of watches) watch.onFailure();
  }
}
