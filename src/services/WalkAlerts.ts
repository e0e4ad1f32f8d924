// Keeps the alarm, the walk's notification and the lock-screen flag in step with the walk's state.
import type { i18n as I18n } from 'i18next';
import { shallow } from 'zustand/vanilla/shallow';
import { isWaitingForCallEnd } from '../domain/checkIn';
import { getAlarmMode } from '../domain/escalation';
import type { WalkState } from '../domain/walkState';
import { runBestEffort } from '../helpers/runBestEffort';
import type { Ports } from '../ports';
import type { NotificationId } from '../ports/Notifier';
import type { AlarmService } from './AlarmService';
import type { PhoneSetupService } from './PhoneSetupService';
import type { ProfileService } from './ProfileService';
import { getWalkNotification, type WalkNotification } from './walkNotifications';
import type { WalkStore } from './walkStore';

const NOTIFICATION_IDS: NotificationId[] = [
  'check_in',
  'escalation',
  'arrival',
  'monitoring_stopped',
];

export class WalkAlerts {
  private shownNotification: WalkNotification | null = null;
  /** What `shownNotification` was built from, so that a tick translates nothing. */
  private notificationInputs: unknown[] = [];
  private isShownOverLockScreen = false;

  constructor(
    private readonly ports: Ports,
    private readonly i18n: I18n,
    private readonly alarm: AlarmService,
    private readonly profile: ProfileService,
    private readonly phoneSetup: PhoneSetupService,
    walkStore: WalkStore,
  ) {
    walkStore.subscribe(({ walk }, previous) => {
      // A freeze can silence the alarm, and Android alerts only for a new notification.
      const wasFirstCountdown = previous.walk?.countdown?.hasRestartedForInterruption === false;
      if (wasFirstCountdown && walk?.countdown?.hasRestartedForInterruption) {
        this.alarm.setMode('off');
        this.updateNotification(null);
      }
      this.alarm.setMode(getAlarmMode(walk));
      this.updateLockScreen(Boolean(walk?.countdown ?? walk?.escalation));
      this.updateNotification(walk);
    });
    const refreshNotification = () => this.updateNotification(walkStore.getState().walk);
    i18n.on('languageChanged', refreshNotification);
    phoneSetup.store.subscribe(refreshNotification);
  }

  /** Removes the notifications that a killed process left behind. Call it before recovery. */
  cancelStaleNotifications(): void {
    for (const id of NOTIFICATION_IDS) runBestEffort(() => this.ports.notifier.cancel(id));
  }

  private updateLockScreen(isShown: boolean): void {
    if (isShown === this.isShownOverLockScreen) return;
    this.isShownOverLockScreen = isShown;
    runBestEffort(() => this.ports.deviceStatus.setShowOverLockScreen(isShown));
  }

  private updateNotification(walk: WalkState | null): void {
    const { notifier } = this.ports;
    const setup = this.phoneSetup.store.getState();
    const profile = this.profile.store.getState();
    const status = walk
      ? [walk.countdown, walk.escalation, walk.ending, isWaitingForCallEnd(walk)]
      : [];
    const inputs = [...status, profile, setup, this.i18n.language];
    if (shallow(inputs, this.notificationInputs)) return;
    this.notificationInputs = inputs;

    const previous = this.shownNotification;
    const next = walk && getWalkNotification(this.i18n.t, walk, profile, setup);
    if (JSON.stringify(next) === JSON.stringify(previous)) return;

    this.shownNotification = next;
    // Android alerts only for a new notification, so a change of urgency replaces the old one.
    if (previous && (previous.id !== next?.id || previous.text.urgency !== next.text.urgency)) {
      runBestEffort(() => notifier.cancel(previous.id));
    }
    if (next) runBestEffort(() => notifier.show(next.id, next.text));
  }
}
