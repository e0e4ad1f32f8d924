import { Linking } from 'react-native';
import type { Dialer } from '../ports/Dialer';

function loadDialer(deviceControl: object | null): Dialer {
  jest.resetModules();
  jest.doMock('react-native', () => ({ Linking }));
  jest.doMock('./NativeDeviceControlAndroid', () => ({ deviceControl }));
  return require('./dialer').dialer;
}

it('places a call synchronously through the Kotlin module', () => {
  const placeCall = jest.fn(() => true);
  const isPlaced = loadDialer({ placeCall }).placeCall('+34612345678', { useSpeakerphone: true });
  expect(isPlaced).toBe(true);
  expect(placeCall).toHaveBeenCalledWith('+34612345678', true);
});

it('cannot place calls without the Kotlin module', () => {
  const dialer = loadDialer(null);
  expect(dialer.canPlaceCalls).toBe(false);
  expect(dialer.placeCall('+34612345678', { useSpeakerphone: true })).toBe(false);
});

it('opens the dialer with a tel: link', async () => {
  await loadDialer(null).openDialer('112');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:112');
});
