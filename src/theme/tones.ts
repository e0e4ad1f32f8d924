// The pairs of text and background colours that chips, banners and icon badges use.
import type { ColorName } from './palettes';

export const TONES = {
  neutral: { text: 'textSecondary', background: 'surfaceSecondary' },
  accent: { text: 'accentText', background: 'accentTint' },
  success: { text: 'successText', background: 'successTint' },
  warning: { text: 'warningText', background: 'warningTint' },
  danger: { text: 'dangerText', background: 'dangerTint' },
} satisfies Record<string, { text: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
