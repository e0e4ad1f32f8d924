// The phone's language preferences.

export interface LocaleSource {
  /** ISO 639 codes such as `es`, most preferred first. */
  getLanguageCodes(): string[];
}
