// The Spanish resource: Spain's Spanish, in the tú form.
import type { ENGLISH } from '../en';
import { COMMON_TEXT } from './common';
import { MEDIA_TEXT } from './media';
import { ONBOARDING_TEXT } from './onboarding';
import { SAFETY_TEXT } from './safety';
import { SETTINGS_TEXT } from './settings';
import { WALK_TEXT } from './walk';

export const SPANISH: typeof ENGLISH = {
  ...COMMON_TEXT,
  ...MEDIA_TEXT,
  ...ONBOARDING_TEXT,
  ...SAFETY_TEXT,
  ...SETTINGS_TEXT,
  ...WALK_TEXT,
};
