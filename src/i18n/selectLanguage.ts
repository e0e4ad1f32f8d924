// Chooses the first language from the phone's preferences.
import type { Language } from '../domain/records';

/** Catalan, Galician and Basque get Spanish. */
const LANGUAGES_BY_CODE = new Map<string, Language>([
  ['en', 'en'],
  ['es', 'es'],
  ['ca', 'es'],
  ['gl', 'es'],
  ['eu', 'es'],
]);

export function selectLanguage(languageCodes: string[]): Language {
  return languageCodes.flatMap(code => LANGUAGES_BY_CODE.get(code) ?? [])[0] ?? 'en';
}
