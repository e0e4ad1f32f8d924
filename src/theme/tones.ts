// The pairs of text and background colours that chips, banners, icon badges and buttons use.
import type { ColorName } from './palettes';

export const TONES = {
  neutral: { text: 'textSecondary', background: 'surfaceSecondary' },
  accent: { text: 'accentText', background: 'accentTint' },
  success: { text: 'successText', background: 'successTint' },
  warning: { text: 'warningText', background: 'warningTint' },
  danger: { text: 'dangerText', background: 'dangerTint' },
} satisfies Record<string, { text: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export const BUTTON_VARIANTS = {
  primary: { text: 'textOnFill', background: 'accentFill' },
  secondary: { text: 'text', background: 'surfaceSecondary' },
  tinted: { text: 'accentText', background: 'accentTint' },
  emergency: { text: 'textOnFill', background: 'dangerFill' },
  destructive: { text: 'dangerText', background: 'dangerTint' },
  text: { text: 'accentText', background: null },
} satisfies Record<string, { text: ColorName; background: ColorName | null }>;
