// What covers the navigator, from the state of the services.
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { getWalkPhase } from '../domain/walkState';
import { useWalk } from './useWalk';

export type Overlay = 'prompt' | 'escalation' | 'practice';

export function useOverlay(): Overlay | null {
  const phase = useWalk(getWalkPhase);
  const isPracticing = useStore(useServices().practice.store, state => state.expiresAtMs !== null);
  if (phase === 'checking') return 'prompt';
  if (phase === 'escalated') return 'escalation';
  return isPracticing ? 'practice' : null;
}

export function useIsEmergencySheetOpen(): boolean {
  return useStore(useServices().emergency.store, ({ isOpen }) => isOpen);
}

/** Returns true while an overlay or the 112 sheet is above the navigator. */
export function useIsCovered(): boolean {
  const isEmergencySheetOpen = useIsEmergencySheetOpen();
  return useOverlay() !== null || isEmergencySheetOpen;
}
