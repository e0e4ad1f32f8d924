// The text styles, in the system font.
import type { TextStyle } from 'react-native';

const TABULAR_DIGITS: TextStyle = { fontVariant: ['tabular-nums'] };

export const TYPOGRAPHY = {
  numeral: { fontSize: 64, lineHeight: 72, fontWeight: '700', ...TABULAR_DIGITS },
  readout: { fontSize: 44, lineHeight: 52, fontWeight: '700', ...TABULAR_DIGITS },
  pageTitle: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.6 },
  sheetTitle: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.4 },
  header: { fontSize: 20, lineHeight: 26, fontWeight: '600', letterSpacing: -0.2 },
  metric: { fontSize: 20, lineHeight: 26, fontWeight: '700', ...TABULAR_DIGITS },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 17, fontWeight: '400' },
  section: {
    fontSize: 13,
    lineHeight: 17,
    fontWeight: '600',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Body text scales to 200%. Text that is already large scales less, as system text does. */
export function getMaxFontScale(fontSize: number): number {
  if (fontSize >= 40) return 1;
  if (fontSize >= 26) return 1.25;
  return fontSize >= 20 ? 1.5 : 2;
}
