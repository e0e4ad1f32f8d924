// The permission that a capture mode still lacks.
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import type { MediaKind } from '../../domain/records';
import { isRequestable } from '../../services/PhoneSetupService';

/** Shows the system dialog for it, if there is one. Returns null when nothing is missing. */
export function useMissingPermission(mode: MediaKind): 'camera' | 'microphone' | null {
  const { phoneSetup } = useServices();
  const missingPermission = useStore(phoneSetup.store, ({ permissions }) => {
    if (permissions.camera !== 'granted') return 'camera';
    return mode === 'video' && permissions.microphone !== 'granted' ? 'microphone' : null;
  });

  useEffect(() => {
    if (missingPermission && isRequestable(phoneSetup.store.getState(), missingPermission)) {
      void phoneSetup.requestPermission(missingPermission);
    }
  }, [phoneSetup, missingPermission]);

  return missingPermission;
}
