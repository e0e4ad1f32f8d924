import { Config } from 'react-native-config';
import { createDevicePorts } from './createDevicePorts';
import { PUBLIC_NOMINATIM_URL } from './nominatimGeocoder';

function mockLazyLibrary(): never {
  throw new Error('Library loaded before its surface was rendered');
}

jest.mock('react-native-config', () => ({ Config: {} }));
jest.mock('react-native-maps', () => mockLazyLibrary());
jest.mock('react-native-video', () => mockLazyLibrary());
jest.mock('react-native-vision-camera', () => mockLazyLibrary());
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));
jest.mock('@react-native-community/geolocation', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('react-native-background-actions', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-sound', () => ({}));

beforeEach(() => {
  delete Config.GOOGLE_MAPS_API_KEY;
  delete Config.GEOCODER_URL;
});

it.each([undefined, ''])('has no map when the Maps key is %p', key => {
  Config.GOOGLE_MAPS_API_KEY = key;
  expect(createDevicePorts().surfaces.MapSurface).toBeNull();
});

it('has a map when there is a Maps key', () => {
  Config.GOOGLE_MAPS_API_KEY = 'key';
  expect(createDevicePorts().surfaces.MapSurface).not.toBeNull();
});

it('defaults to the public search server', () => {
  expect(createDevicePorts().defaultGeocoderUrl).toBe(PUBLIC_NOMINATIM_URL);
});

it('takes the search server from GEOCODER_URL', () => {
  Config.GEOCODER_URL = 'https://search.example.org';
  expect(createDevicePorts().defaultGeocoderUrl).toBe('https://search.example.org');
});
