// The app's visibility, the lock screen and the system switches, all settable.
import type { DeviceStatus, SystemSwitches } from '../../src/ports/DeviceStatus';

export class FakeDeviceStatus implements DeviceStatus {
  switches: SystemSwitches = {
    isLocationEnabled: true,
    isAirplaneModeOn: false,
    isBatterySaverOn: false,
    isBatteryOptimizationOn: false,
  };
  isShownOverLockScreen = false;
  isUnlockAccepted = true;
  readonly listeners = new Set<(isInForeground: boolean) => void>();
  private isInForeground = true;

  isAppInForeground(): boolean {
    return this.isInForeground;
  }

  setForeground(isInForeground: boolean): void {
    if (isInForeground === this.isInForeground) return;
    this.isInForeground = isInForeground;
    for (const listener of this.listeners) listener(isInForeground);
  }

  subscribeToForeground(listener: (isInForeground: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  getSystemSwitches(): SystemSwitches {
    return { ...this.switches };
  }

  setShowOverLockScreen(isEnabled: boolean): void {
    this.isShownOverLockScreen = isEnabled;
  }

  async requestUnlock(): Promise<boolean> {
    return this.isUnlockAccepted;
  }
}
