// Keeps JavaScript running during a walk: the Android foreground service and its notification.
// On iOS the location watch keeps the app running, and these methods do nothing.

export interface BackgroundTaskText {
  title: string;
  body: string;
}

/** Operations take effect in the order of the calls. */
export interface BackgroundTask {
  /** Requires the location permission. */
  start(text: BackgroundTaskText): Promise<void>;
  update(text: BackgroundTaskText): Promise<void>;
  stop(): Promise<void>;
}
