// The alarm's vibration. Android drops React Native's Vibration in the background, so there it
// goes through the Kotlin module with alarm usage.
import { Vibration } from 'react-native';
import { deviceControl } from './NativeDeviceControlAndroid';

const PULSE_DURATION_MS = 800;
const PULSE_INTERVAL_MS = 1200;

export function startVibration(): void {
  if (deviceControl) deviceControl.startVibration(PULSE_DURATION_MS, PULSE_INTERVAL_MS);
  else Vibration.vibrate([0, PULSE_INTERVAL_MS], true);
}

export function stopVibration(): void {
  if (deviceControl) deviceControl.stopVibration();
  else Vibration.cancel();
}

export function vibrateOnce(): void {
  if (deviceControl) deviceControl.vibrateOnce(PULSE_DURATION_MS);
  else Vibration.vibrate();
}
