// Assembles the adapters that run on a phone.
import { Platform } from 'react-native';
import { Config } from 'react-native-config';
import type { Ports, Surfaces } from '../ports';
import { createAlarmPlayer } from './alarmPlayer';
import { androidPermissionClient } from './androidPermissionClient';
import { createBackgroundTask } from './backgroundTask';
import { createLazySurface } from './createLazySurface';
import { deviceStatus } from './deviceStatus';
import { dialer } from './dialer';
import { fileStore } from './fileStore';
import { hardwareBack } from './hardwareBack';
import { iosPermissionClient } from './iosPermissionClient';
import { createKeyValueStore } from './keyValueStore';
import { localeSource } from './localeSource';
import { locationSource } from './locationSource';
import { createNetworkMonitor } from './networkMonitor';
import { createNominatimGeocoder, PUBLIC_NOMINATIM_URL } from './nominatimGeocoder';
import { createNotifier } from './notifier';
import { shareSheet } from './shareSheet';
import { systemClock } from './systemClock';

function createSurfaces(): Surfaces {
  return {
    MapSurface: Config.GOOGLE_MAPS_API_KEY
      ? createLazySurface(async () => (await import('./map/GoogleMapSurface')).GoogleMapSurface)
      : null,
    CameraSurface: createLazySurface(
      async () => (await import('./camera/VisionCameraSurface')).VisionCameraSurface,
    ),
    VideoSurface: createLazySurface(
      async () => (await import('./VideoPlayerSurface')).VideoPlayerSurface,
    ),
  };
}

export function createDevicePorts(): Ports {
  return {
    clock: systemClock,
    locationSource,
    dialer,
    alarmPlayer: createAlarmPlayer(),
    notifier: createNotifier(),
    backgroundTask: createBackgroundTask(),
    permissionClient: Platform.OS === 'android' ? androidPermissionClient : iosPermissionClient,
    deviceStatus,
    hardwareBack,
    networkMonitor: createNetworkMonitor(),
    defaultGeocoderUrl: Config.GEOCODER_URL || PUBLIC_NOMINATIM_URL,
    createGeocoder: serverUrl => createNominatimGeocoder(serverUrl, systemClock),
    keyValueStore: createKeyValueStore(),
    fileStore,
    shareSheet,
    localeSource,
    surfaces: createSurfaces(),
  };
}
