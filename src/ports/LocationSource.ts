// The phone's stream of position fixes.
import type { RawFix } from '../domain/fix';
import type { Unsubscribe } from './Clock';

export interface LocationSource {
  /**
   * Starts the one native watch, at about 1 Hz with no distance filter. Fixes are not validated.
   * `onFailure` means that the watch delivers nothing more until it is restarted; a temporary loss
   * of signal is not reported.
   */
  watchPosition(onFix: (fix: RawFix) => void, onFailure: () => void): Unsubscribe;
}
