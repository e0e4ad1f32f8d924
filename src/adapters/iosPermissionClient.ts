// PermissionClient for iOS, on react-native-permissions.
import {
  check,
  checkLocationAccuracy,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestNotifications,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type { PermissionClient, PermissionStatus } from '../ports/PermissionClient';
import { PRECISE_LOCATION_PURPOSE_KEY } from './resourceNames';

function getPermission(name: 'location' | 'backgroundLocation' | 'camera' | 'microphone') {
  return {
    location: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
    backgroundLocation: PERMISSIONS.IOS.LOCATION_ALWAYS,
    camera: PERMISSIONS.IOS.CAMERA,
    microphone: PERMISSIONS.IOS.MICROPHONE,
  }[name];
}

const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  // Screen Time or a management profile restricts the permission.
  unavailable: 'blocked',
};

// Both accuracy calls reject unless location is granted.
async function checkPreciseLocation(): Promise<PermissionStatus> {
  const locationStatus = STATUSES[await check(getPermission('location'))];
  if (locationStatus !== 'granted') return locationStatus;
  return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'denied';
}

async function requestPreciseLocation(): Promise<PermissionStatus> {
  const locationStatus = STATUSES[await request(getPermission('location'))];
  if (locationStatus !== 'granted') return locationStatus;
  const accuracy = await requestLocationAccuracy({ purposeKey: PRECISE_LOCATION_PURPOSE_KEY });
  return accuracy === 'full' ? 'granted' : 'blocked';
}

export const iosPermissionClient: PermissionClient = {
  async check(name) {
    if (name === 'phone' || name === 'fullScreenAlerts') return 'not_applicable';
    if (name === 'preciseLocation') return checkPreciseLocation();
    if (name === 'notifications') return STATUSES[(await checkNotifications()).status];
    return STATUSES[await check(getPermission(name))];
  },

  async request(name) {
    if (name === 'phone' || name === 'fullScreenAlerts') return 'not_applicable';
    if (name === 'preciseLocation') return requestPreciseLocation();
    if (name === 'notifications') {
      return STATUSES[(await requestNotifications(['alert', 'sound'])).status];
    }
    return STATUSES[await request(getPermission(name))];
  },

  // iOS lets an app open only its own settings pages.
  openSettings: page => openSettings(page === 'notifications' ? 'notifications' : 'application'),
};
