import notifee from 'react-native-notify-kit';
import * as library from 'react-native-permissions';
import { androidPermissionClient as client } from './androidPermissionClient';
import { deviceControl } from './NativeDeviceControlAndroid';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('./NativeDeviceControlAndroid', () => ({ deviceControl: { openSettings: jest.fn() } }));

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = library.PERMISSIONS.ANDROID;

function grantApproximateLocation() {
  (library.requestMultiple as jest.Mock).mockResolvedValueOnce({
    [ACCESS_COARSE_LOCATION]: 'granted',
    [ACCESS_FINE_LOCATION]: 'denied',
  });
}

it('requests precise and approximate location together', async () => {
  await client.request('location');
  expect(library.requestMultiple).toHaveBeenLastCalledWith([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
});

it('counts approximate location as location', async () => {
  grantApproximateLocation();
  expect(await client.request('location')).toBe('granted');
});

it('does not count approximate location as precise', async () => {
  grantApproximateLocation();
  expect(await client.request('preciseLocation')).toBe('denied');
});

it('reports a permission that this Android version lacks as not applicable', async () => {
  jest.mocked(library.check).mockResolvedValueOnce('unavailable');
  expect(await client.check('backgroundLocation')).toBe('not_applicable');
});

it.each([
  [true, 'blocked'],
  [false, 'granted'],
])(
  'with isChannelBlocked=%s for the alarm channel reports notifications as %s',
  async (isBlocked, status) => {
    jest.spyOn(notifee, 'isChannelBlocked').mockResolvedValueOnce(isBlocked);
    expect(await client.check('notifications')).toBe(status);
  },
);

it('reports missing full-screen alerts as blocked', async () => {
  jest.mocked(library.canUseFullScreenIntent).mockResolvedValueOnce(false);
  expect(await client.check('fullScreenAlerts')).toBe('blocked');
});

it('opens a system switch page through the Kotlin module', async () => {
  await client.openSettings('batteryOptimization');
  expect(deviceControl?.openSettings).toHaveBeenCalledWith('batteryOptimization');
});
