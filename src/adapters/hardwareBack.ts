// HardwareBack on React Native's BackHandler.
import { BackHandler } from 'react-native';
import type { HardwareBack } from '../ports/HardwareBack';

export const hardwareBack: HardwareBack = {
  subscribeToPress(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
