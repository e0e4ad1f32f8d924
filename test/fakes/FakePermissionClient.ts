// Permissions whose status, and whose answer to a request, can be set.
import type {
  PermissionClient,
  PermissionName,
  PermissionStatus,
  SettingsPage,
} from '../../src/ports/PermissionClient';

export class FakePermissionClient implements PermissionClient {
  readonly statuses: Record<PermissionName, PermissionStatus> = {
    location: 'granted',
    preciseLocation: 'granted',
    backgroundLocation: 'granted',
    notifications: 'granted',
    phone: 'granted',
    fullScreenAlerts: 'granted',
    camera: 'granted',
    microphone: 'granted',
  };
  /** What she answers in a system dialog. A permission with no entry is granted. */
  readonly answers: Partial<Record<PermissionName, PermissionStatus>> = {};
  readonly requestedNames: PermissionName[] = [];
  readonly openedPages: SettingsPage[] = [];

  async check(name: PermissionName): Promise<PermissionStatus> {
    return this.statuses[name];
  }

  async request(name: PermissionName): Promise<PermissionStatus> {
    this.requestedNames.push(name);
    if (this.statuses[name] !== 'denied') return this.statuses[name];

    this.statuses[name] = this.answers[name] ?? 'granted';
    if (name === 'location' && this.statuses.location === 'granted') {
      this.statuses.preciseLocation = this.answers.preciseLocation ?? 'granted';
    }
    return this.statuses[name];
  }

  async openSettings(page: SettingsPage): Promise<void> {
    this.openedPages.push(page);
  }

  /** Sets every permission that this platform has to "never asked". */
  resetToFreshInstall(): void {
    for (const name of Object.keys(this.statuses) as PermissionName[]) {
      const isAskable = name !== 'fullScreenAlerts' && this.statuses[name] !== 'not_applicable';
      if (isAskable) this.statuses[name] = 'denied';
    }
  }
}
