// The monotonic time, updated each second while the app is in the foreground.
import { useEffect, useReducer } from 'react';
import { useServices } from '../context/ServicesContext';
import { SECOND_MS } from '../domain/thresholds';
import type { Unsubscribe } from '../ports/Clock';
import { useIsInForeground } from './useIsInForeground';

export function useNowMs(): number {
  const { clock } = useServices();
  const isInForeground = useIsInForeground();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    if (!isInForeground) return;
    let cancelTimer: Unsubscribe;
    const scheduleTick = () => {
      cancelTimer = clock.scheduleTimeout(() => {
        scheduleTick();
        requestRender();
      }, SECOND_MS);
    };
    scheduleTick();
    return () => cancelTimer();
  }, [clock, isInForeground]);

  return clock.getMonotonicTimeMs();
}
