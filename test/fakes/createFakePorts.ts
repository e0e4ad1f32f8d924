// A whole fake phone. By default: Android, in English, online, with every permission granted.
import type { Ports, Surfaces } from '../../src/ports';
import { FakeAlarmPlayer } from './FakeAlarmPlayer';
import { FakeBackgroundTask } from './FakeBackgroundTask';
import { FakeCamera } from './FakeCamera';
import { FakeClock } from './FakeClock';
import { FakeDeviceStatus } from './FakeDeviceStatus';
import { FakeDialer } from './FakeDialer';
import { FakeFileStore } from './FakeFileStore';
import { FakeGeocoder } from './FakeGeocoder';
import { FakeHardwareBack } from './FakeHardwareBack';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeLocationSource } from './FakeLocationSource';
import { FakeNotifier } from './FakeNotifier';
import { FakePermissionClient } from './FakePermissionClient';

export interface FakePortOptions {
  platform?: 'android' | 'ios';
  languageCodes?: string[];
  clock?: FakeClock;
}

const BLANK_SURFACES: Surfaces = {
  MapSurface: null,
  CameraSurface: () => null,
  VideoSurface: () => null,
};

export type FakePorts = ReturnType<typeof createFakePorts>;

export function createFakePorts({
  platform = 'android',
  languageCodes = ['en'],
  clock = new FakeClock(),
}: FakePortOptions = {}) {
  const permissionClient = new FakePermissionClient();
  const deviceStatus = new FakeDeviceStatus();
  const fileStore = new FakeFileStore();
  const geocoder = new FakeGeocoder(clock);
  const network = { isConnected: true };
  const sharedFiles: { fileUri: string; mimeType: string }[] = [];

  if (platform === 'ios') {
    permissionClient.statuses.phone = 'not_applicable';
    permissionClient.statuses.fullScreenAlerts = 'not_applicable';
    deviceStatus.switches = {
      isLocationEnabled: true,
      isAirplaneModeOn: null,
      isBatterySaverOn: null,
      isBatteryOptimizationOn: null,
    };
  }

  const ports = {
    clock,
    permissionClient,
    deviceStatus,
    fileStore,
    locationSource: new FakeLocationSource(clock),
    dialer: new FakeDialer(platform === 'android', clock, permissionClient, deviceStatus),
    alarmPlayer: new FakeAlarmPlayer(),
    notifier: new FakeNotifier(clock),
    backgroundTask: new FakeBackgroundTask(),
    hardwareBack: new FakeHardwareBack(),
    keyValueStore: new FakeKeyValueStore(),
    networkMonitor: { isOnline: async () => network.isConnected },
    defaultGeocoderUrl: 'https://search.example.org',
    createGeocoder: () => geocoder,
    shareSheet: {
      shareFile: async (fileUri, mimeType) => void sharedFiles.push({ fileUri, mimeType }),
    },
    localeSource: { getLanguageCodes: () => languageCodes },
    surfaces: BLANK_SURFACES,
  } satisfies Ports;

  return { ...ports, geocoder, network, sharedFiles, camera: new FakeCamera(clock, fileStore) };
}

/** Ends the process that uses `ports`. Storage, files, permissions and notifications survive. */
export function killProcess(ports: FakePorts): void {
  ports.clock.cancelAllTimers();
  ports.locationSource.watches.clear();
  ports.deviceStatus.listeners.clear();
  ports.deviceStatus.isShownOverLockScreen = false;
  ports.alarmPlayer.mode = 'off';
  ports.backgroundTask.text = null;
}
