// Android's Back button and gesture.
import type { Unsubscribe } from './Clock';

export interface HardwareBack {
  /** The newest listener receives each press, in place of the navigator. */
  subscribeToPress(listener: () => void): Unsubscribe;
}
