// Codegen spec of the Kotlin module in android/app/src/main/java/app/tuvera/device.
// The file name's Android suffix excludes it from iOS codegen.
import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type NativeSystemSwitches = {
  isLocationEnabled: boolean;
  isAirplaneModeOn: boolean;
  isBatterySaverOn: boolean;
  isBatteryOptimizationOn: boolean;
};

export interface Spec extends TurboModule {
  placeCall(phoneE164: string, useSpeakerphone: boolean): boolean;
  isCallActive(): boolean;
  getElapsedRealtimeMs(): number;
  setShowOverLockScreen(isEnabled: boolean): void;
  requestUnlock(): Promise<boolean>;
  startVibration(durationMs: number, intervalMs: number): void;
  stopVibration(): void;
  vibrateOnce(durationMs: number): void;
  getSystemSwitches(): NativeSystemSwitches;
  openSettings(page: string): Promise<void>;
}

/** Null on iOS. */
export const deviceControl = TurboModuleRegistry.get<Spec>('DeviceControl');
