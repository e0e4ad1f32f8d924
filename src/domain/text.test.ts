import { countCharacters, parseName } from './text';

describe('countCharacters', () => {
  it('ignores surrounding whitespace', () => {
    expect(countCharacters(' \u00a0Ana María\n')).toBe(9);
  });

  it('counts an emoji outside the basic plane once', () => {
    expect(countCharacters('🌙🏠')).toBe(2);
  });
});

describe('parseName', () => {
  it('trims the name', () => {
    expect(parseName('  Mamá ', 50)).toEqual({ isValid: true, name: 'Mamá' });
  });

  it.each(['Begoña & Íñigo', '<b>Ana</b>', '{{name}}', '👩‍👩‍👧', '❤️', '李', 'Ana  María'])(
    'keeps %s as typed',
    name => {
      expect(parseName(name, 50)).toEqual({ isValid: true, name });
    },
  );

  it.each([
    ['no text', ''],
    ['whitespace', ' \t\n\u00a0\u3000'],
    ['zero-width characters', '\u200b \u200d\u2060\ufeff'],
    ['direction marks', '\u200e\u202a\u202c\u2066\u2069'],
    ['blank filler characters', '\u3164\u2800'],
    ['control characters', '\u0000\u007f'],
    ['a variation selector', '\ufe0f'],
  ])('treats %s as empty', (_, text) => {
    expect(parseName(text, 50)).toEqual({ isValid: false, error: 'empty' });
  });

  it('accepts exactly maxLength code points', () => {
    expect(parseName('🌙'.repeat(40), 40).isValid).toBe(true);
  });

  it('refuses one code point more than maxLength', () => {
    expect(parseName('a'.repeat(41), 40)).toEqual({ isValid: false, error: 'too_long' });
  });
});
