import { parseNominatimPlaces } from './nominatimPlaces';

const buildEntry = overrides => ({
  lat: '40.4075',
  lon: '-3.7041',
  display_name: 'Madrid, España',
  ...overrides,
});
const getLabel = overrides => parseNominatimPlaces([buildEntry(overrides)])[0].label;

const LAVAPIES = {
  neighbourhood: 'Lavapiés',
  city_district: 'Centro',
  city: 'Madrid',
  state: 'Comunidad de Madrid',
  postcode: '28012',
  country: 'España',
};

describe('labels', () => {
  it('puts the house number after the street', () => {
    const label = getLabel({
      name: '',
      display_name: '35, Calle de Embajadores, Lavapiés, Centro, Madrid, 28012, España',
      address: { house_number: '35', road: 'Calle de Embajadores', ...LAVAPIES },
    });

    expect(label).toBe('Calle de Embajadores 35, Lavapiés, Madrid');
  });

  it('names a square once', () => {
    const label = getLabel({
      name: 'Plaza de Olavide',
      address: { road: 'Plaza de Olavide', city_district: 'Chamberí', city: 'Madrid' },
    });

    expect(label).toBe('Plaza de Olavide, Chamberí, Madrid');
  });

  it('gives the street of a named place', () => {
    const label = getLabel({
      name: '100 Montaditos',
      address: { house_number: '8', road: 'Calle de Argumosa', ...LAVAPIES },
    });

    expect(label).toBe('100 Montaditos, Calle de Argumosa 8, Lavapiés, Madrid');
  });

  it('gives the province of a town', () => {
    const label = getLabel({
      name: 'Arroyomolinos',
      address: { village: 'Arroyomolinos', province: 'Cáceres', state: 'Extremadura' },
    });

    expect(label).toBe('Arroyomolinos, Cáceres');
  });

  it('keeps a title with a comma in the first part', () => {
    expect(getLabel({ name: 'Pan, Vino y Sal', address: LAVAPIES })).toBe(
      'Pan Vino y Sal, Lavapiés, Madrid',
    );
  });

  it('does not use a name that is only the house number', () => {
    const label = getLabel({ name: '35', display_name: '35, Calle Mayor, Sol, Madrid' });

    expect(label).toBe('Calle Mayor 35, Sol, Madrid');
  });

  it('recognizes a house number of any form from the address', () => {
    const label = getLabel({
      display_name: '12000, Main Street, Houston, Texas',
      address: { house_number: '12000', road: 'Main Street', city: 'Houston', state: 'Texas' },
    });

    expect(label).toBe('Main Street 12000, Houston, Texas');
  });

  it.each([
    ['17, Calle Mayor, Sol, Madrid, 28013, España', 'Calle Mayor 17, Sol, Madrid'],
    ['17 bis, Calle Mayor, 28013, Madrid', 'Calle Mayor 17 bis, Madrid'],
    ['17,19, Calle Mayor, Madrid', 'Calle Mayor 17 19, Madrid'],
    ['Café Central, 10, Plaza del Ángel, Madrid', 'Café Central, Plaza del Ángel 10, Madrid'],
    ['28012, Madrid, España', '28012, Madrid, España'],
    ['España', 'España'],
  ])('shortens the display name %j when there is no address', (displayName, expected) => {
    expect(getLabel({ display_name: displayName })).toBe(expected);
  });

  it('ignores a malformed name and address', () => {
    expect(getLabel({ name: 7, address: 'Madrid' })).toBe('Madrid, España');
  });
});

describe('entries', () => {
  it('accepts numeric coordinates', () => {
    expect(parseNominatimPlaces([buildEntry({ lat: 40.5, lon: -3.5 })])).toEqual([
      { label: 'Madrid, España', lat: 40.5, lng: -3.5 },
    ]);
  });

  it.each([
    { lat: '' },
    { lat: 'NaN' },
    { lat: '91' },
    { lon: '-180.1' },
    { lon: null },
    { display_name: undefined },
    { display_name: ' , ' },
  ])('skips an entry with %p', overrides => {
    expect(parseNominatimPlaces([buildEntry(overrides)])).toEqual([]);
  });

  it('keeps only the first of nearby entries with one label', () => {
    const places = parseNominatimPlaces([buildEntry(), buildEntry({ lat: '40.409' })]);

    expect(places.map(place => place.lat)).toEqual([40.4075]);
  });

  it('keeps distant entries with one label', () => {
    expect(parseNominatimPlaces([buildEntry(), buildEntry({ lat: '40.45' })])).toHaveLength(2);
  });

  it('throws when the body is not an array', () => {
    expect(() => parseNominatimPlaces({ error: 'Bad request' })).toThrow('not a JSON array');
  });
});
