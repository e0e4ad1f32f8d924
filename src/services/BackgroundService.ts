// Keeps the process alive during a walk, and keeps a warning scheduled for the case that it dies.
import type { i18n as I18n } from 'i18next';
import { createStore } from 'zustand/vanilla';
import { HEARTBEAT_INTERVAL_MS, MINUTE_MS, WATCHDOG_DELAY_MS } from '../domain/thresholds';
import { isWalkRunning, type WalkState } from '../domain/walkState';
import { runBestEffort } from '../helpers/runBestEffort';
import type { Ports } from '../ports';
import type { BackgroundTaskText } from '../ports/BackgroundTask';
import type { PhoneSetupService } from './PhoneSetupService';
import { getBackgroundTaskText, getWatchdogText } from './walkNotifications';
import type { WalkStore } from './walkStore';

export class BackgroundService {
  readonly store = createStore(() => ({ hasStartFailed: false }));
  /** Identifies the notification's text. Null while the task is not running. */
  private taskTextKey: string | null = null;
  /** Increases with each stop, so that the failure of an earlier start is ignored. */
  private stopCount = 0;
  private watchdog: { scheduledAtMs: number; language: string } | null = null;

  constructor(
    private readonly ports: Ports,
    private readonly i18n: I18n,
    private readonly phoneSetup: PhoneSetupService,
    private readonly walkStore: WalkStore,
  ) {
    walkStore.subscribe(() => this.update());
    i18n.on('languageChanged', () => this.update());
    phoneSetup.store.subscribe(({ isInForeground }) => {
      if (isInForeground && this.store.getState().hasStartFailed) this.retryStart();
    });
  }

  retryStart(): void {
    this.store.setState({ hasStartFailed: false });
    this.update();
  }

  private update(): void {
    const { walk } = this.walkStore.getState();
    if (!isWalkRunning(walk)) return this.stop();
    this.updateTask(walk);
    this.postponeWatchdog(walk);
  }

  /** Translates only when the text changes, since this runs on every tick and fix. */
  private updateTask({ pauseEndsAtMs, updatedAtMs }: WalkState): void {
    const { language, t } = this.i18n;
    const pauseMinutes =
      pauseEndsAtMs === null ? null : Math.ceil((pauseEndsAtMs - updatedAtMs) / MINUTE_MS);
    const textKey = `${language} ${pauseMinutes}`;
    if (textKey === this.taskTextKey) return;

    const text = getBackgroundTaskText(t, pauseMinutes);
    if (!this.taskTextKey) return void this.startTask(text, textKey);
    this.taskTextKey = textKey;
    runBestEffort(() => this.ports.backgroundTask.update(text));
  }

  private async startTask(text: BackgroundTaskText, textKey: string): Promise<void> {
    const hasPermission = this.phoneSetup.store.getState().permissions.location === 'granted';
    if (!hasPermission || this.store.getState().hasStartFailed) return;
    const { stopCount } = this;
    this.taskTextKey = textKey;
    try {
      await this.ports.backgroundTask.start(text);
    } catch {
      if (stopCount !== this.stopCount) return;
      this.taskTextKey = null;
      this.store.setState({ hasStartFailed: true });
    }
  }

  private postponeWatchdog({ updatedAtMs }: WalkState): void {
    const { language, t } = this.i18n;
    const isCurrent =
      this.watchdog?.language === language &&
      updatedAtMs - this.watchdog.scheduledAtMs < HEARTBEAT_INTERVAL_MS;
    if (isCurrent) return;
    this.watchdog = { scheduledAtMs: updatedAtMs, language };
    runBestEffort(() =>
      this.ports.notifier.schedule('monitoring_stopped', getWatchdogText(t), WATCHDOG_DELAY_MS),
    );
  }

  private stop(): void {
    if (this.watchdog) runBestEffort(() => this.ports.notifier.cancel('monitoring_stopped'));
    if (this.taskTextKey) runBestEffort(() => this.ports.backgroundTask.stop());
    this.stopCount++;
    this.watchdog = null;
    this.taskTextKey = null;
    this.store.setState({ hasStartFailed: false });
  }
}
