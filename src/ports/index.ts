// Everything outside the app. index.js supplies the adapters, and dev/ and test/ their stand-ins.
import type { ComponentType } from 'react';
import type { AlarmPlayer } from './AlarmPlayer';
import type { BackgroundTask } from './BackgroundTask';
import type { CameraSurfaceProps } from './CameraSurface';
import type { Clock } from './Clock';
import type { DeviceStatus } from './DeviceStatus';
import type { Dialer } from './Dialer';
import type { FileStore } from './FileStore';
import type { Geocoder } from './Geocoder';
import type { HardwareBack } from './HardwareBack';
import type { KeyValueStore } from './KeyValueStore';
import type { LocaleSource } from './LocaleSource';
import type { LocationSource } from './LocationSource';
import type { MapSurfaceProps } from './MapSurface';
import type { NetworkMonitor } from './NetworkMonitor';
import type { Notifier } from './Notifier';
import type { PermissionClient } from './PermissionClient';
import type { ShareSheet } from './ShareSheet';
import type { VideoSurfaceProps } from './VideoSurface';

export interface Surfaces {
  /** Null when the build has no Maps key: mounting the native map would crash the process. */
  MapSurface: ComponentType<MapSurfaceProps> | null;
  CameraSurface: ComponentType<CameraSurfaceProps>;
  VideoSurface: ComponentType<VideoSurfaceProps>;
}

export interface Ports {
  clock: Clock;
  locationSource: LocationSource;
  dialer: Dialer;
  alarmPlayer: AlarmPlayer;
  notifier: Notifier;
  backgroundTask: BackgroundTask;
  permissionClient: PermissionClient;
  deviceStatus: DeviceStatus;
  hardwareBack: HardwareBack;
  networkMonitor: NetworkMonitor;
  defaultGeocoderUrl: string;
  createGeocoder(serverUrl: string): Geocoder;
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  shareSheet: ShareSheet;
  localeSource: LocaleSource;
  surfaces: Surfaces;
}
