// Whether the app is visible.
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

export function useIsInForeground(): boolean {
  return useStore(useServices().phoneSetup.store, ({ isInForeground }) => isInForeground);
}
