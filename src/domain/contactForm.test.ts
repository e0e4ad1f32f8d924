import { formatPhoneNumber, parseContactForm } from './contactForm';

const parseForm = overrides =>
  parseContactForm({ name: 'Ana', phone: '612345678', relation: '', ...overrides });

describe('parseContactForm', () => {
  it('returns the trimmed fields', () => {
    expect(parseForm({ name: ' Ana & Co 💜 ', relation: ' Hermana ' })).toEqual({
      isValid: true,
      fields: { name: 'Ana & Co 💜', phoneE164: '+34612345678', relation: 'Hermana' },
    });
  });

  it('stores a blank relation as null', () => {
    expect(parseForm({ relation: ' \u200b' }).fields.relation).toBeNull();
  });

  it('reports every invalid field at once', () => {
    expect(parseForm({ name: ' ', phone: '', relation: 'a'.repeat(51) })).toEqual({
      isValid: false,
      errors: { name: 'empty', phone: 'empty', relation: 'too_long' },
    });
  });

  it.each(['name', 'relation'])('refuses a %s of more than 50 characters', field => {
    expect(parseForm({ [field]: 'a'.repeat(51) }).errors).toEqual({ [field]: 'too_long' });
  });

  it.each([
    '612 34 56 78',
    '612.345.678',
    '0034612345678',
    '00 34 612 345 678',
    '34612345678',
    '(+34) 612-345-678',
    '+ 34 612345678',
    'tel:+34612345678',
    'tel://612345678',
    'tel:%2B34%20612%20345%20678',
    'Tel.: 612 345 678',
    'Mamá 612345678 (móvil)',
    '"612345678",',
    '＋３４ ６１２ ３４５ ６７８',
    '٦١٢٣٤٥٦٧٨',
  ])('reads %s as +34612345678', phone => {
    expect(parseForm({ phone }).fields.phoneE164).toBe('+34612345678');
  });

  it.each([
    ['surrounding direction marks', '\u202a+34 612 34 56 78\u202c'],
    ['inner direction marks', '\u2066+34\u2069 \u200e612\u200f345678'],
    ['zero-width characters', '\ufeff612\u200b345\u2060678'],
    ['non-breaking and thin spaces', '+34\u00a0612\u202f345\u2009678'],
    ['non-breaking hyphens and dashes', '612\u2011345\u2013678'],
    ['a line ending', '612345678\r\n'],
    ['tabs', '+34\t612\t345\t678'],
  ])('reads a paste with %s', (_, phone) => {
    expect(parseForm({ phone }).fields?.phoneE164).toBe('+34612345678');
  });

  it.each([
    ['91 234 56 78', '+34912345678'],
    ['+44 7400 123456', '+447400123456'],
    ['+44 (0)7400 123456', '+447400123456'],
    ['0033 6 12 34 56 78', '+33612345678'],
    ['+376 312 345', '+376312345'],
  ])('reads %s as %s', (phone, expected) => {
    expect(parseForm({ phone }).fields.phoneE164).toBe(expected);
  });

  it.each([
    ['\u200e ', 'empty'],
    ['112', 'emergency_number'],
    ['+34 112', 'emergency_number'],
    ['0034112', 'emergency_number'],
    ['tel:1-1-2', 'emergency_number'],
    ['１１２', 'emergency_number'],
    ['016', 'short_code'],
    ['091', 'short_code'],
    ['116111', 'short_code'],
    ['806123456', 'premium_rate'],
    ['+44 909 879 0000', 'premium_rate'],
    ['6', 'too_short'],
    ['612', 'too_short'],
    ['61234567', 'too_short'],
    ['6123456789', 'too_long'],
    ['612345678612345678612', 'too_long'],
    ['123456789', 'invalid'],
    ['+999 612345678', 'invalid'],
    ['Ana', 'invalid'],
    ['912345678 ext. 12', 'invalid'],
  ])('refuses %s as %s', (phone, expected) => {
    expect(parseForm({ phone }).errors).toEqual({ phone: expected });
  });

  it.each([' ', ' / ', ', ', ',', ';', '\n', '\t', ' o ', ' x ', '/x', ' #', ' +34'])(
    'refuses two numbers separated by %j',
    separator => {
      expect(parseForm({ phone: `612345678${separator}698765432` }).isValid).toBe(false);
    },
  );
});

describe('formatPhoneNumber', () => {
  it('uses the national format for Spain', () => {
    expect(formatPhoneNumber('+34612345678')).toBe('612 34 56 78');
  });

  it('uses the international format for other countries', () => {
    expect(formatPhoneNumber('+447400123456')).toBe('+44 7400 123456');
  });

  it('returns a number with an unknown calling code unchanged', () => {
    expect(formatPhoneNumber('+999123456')).toBe('+999123456');
  });
});
