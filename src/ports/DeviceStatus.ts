// The state of the app and of the phone's system switches.
import type { Unsubscribe } from './Clock';

export interface SystemSwitches {
  isLocationEnabled: boolean;
  /** Null where the platform does not report the value, as for the two fields below. */
  isAirplaneModeOn: boolean | null;
  isBatterySaverOn: boolean | null;
  isBatteryOptimizationOn: boolean | null;
}

export interface DeviceStatus {
  isAppInForeground(): boolean;
  subscribeToForeground(listener: (isInForeground: boolean) => void): Unsubscribe;
  getSystemSwitches(): SystemSwitches;
  /** While true, the app shows over the Android lock screen, even in an activity created later. */
  setShowOverLockScreen(isEnabled: boolean): void;
  /** Resolves true once the phone is unlocked, at once if it already is; false if she cancels. */
  requestUnlock(): Promise<boolean>;
}
