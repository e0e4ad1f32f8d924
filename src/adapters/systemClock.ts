// Clock on the phone's timers.
import type { Clock } from '../ports/Clock';
import { deviceControl } from './NativeDeviceControlAndroid';

// React Native provides this global but declares no type for it.
declare const performance: { now(): number };

export const systemClock: Clock = {
  // performance.now() stops during deep sleep; Android's elapsed real time does not.
  getMonotonicTimeMs: () => deviceControl?.getElapsedRealtimeMs() ?? performance.now(),
  getWallTimeMs: () => Date.now(),
  scheduleTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
