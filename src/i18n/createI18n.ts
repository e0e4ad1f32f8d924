// The translation instance that screens and notifications share.
import { createInstance, type i18n as I18n } from 'i18next';
import type { Language } from '../domain/records';
import { ENGLISH } from './en';
import { SPANISH } from './es';

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { en: { translation: ENGLISH }, es: { translation: SPANISH } },
    initAsync: false,
    // Values go into native text, never into HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
