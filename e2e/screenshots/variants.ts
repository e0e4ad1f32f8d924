// The schemes, languages, sizes and text scales in which each screen is captured.
import type { BrowserContextOptions, Page } from 'playwright-core';
import type { Language } from '../../src/domain/records';
import { getMaxFontScale, TYPOGRAPHY } from '../../src/theme/typography';

const PHONES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
] as const;

export interface Variant {
  name: string;
  phone: (typeof PHONES)[number];
  scheme: 'light' | 'dark';
  language: Language;
  hasLargeText?: boolean;
}

export const LARGE_TEXT_VARIANT: Variant = {
  name: 'large-text',
  phone: PHONES[1],
  scheme: 'light',
  language: 'es',
  hasLargeText: true,
};

export const VARIANTS: Variant[] = [
  ...PHONES.flatMap(phone =>
    (['light', 'dark'] as const).flatMap(scheme =>
      (['en', 'es'] as const).map(language => ({
        name: `${phone.width}-${scheme}-${language}`,
        phone,
        scheme,
        language,
      })),
    ),
  ),
  LARGE_TEXT_VARIANT,
];

export function getContextOptions({ phone, scheme }: Variant): BrowserContextOptions {
  return {
    viewport: { width: phone.width, height: phone.height },
    deviceScaleFactor: 2,
    colorScheme: scheme,
  };
}

export async function applyVariant(page: Page, { phone, hasLargeText }: Variant): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
  if (hasLargeText) await simulateLargeText(page);
}

/** A browser has no system text size, so each text style is scaled as a phone at 200% would. */
async function simulateLargeText(page: Page): Promise<void> {
  const rules = Object.values(TYPOGRAPHY).map(({ fontSize, lineHeight }) => {
    const scale = getMaxFontScale(fontSize);
    return `[style*="font-size: ${fontSize}px; line-height: ${lineHeight}px"] {
      font-size: ${fontSize * scale}px !important; line-height: ${lineHeight * scale}px !important; }`;
  });
  const inputRule = `#phone input { font-size: ${TYPOGRAPHY.body.fontSize * 2}px !important; }`;
  await page.addStyleTag({ content: [...rules, inputRule].join('\n') });
  await page.evaluate(() => window.preview.setFontScale(2));
}
