// Loads the stored data and recovers the walk, once she opens the app or taps a notification.
import { createStore } from 'zustand/vanilla';
import { runBestEffort } from '../helpers/runBestEffort';
import type { Ports } from '../ports';
import type { PhoneSetupService } from './PhoneSetupService';
import type { ProfileService } from './ProfileService';
import type { WalkAlerts } from './WalkAlerts';
import type { WalkMonitor } from './WalkMonitor';

export type LaunchStatus = 'loading' | 'ready' | 'failed';

export class LaunchService {
  readonly store = createStore<{ status: LaunchStatus }>(() => ({ status: 'loading' }));
  private launchPromise: Promise<void> | null = null;

  constructor(
    private readonly ports: Ports,
    private readonly profile: ProfileService,
    private readonly phoneSetup: PhoneSetupService,
    private readonly monitor: WalkMonitor,
    private readonly alerts: WalkAlerts,
  ) {
    // Android also starts the process in the background, where a walk could not be kept running.
    // Recovering there would cancel the warning that check-ins have stopped.
    const launchInForeground = (isInForeground: boolean) => {
      if (isInForeground) void this.launch();
    };
    ports.deviceStatus.subscribeToForeground(launchInForeground);
    launchInForeground(ports.deviceStatus.isAppInForeground());
  }

  /** Loads once, and again after a failure. Never rejects. */
  launch(): Promise<void> {
    this.launchPromise ??= this.load();
    return this.launchPromise;
  }

  private async load(): Promise<void> {
    const { fileStore } = this.ports;
    this.store.setState({ status: 'loading' });
    try {
      await Promise.all([this.profile.load(), this.phoneSetup.refresh()]);
      this.alerts.cancelStaleNotifications();
      await this.monitor.recover();
    } catch {
      this.launchPromise = null;
      this.store.setState({ status: 'failed' });
      return;
    }
    this.store.setState({ status: 'ready' });
    runBestEffort(() => fileStore.prepareDirectories());
    runBestEffort(() => fileStore.deleteShareCopies());
  }
}
