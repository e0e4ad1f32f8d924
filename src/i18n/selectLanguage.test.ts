import { selectLanguage } from './selectLanguage';

describe('selectLanguage', () => {
  it('returns the first supported preference', () => {
    expect(selectLanguage(['fr', 'es', 'en'])).toBe('es');
    expect(selectLanguage(['fr', 'en', 'es'])).toBe('en');
  });

  it.each(['ca', 'gl', 'eu'])('returns Spanish for %s', languageCode => {
    expect(selectLanguage([languageCode, 'en'])).toBe('es');
  });

  it.each([[[]], [['de', 'fr']]])('returns English for %j', languageCodes => {
    expect(selectLanguage(languageCodes)).toBe('en');
  });
});
