// DeviceStatus on AppState and the Kotlin module.
import { AppState, type AppStateStatus } from 'react-native';
import type { DeviceStatus, SystemSwitches } from '../ports/DeviceStatus';
import { deviceControl } from './NativeDeviceControlAndroid';

// iOS reports Location Services being off as a blocked location permission.
const IOS_SYSTEM_SWITCHES: SystemSwitches = {
  isLocationEnabled: true,
  isAirplaneModeOn: null,
  isBatterySaverOn: null,
  isBatteryOptimizationOn: null,
};

/**
 * iOS reports `inactive` at launch and under a system dialog, where the app is visible. A return
 * from the background goes straight to `active`, the state in which a tel: link opens.
 */
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background';
}

export const deviceStatus: DeviceStatus = {
  isAppInForeground: () => isForegroundState(AppState.currentState),

  subscribeToForeground(listener) {
    let wasInForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', state => {
      const isInForeground = isForegroundState(state);
      if (isInForeground === wasInForeground) return;
      wasInForeground = isInForeground;
      listener(isInForeground);
    });
    return () => subscription.remove();
  },

  getSystemSwitches: () => deviceControl?.getSystemSwitches() ?? IOS_SYSTEM_SWITCHES,
  setShowOverLockScreen: isEnabled => deviceControl?.setShowOverLockScreen(isEnabled),
  // An iOS app is never on screen while the phone is locked.
  requestUnlock: () => deviceControl?.requestUnlock() ?? Promise.resolve(true),
};
