// A practice check-in: the real prompt and alarm, with no call and no record.
import { createStore } from 'zustand/vanilla';
import { COUNTDOWN_MS } from '../domain/thresholds';
import type { Ports } from '../ports';
import type { Unsubscribe } from '../ports/Clock';
import type { AlarmService } from './AlarmService';
import type { WalkStore } from './walkStore';

export type PracticeResult = 'ok' | 'contact' | 'timeout';

interface PracticeState {
  /** Set while the prompt is open. */
  expiresAtMs: number | null;
  result: PracticeResult | null;
}

export class PracticeService {
  readonly store = createStore<PracticeState>(() => ({ expiresAtMs: null, result: null }));
  private cancelTimeout: Unsubscribe | null = null;

  constructor(
    private readonly ports: Ports,
    private readonly alarm: AlarmService,
    private readonly walkStore: WalkStore,
  ) {
    // With no walk, timers stop in the background, and nothing would end the alarm.
    ports.deviceStatus.subscribeToForeground(isInForeground => {
      if (!isInForeground) this.end(null);
    });
  }

  /** Does nothing during a walk, where a practice could be mistaken for a real check-in. */
  start(): void {
    if (this.cancelTimeout || this.walkStore.getState().walk) return;
    const { clock } = this.ports;
    this.cancelTimeout = clock.scheduleTimeout(() => this.end('timeout'), COUNTDOWN_MS);
    this.store.setState({ expiresAtMs: clock.getMonotonicTimeMs() + COUNTDOWN_MS, result: null });
    this.alarm.setMode('sound');
  }

  end(result: PracticeResult | null): void {
    if (this.cancelTimeout) {
      this.cancelTimeout();
      this.cancelTimeout = null;
      this.alarm.setMode('off');
    }
    this.store.setState({ expiresAtMs: null, result });
  }
}
