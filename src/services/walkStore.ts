// The current walk, from Start until its summary is closed. Only WalkMonitor writes to it.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { WalkState } from '../domain/walkState';

export type WalkStore = StoreApi<{ walk: WalkState | null }>;

export function createWalkStore(): WalkStore {
  return createStore<{ walk: WalkState | null }>(() => ({ walk: null }));
}
