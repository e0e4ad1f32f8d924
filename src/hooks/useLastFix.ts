// Her last known position.
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

export function useLastFix() {
  return useStore(useServices().location.store, ({ lastFix }) => lastFix);
}
