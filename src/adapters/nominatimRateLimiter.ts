// Spaces the requests to a search server by a minimum interval.
import type { Clock } from '../ports/Clock';

export interface RateLimiter {
  /** Resolves when one request may be sent. Rejects, using no slot, if `signal` aborts first. */
  acquireSlot(signal: AbortSignal): Promise<void>;
}

export function createRateLimiter(clock: Clock, intervalMs: number): RateLimiter {
  let nextSlotAtMs = -Infinity;
  const getDelayMs = () => nextSlotAtMs - clock.getMonotonicTimeMs();

  return {
    async acquireSlot(signal) {
      // Another caller can take the slot first, so the delay is checked again after each wait.
      while (!signal.aborted && getDelayMs() > 0) {
        await waitForDelayOrAbort(clock, getDelayMs(), signal);
      }
      throwIfAborted(signal);
      nextSlotAtMs = clock.getMonotonicTimeMs() + intervalMs;
    },
  };
}

/** React Native's AbortSignal has no `throwIfAborted` or `reason`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw Object.assign(new Error('The search was aborted.'), { name: 'AbortError' });
  }
}

function waitForDelayOrAbort(clock: Clock, delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const cancelTimeout = clock.scheduleTimeout(finishWait, delayMs);
    signal.addEventListener('abort', finishWait);

    function finishWait() {
      cancelTimeout();
      signal.removeEventListener('abort', finishWait);
      resolve();
    }
  });
}
