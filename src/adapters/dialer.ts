// Dialer on Android's telecom service and on tel: links.
import { Linking } from 'react-native';
import type { Dialer } from '../ports/Dialer';
import { deviceControl } from './NativeDeviceControlAndroid';

export const dialer: Dialer = {
  canPlaceCalls: Boolean(deviceControl),
  placeCall: (phoneE164, { useSpeakerphone }) =>
    deviceControl?.placeCall(phoneE164, useSpeakerphone) ?? false,
  // canOpenURL is not consulted: it can be false on phones where openURL works.
  async openDialer(phoneNumber) {
    await Linking.openURL(`tel:${phoneNumber}`);
  },
  isCallActive: () => deviceControl?.isCallActive() ?? false,
};
