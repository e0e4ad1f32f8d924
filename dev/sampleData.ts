// The preview's fixed places, contact, routes, captures and incidents.
import { getStreetCorner } from '../src/components/map/StreetPattern';
import { createFavoriteRoute } from '../src/domain/favoriteRoute';
import { unprojectPoint } from '../src/domain/geometry';
import type { GeoPoint, Incident, MediaRecord, Place } from '../src/domain/records';
import { EMPTY_PATH, extendPath } from '../src/domain/walkedPath';
import { toIsoTime } from '../src/helpers/isoTime';
import type { Services } from '../src/services/createServices';
import { INCIDENTS, MEDIA } from '../src/storage/collections';
import { RouteRepository } from '../src/storage/RouteRepository';
import { ORIGIN, TEST_CONTACT } from '../test/builders';
import type { FakePorts } from '../test/fakes/createFakePorts';
import nightStreetUri from './nightStreet.svg?no-inline';

const DAY_MS = 86_400_000;

export const SAMPLE_PHOTO_URI = nightStreetUri;

/** Returns a street corner of the stand-in map, which draws one meter for each pattern unit. */
export function getStreetPoint(column: number, row: number): GeoPoint {
  const { x, y } = getStreetCorner(column, row);
  return unprojectPoint(ORIGIN, { x, y: -y });
}

export function createStreetPath(...corners: [column: number, row: number][]): GeoPoint[] {
  return corners.map(corner => getStreetPoint(...corner));
}

function createSamplePlace(label: string, column: number, row: number): Place {
  return { label, ...getStreetPoint(column, row) };
}

const HOME = createSamplePlace('Calle de Embajadores 35, Lavapiés, Madrid', -6, 9);
const RECENT = createSamplePlace('Calle de Olid 14, Trafalgar, Madrid', 4, -7);

export const SAMPLE_PLACES = [
  createSamplePlace('Plaza de Olavide, Chamberí, Madrid', 0, -6),
  createSamplePlace('Fuente de Olavide, Trafalgar, Madrid', 1, -8),
  createSamplePlace('Plaza Mayor, Centro, Madrid', -5, 0),
  createSamplePlace('Plaza de España, Argüelles, Madrid', -12, -10),
  createSamplePlace('Puerta del Sol, Centro, Madrid', 0, 0),
  createSamplePlace('Estación de Atocha, Arganzuela, Madrid', 14, 15),
  HOME,
  RECENT,
];

const ROUTE_PATHS = {
  'Park loop': createStreetPath(
    [0, 0],
    [3, 0],
    [3, 1],
    [4, 1],
    [4, 4],
    [1, 4],
    [1, 3],
    [0, 3],
    [0, 0],
  ),
  'Work to home': createStreetPath([0, 0], [0, 3], [-3, 3], [-3, 6], [-6, 6], [-6, 9]),
  'From the Metro': createStreetPath([0, 0], [0, -3], [2, -3], [2, -7], [4, -7]),
};

/** Replaces whatever is stored. */
export async function storeSampleData(ports: FakePorts, { records, profile }: Services) {
  const getTime = (daysAgo: number) => toIsoTime(ports.clock.getWallTimeMs() - daysAgo * DAY_MS);
  await records.clear();
  await profile.saveContact(TEST_CONTACT);
  profile.updateSettings({ onboarded: true, homePlace: HOME, recentPlaces: [RECENT] });

  for (const [index, [name, points]] of Object.entries(ROUTE_PATHS).entries()) {
    const path = points.map(point => ({ ...point, accuracyM: 5 })).reduce(extendPath, EMPTY_PATH);
    const fields = {
      id: `route-${index}`,
      name,
      destination: null,
      createdAt: getTime(2 + index * 4),
    };
    await new RouteRepository(records).add(createFavoriteRoute(path, fields));
  }

  const noPosition = { lat: null, lng: null };
  const captures: MediaRecord[] = [
    { id: 'a', kind: 'photo', fileName: 'a.jpg', durationS: null, takenAt: getTime(1), ...ORIGIN },
    { id: 'b', kind: 'video', fileName: 'b.mp4', durationS: 18, takenAt: getTime(1.01), ...ORIGIN },
    {
      id: 'c',
      kind: 'photo',
      fileName: 'c.jpg',
      durationS: null,
      takenAt: getTime(6.1),
      ...noPosition,
    },
  ];
  for (const capture of captures) {
    ports.fileStore.writeFile(capture.fileName);
    await records.write({ [MEDIA.getKey(capture)]: capture });
  }

  const call = { type: 'contact_call', walkId: null, failureReason: null, ...ORIGIN } as const;
  const incidents: Incident[] = [
    { ...call, id: 'a', at: getTime(3), result: 'call_placed' },
    { ...call, id: 'b', at: getTime(9.05), result: 'dialer_opened', type: 'panic_112' },
    {
      ...call,
      id: 'c',
      at: getTime(20.1),
      result: 'failed',
      failureReason: 'airplane_mode',
      ...noPosition,
    },
  ];
  for (const incident of incidents) await records.write({ [INCIDENTS.getKey(incident)]: incident });
}
