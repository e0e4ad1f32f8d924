import { getFramingCamera, STREET_ZOOM } from './mapCamera';

const MADRID = { lat: 40.4168, lng: -3.7038 };

it('returns no camera for no points', () => {
  expect(getFramingCamera([], 390, 400)).toBeNull();
});

it('centres one point at street level', () => {
  expect(getFramingCamera([MADRID], 390, 400)).toEqual({
    lat: expect.closeTo(MADRID.lat, 8),
    lng: expect.closeTo(MADRID.lng, 8),
    zoom: STREET_ZOOM,
  });
});

it('fits the width of one zoom 14 tile into 256 points between the margins', () => {
  const east = { ...MADRID, lng: MADRID.lng + 360 / 2 ** 14 };
  expect(getFramingCamera([MADRID, east], 256 + 96, 400)?.zoom).toBeCloseTo(14);
});

it('stretches latitude as the Mercator projection does', () => {
  const points = [
    { lat: 60, lng: 0 },
    { lat: 60 + 360 / 2 ** 14, lng: 0 },
  ];
  expect(getFramingCamera(points, 390, 256 + 96)?.zoom).toBeCloseTo(13);
});

it('returns a finite zoom when the insets cover the whole map', () => {
  expect(getFramingCamera([MADRID, { lat: 40.42, lng: -3.71 }], 320, -40)?.zoom).toBeGreaterThan(
    10,
  );
});

it('frames points across the antimeridian the short way', () => {
  const points = [
    { lat: -16.8, lng: 179.99 },
    { lat: -16.8, lng: -179.99 },
  ];
  expect(getFramingCamera(points, 390, 400)?.zoom).toBeGreaterThan(13);
});
