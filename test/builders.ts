// Sample values and generated positions for tests.
import { unprojectPoint } from '../src/domain/geometry';
import type { GeoPoint, Place } from '../src/domain/records';

export const TEST_CONTACT = { name: 'Marta', phoneE164: '+34612345678', relation: 'Sister' };

export const ORIGIN: GeoPoint = { lat: 40.4168, lng: -3.7038 };

/** Returns the point `eastM` and `northM` from ORIGIN. */
export function createPoint(eastM: number, northM = 0): GeoPoint {
  return unprojectPoint(ORIGIN, { x: eastM, y: northM });
}

export function createPlace(label: string, eastM: number, northM = 0): Place {
  return { label, ...createPoint(eastM, northM) };
}
