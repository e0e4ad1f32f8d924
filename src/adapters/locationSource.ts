// LocationSource on one native watch. It never calls getCurrentPosition, which silently ends a
// watch on iOS.
import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type { RawFix } from '../domain/fix';
import type { LocationSource } from '../ports/LocationSource';

const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 1000,
  maximumAge: 0,
};

/** Only the message tells a watch that Android never registered from a temporary signal loss. */
export const START_FAILURE_MESSAGES = [
  'No location provider available.',
  'Location not available (FusedLocationProvider/settings).',
];

function toRawFix({ coords, timestamp }: GeolocationResponse): RawFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
    timestampMs: timestamp,
  };
}

function isFatalError(error: GeolocationError): boolean {
  // The iOS watch resumes by itself when authorisation returns, and a restart in the background
  // can get the app suspended.
  if (Platform.OS === 'ios') return false;
  return error.code === error.PERMISSION_DENIED || START_FAILURE_MESSAGES.includes(error.message);
}

export const locationSource: LocationSource = {
  watchPosition(onFix, onFailure) {
    Geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      locationProvider: 'playServices',
    });
    const watchId = Geolocation.watchPosition(
      position => onFix(toRawFix(position)),
      error => {
        if (isFatalError(error)) onFailure();
      },
      WATCH_OPTIONS,
    );
    return () => Geolocation.clearWatch(watchId);
  },
};
