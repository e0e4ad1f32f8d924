import { createPlace } from '../../test/builders';
import { addRecentPlace, isSamePlace, splitPlaceLabel } from './place';

it.each([
  ['Calle Mayor 1, Centro, Madrid', { title: 'Calle Mayor 1', locality: 'Centro, Madrid' }],
  ['Madrid', { title: 'Madrid', locality: '' }],
])('splits the label %j at its first comma', (label, expectedParts) => {
  expect(splitPlaceLabel(label)).toEqual(expectedParts);
});

it('tells two distant places with one label apart', () => {
  expect(isSamePlace(createPlace('Bar', 0), createPlace('Bar', 20))).toBe(true);
  expect(isSamePlace(createPlace('Bar', 0), createPlace('Bar', 500))).toBe(false);
});

it('moves a repeated destination to the front, with its new pin', () => {
  const [library, movedHome] = [createPlace('Library', 0), createPlace('Home', 160)];

  const places = addRecentPlace([library, createPlace('Home', 100)], movedHome);

  expect(places).toEqual([movedHome, library]);
});

it('keeps the 8 most recent places', () => {
  const places = Array.from({ length: 10 }, (_, index) => createPlace(`Place ${index}`, index));

  expect(places.reduce(addRecentPlace, [])).toEqual(places.reverse().slice(0, 8));
});
