import { ENGLISH } from './en';
import { SPANISH } from './es';

/** Returns each text of `resource` by its dotted key. */
function flattenResource(resource, prefix = '') {
  return Object.entries(resource).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenResource(value, `${prefix}${name}.`),
  );
}

function listKeys(resource) {
  return flattenResource(resource)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(resource) {
  return Object.fromEntries(
    flattenResource(resource).map(([key, text]) => [key, text.match(/{{.*?}}/g)?.sort() ?? []]),
  );
}

describe('the translations', () => {
  it('have the same keys in both languages', () => {
    expect(listKeys(SPANISH)).toEqual(listKeys(ENGLISH));
  });

  it('have the same placeholders in both languages', () => {
    expect(getPlaceholdersByKey(SPANISH)).toEqual(getPlaceholdersByKey(ENGLISH));
  });

  it.each([
    ['English', ENGLISH],
    ['Spanish', SPANISH],
  ])('have no empty text in %s', (_, resource) => {
    expect(flattenResource(resource).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});
