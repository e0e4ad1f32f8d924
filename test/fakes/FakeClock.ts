// A virtual clock whose timers run only when it is advanced.
import type { Clock } from '../../src/ports/Clock';

/** Enough microtask turns for a chain of awaited fake operations to finish. */
const MICROTASK_TURN_COUNT = 60;

interface Timer {
  dueAtMs: number;
  callback: () => void;
}

export async function flushMicrotasks(): Promise<void> {
  for (let turn = 0; turn < MICROTASK_TURN_COUNT; turn++) await Promise.resolve();
}

export class FakeClock implements Clock {
  private nowMs = 0;
  private wallOffsetMs: number;
  private readonly timers = new Set<Timer>();

  constructor(wallTimeMs = Date.UTC(2027, 0, 8, 22, 30)) {
    this.wallOffsetMs = wallTimeMs;
  }

  get timerCount(): number {
    return this.timers.size;
  }

  getMonotonicTimeMs(): number {
    return this.nowMs;
  }

  getWallTimeMs(): number {
    return this.nowMs + this.wallOffsetMs;
  }

  scheduleTimeout(callback: () => void, delayMs: number): () => void {
    const timer = { dueAtMs: this.nowMs + delayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  advanceSeconds(seconds: number): Promise<void> {
    return this.advanceTo(this.nowMs + seconds * 1000);
  }

  /** Runs every timer that is due by the monotonic time `targetMs`, in order. */
  async advanceTo(targetMs: number): Promise<void> {
    await flushMicrotasks();
    for (let timer = this.findDueTimer(targetMs); timer; timer = this.findDueTimer(targetMs)) {
      this.timers.delete(timer);
      this.nowMs = Math.max(this.nowMs, timer.dueAtMs);
      timer.callback();
      await flushMicrotasks();
    }
    this.nowMs = Math.max(this.nowMs, targetMs);
  }

  /** Lets time pass with no timer running, as in a suspended process. */
  freezeSeconds(seconds: number): void {
    this.nowMs += seconds * 1000;
  }

  /** Changes the phone's clock, which leaves monotonic time as it is. */
  shiftWallTime(offsetMs: number): void {
    this.wallOffsetMs += offsetMs;
  }

  cancelAllTimers(): void {
    this.timers.clear();
  }

  private findDueTimer(targetMs: number): Timer | null {
    let earliestTimer: Timer | null = null;
    for (const timer of this.timers) {
      if (timer.dueAtMs < (earliestTimer?.dueAtMs ?? Infinity)) earliestTimer = timer;
    }
    return earliestTimer && earliestTimer.dueAtMs <= targetMs ? earliestTimer : null;
  }
}
