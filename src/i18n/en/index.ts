// The English resource, which defines the set of translation keys.
import { COMMON_TEXT } from './common';
import { MEDIA_TEXT } from './media';
import { ONBOARDING_TEXT } from './onboarding';
import { SAFETY_TEXT } from './safety';
import { SETTINGS_TEXT } from './settings';
import { WALK_TEXT } from './walk';

export const ENGLISH = {
  ...COMMON_TEXT,
  ...MEDIA_TEXT,
  ...ONBOARDING_TEXT,
  ...SAFETY_TEXT,
  ...SETTINGS_TEXT,
  ...WALK_TEXT,
};
