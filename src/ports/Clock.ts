// Time and timers.

export type Unsubscribe = () => void;

export interface Clock {
  /** For deadlines: unaffected by changes to the phone's clock, and meaningless after a restart. */
  getMonotonicTimeMs(): number;
  /** For records: milliseconds since the Unix epoch. */
  getWallTimeMs(): number;
  /** Calls `callback` once after `delayMs`. The returned function cancels the timer. */
  scheduleTimeout(callback: () => void, delayMs: number): Unsubscribe;
}
