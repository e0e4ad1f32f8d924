// PermissionClient for Android, on react-native-permissions.
import notifee from 'react-native-notify-kit';
import {
  canUseFullScreenIntent,
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
  type NotificationsResponse,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type { PermissionClient, PermissionName, PermissionStatus } from '../ports/PermissionClient';
import { deviceControl } from './NativeDeviceControlAndroid';
import { CHANNELS } from './notificationPayloads';

type RuntimePermissionName = Exclude<PermissionName, 'notifications' | 'fullScreenAlerts'>;

function getPermission(name: RuntimePermissionName) {
  return {
    // Granting precise location grants this one too.
    location: PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
    preciseLocation: PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
    backgroundLocation: PERMISSIONS.ANDROID.ACCESS_BACKGROUND_LOCATION,
    phone: PERMISSIONS.ANDROID.CALL_PHONE,
    camera: PERMISSIONS.ANDROID.CAMERA,
    microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
  }[name];
}

const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  // The permission is newer than this Android version.
  unavailable: 'not_applicable',
};

/** Turning off the alarm channel alone hides the check-in as well. */
async function getNotificationStatus({ status }: NotificationsResponse): Promise<PermissionStatus> {
  if (status !== 'granted') return STATUSES[status];
  return (await notifee.isChannelBlocked(CHANNELS.alarm.id)) ? 'blocked' : 'granted';
}

/** This permission has no dialog: only system settings can grant it. */
async function getFullScreenStatus(): Promise<PermissionStatus> {
  return (await canUseFullScreenIntent()) ? 'granted' : 'blocked';
}

export const androidPermissionClient: PermissionClient = {
  async check(name) {
    if (name === 'notifications') return getNotificationStatus(await checkNotifications());
    if (name === 'fullScreenAlerts') return getFullScreenStatus();
    return STATUSES[await check(getPermission(name))];
  },

  async request(name) {
    if (name === 'notifications') return getNotificationStatus(await requestNotifications());
    if (name === 'fullScreenAlerts') return getFullScreenStatus();
    if (name === 'location' || name === 'preciseLocation') {
      // Android offers precise location only when both are requested together.
      const permissions = [getPermission('preciseLocation'), getPermission('location')];
      return STATUSES[(await requestMultiple(permissions))[getPermission(name)]];
    }
    return STATUSES[await request(getPermission(name))];
  },

  async openSettings(page) {
    if (page === 'app') await openSettings('application');
    else if (page === 'notifications') await openSettings('notifications');
    else if (page === 'fullScreenAlerts') await openSettings('fullscreen');
    else await deviceControl?.openSettings(page);
  },
};
