// Types every translation key from the English resource.
import type { ENGLISH } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ENGLISH };
  }
}
