// LocaleSource on react-native-localize.
import { getLocales } from 'react-native-localize';
import type { LocaleSource } from '../ports/LocaleSource';

export const localeSource: LocaleSource = {
  getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
};
