// Selects from the current walk, so that a clock tick renders only what reads the time.
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import type { WalkState } from '../domain/walkState';

/** Returns null when there is no walk. `select` must return a stable value for an unchanged walk. */
export function useWalk<T>(select: (walk: WalkState) => T): T | null {
  return useStore(useServices().monitor.store, ({ walk }) => walk && select(walk));
}

/** Returns true from Start until the walk's summary is closed. */
export function useHasWalk(): boolean {
  return useStore(useServices().monitor.store, ({ walk }) => walk !== null);
}
