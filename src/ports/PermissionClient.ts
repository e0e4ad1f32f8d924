// Runtime permissions and the system settings pages.

export type PermissionName =
  | 'location'
  | 'preciseLocation'
  | 'backgroundLocation'
  | 'notifications'
  | 'phone'
  | 'fullScreenAlerts'
  | 'camera'
  | 'microphone';

/**
 * `denied` can be requested; `blocked` can be changed only in system settings; `not_applicable`
 * does not exist on this platform. On Android only `request` can tell `blocked` from `denied`.
 */
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'not_applicable';

export type SettingsPage =
  | 'app'
  | 'notifications'
  | 'fullScreenAlerts'
  | 'locationServices'
  | 'batteryOptimization'
  | 'batterySaver'
  | 'airplaneMode';

export interface PermissionClient {
  /** `location` is granted with approximate location too; `preciseLocation` tells them apart. */
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(page: SettingsPage): Promise<void>;
}
