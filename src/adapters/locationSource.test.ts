import Geolocation from '@react-native-community/geolocation';
import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { locationSource, START_FAILURE_MESSAGES } from './locationSource';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const COORDS = { latitude: 40.4, longitude: -3.7, accuracy: 8, speed: 1.4 };

function startWatch(platform: 'android' | 'ios') {
  Platform.OS = platform;
  const onFix = jest.fn();
  const onFailure = jest.fn();
  const stopWatch = locationSource.watchPosition(onFix, onFailure);
  const [emitPosition, onError, options] = (Geolocation.watchPosition as jest.Mock).mock.lastCall;
  const emitError = (code: number, message = '') =>
    onError({ code, message, PERMISSION_DENIED: 1 });
  return { onFix, onFailure, stopWatch, emitPosition, emitError, options };
}

it('watches at high accuracy every second with no distance filter or cached fix', () => {
  expect(startWatch('android').options).toEqual({
    enableHighAccuracy: true,
    distanceFilter: 0,
    interval: 1000,
    maximumAge: 0,
  });
});

it('converts a position to a fix', () => {
  const { onFix, emitPosition } = startWatch('android');
  emitPosition({ coords: COORDS, timestamp: 5000 });
  expect(onFix).toHaveBeenCalledWith({
    lat: 40.4,
    lng: -3.7,
    accuracyM: 8,
    speedMps: 1.4,
    timestampMs: 5000,
  });
});

it('reports a negative speed as unknown', () => {
  const { onFix, emitPosition } = startWatch('ios');
  emitPosition({ coords: { ...COORDS, speed: -1 }, timestamp: 5000 });
  expect(onFix.mock.lastCall[0].speedMps).toBeNull();
});

it.each(START_FAILURE_MESSAGES)('reports the Android start failure "%s"', message => {
  const { onFailure, emitError } = startWatch('android');
  emitError(2, message);
  expect(onFailure).toHaveBeenCalledTimes(1);
});

it.each(START_FAILURE_MESSAGES)('finds "%s" in the installed library', message => {
  const directory =
    'node_modules/@react-native-community/geolocation/android/src/main/java/com/reactnativecommunity/geolocation';
  const source = ['Android', 'PlayServices']
    .map(prefix => readFileSync(`${directory}/${prefix}LocationManager.java`, 'utf8'))
    .join();
  expect(source).toContain(`emitError(PositionError.POSITION_UNAVAILABLE, "${message}")`);
});

it('reports a missing permission on Android', () => {
  const { onFailure, emitError } = startWatch('android');
  emitError(1);
  expect(onFailure).toHaveBeenCalledTimes(1);
});

it('does not report a temporary signal loss', () => {
  const { onFailure, emitError } = startWatch('android');
  emitError(2, 'Location not available (FusedLocationProvider).');
  expect(onFailure).not.toHaveBeenCalled();
});

it('does not report a denial on iOS, where the watch resumes by itself', () => {
  const { onFailure, emitError } = startWatch('ios');
  emitError(1);
  expect(onFailure).not.toHaveBeenCalled();
});

it('clears the native watch on unsubscribe', () => {
  startWatch('ios').stopWatch();
  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});
