// The check-in alarm: a looping tone and vibration.

export interface AlarmPlayer {
  /** Vibrates, and loops the tone if `withSound`, until `stop`. Replaces a running alarm. */
  start(options: { withSound: boolean }): void;
  stop(): void;
  vibrateOnce(): void;
}
