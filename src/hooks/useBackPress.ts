// Takes over Android's Back button.
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext';

/** With no `onPress`, Back does nothing. */
export function useBackPress(isEnabled: boolean, onPress?: () => void): void {
  const { hardwareBack } = useServices();
  const handlePress = useEffectEvent(() => onPress?.());

  useEffect(() => {
    if (isEnabled) return hardwareBack.subscribeToPress(() => handlePress());
  }, [hardwareBack, isEnabled]);
}
