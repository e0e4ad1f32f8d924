// The permissions and system switches that check-ins depend on, and the fix for each.
import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';
import type { CallCapability, SetupItemId, SetupReadiness } from '../domain/phoneSetup';
import { DEVICE_STATUS_POLL_INTERVAL_MS } from '../domain/thresholds';
import { isWalkRunning } from '../domain/walkState';
import { runBestEffort } from '../helpers/runBestEffort';
import type { Ports } from '../ports';
import type { Unsubscribe } from '../ports/Clock';
import type { SystemSwitches } from '../ports/DeviceStatus';
import type { PermissionName, PermissionStatus, SettingsPage } from '../ports/PermissionClient';
import type { WalkStore } from './walkStore';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export interface PhoneSetup {
  isInForeground: boolean;
  permissions: PermissionStatuses;
  switches: SystemSwitches;
}

/** What she can fix from the system: every setup item but the contact, and the media permissions. */
export type FixableItemId = Exclude<SetupItemId, 'contact'> | PermissionName;

const UNCHECKED_PERMISSIONS: PermissionStatuses = {
  location: 'denied',
  preciseLocation: 'denied',
  backgroundLocation: 'denied',
  notifications: 'denied',
  phone: 'denied',
  fullScreenAlerts: 'denied',
  camera: 'denied',
  microphone: 'denied',
};
const PERMISSION_NAMES = Object.keys(UNCHECKED_PERMISSIONS) as PermissionName[];

const SETTINGS_PAGES: Partial<Record<FixableItemId, SettingsPage>> = {
  notifications: 'notifications',
  fullScreenAlerts: 'fullScreenAlerts',
  locationServices: 'locationServices',
  airplaneMode: 'airplaneMode',
  batterySaver: 'batterySaver',
  batteryOptimization: 'batteryOptimization',
};

export function getReadiness(
  { permissions, switches }: PhoneSetup,
  hasContact: boolean,
): SetupReadiness {
  const isGranted = (name: PermissionName) =>
    permissions[name] === 'not_applicable' ? null : permissions[name] === 'granted';
  const isOff = (isOn: boolean | null) => (isOn === null ? null : !isOn);
  return {
    location: isGranted('location'),
    preciseLocation: isGranted('preciseLocation'),
    locationServices: switches.isLocationEnabled,
    contact: hasContact,
    airplaneMode: isOff(switches.isAirplaneModeOn),
    phone: isGranted('phone'),
    notifications: isGranted('notifications'),
    backgroundLocation: isGranted('backgroundLocation'),
    batterySaver: isOff(switches.isBatterySaverOn),
    fullScreenAlerts: isGranted('fullScreenAlerts'),
    batteryOptimization: isOff(switches.isBatteryOptimizationOn),
  };
}

/** Returns true when `id` is a permission that a system dialog can still grant. */
export function isRequestable({ permissions }: PhoneSetup, id: string): id is PermissionName {
  return PERMISSION_NAMES.some(name => name === id && permissions[name] === 'denied');
}

export function isLocationAvailable({ permissions, switches }: PhoneSetup): boolean {
  return permissions.location === 'granted' && switches.isLocationEnabled;
}

/** Returns what a timeout can do on this phone right now. */
export function getCallCapability({ permissions, switches }: PhoneSetup): CallCapability {
  if (switches.isAirplaneModeOn) return 'unavailable';
  return permissions.phone === 'granted' ? 'automatic' : 'tap_required';
}

export class PhoneSetupService {
  readonly store;
  private cancelPoll: Unsubscribe | null = null;

  constructor(
    private readonly ports: Ports,
    private readonly walkStore: WalkStore,
  ) {
    this.store = createStore<PhoneSetup>(() => ({
      isInForeground: ports.deviceStatus.isAppInForeground(),
      permissions: UNCHECKED_PERMISSIONS,
      switches: {
        isLocationEnabled: true,
        isAirplaneModeOn: null,
        isBatterySaverOn: null,
        isBatteryOptimizationOn: null,
      },
    }));
    ports.deviceStatus.subscribeToForeground(this.handleForegroundChange);
    walkStore.subscribe(() => this.updatePolling());
    this.updatePolling();
  }

  /** Reads every permission and switch again. A value that cannot be read stays as it was. */
  async refresh(): Promise<void> {
    this.refreshSwitches();
    const permissions = { ...this.store.getState().permissions };
    await Promise.allSettled(
      PERMISSION_NAMES.map(async name => {
        permissions[name] = await this.ports.permissionClient.check(name);
      }),
    );
    if (!shallow(permissions, this.store.getState().permissions))
      this.store.setState({ permissions });
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    const status = await this.ports.permissionClient.request(name).catch(() => 'blocked' as const);
    await this.refresh();
    return status;
  }

  /** Shows the system dialog for `id` if there is one, and otherwise its settings page. */
  async fixItem(id: FixableItemId): Promise<void> {
    if (isRequestable(this.store.getState(), id)) {
      const status = await this.requestPermission(id);
      if (status !== 'blocked') return;
    }
    runBestEffort(() => this.ports.permissionClient.openSettings(SETTINGS_PAGES[id] ?? 'app'));
  }

  private readonly handleForegroundChange = (isInForeground: boolean): void => {
    this.store.setState({ isInForeground });
    this.updatePolling();
    if (isInForeground) void this.refresh();
  };

  /** A switch changes with no event, so it is polled in the foreground and during a walk. */
  private updatePolling(): void {
    if (this.store.getState().isInForeground || isWalkRunning(this.walkStore.getState().walk)) {
      const { clock } = this.ports;
      this.cancelPoll ??= clock.scheduleTimeout(() => this.poll(), DEVICE_STATUS_POLL_INTERVAL_MS);
    } else {
      this.cancelPoll?.();
      this.cancelPoll = null;
    }
  }

  private poll(): void {
    this.cancelPoll = null;
    this.updatePolling();
    // She can grant location again in system settings and never return to the app.
    const isLocationGranted = this.store.getState().permissions.location === 'granted';
    if (!isLocationGranted && isWalkRunning(this.walkStore.getState().walk)) void this.refresh();
    else this.refreshSwitches();
  }

  private refreshSwitches(): void {
    runBestEffort(() => {
      const switches = this.ports.deviceStatus.getSystemSwitches();
      if (!shallow(switches, this.store.getState().switches)) this.store.setState({ switches });
    });
  }
}
