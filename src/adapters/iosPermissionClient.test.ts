import * as library from 'react-native-permissions';
import { iosPermissionClient as client } from './iosPermissionClient';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

beforeEach(() => jest.clearAllMocks());

it.each(['phone', 'fullScreenAlerts'] as const)('reports %s as not applicable', async name => {
  expect(await client.check(name)).toBe('not_applicable');
});

it('reports a restricted permission as blocked', async () => {
  jest.mocked(library.check).mockResolvedValueOnce('unavailable');
  expect(await client.check('location')).toBe('blocked');
});

it('does not query the accuracy without the location permission', async () => {
  jest.mocked(library.check).mockResolvedValueOnce('blocked');
  expect(await client.check('preciseLocation')).toBe('blocked');
  expect(library.checkLocationAccuracy).not.toHaveBeenCalled();
});

it('reports reduced accuracy as requestable', async () => {
  jest.mocked(library.checkLocationAccuracy).mockResolvedValueOnce('reduced');
  expect(await client.check('preciseLocation')).toBe('denied');
});

it('reports a refused accuracy request as blocked', async () => {
  jest.mocked(library.requestLocationAccuracy).mockResolvedValueOnce('reduced');
  expect(await client.request('preciseLocation')).toBe('blocked');
});

it('opens the app settings for a page that iOS does not expose', async () => {
  await client.openSettings('locationServices');
  expect(library.openSettings).toHaveBeenCalledWith('application');
});
