// Rules for typed and pasted text, such as the names of contacts and routes.

const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
/** Whitespace, control characters and the blank braille pattern. */
const BLANK_TEXT = /^[\s\p{Cc}\u2800]*$/u;

export type NameError = 'empty' | 'too_long';
export type NameResult = { isValid: true; name: string } | { isValid: false; error: NameError };

/** Removes direction marks, zero-width characters and the like. This splits joined emoji. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

/** Returns the number of code points in trimmed `text`, or 0 if none of them is visible. */
export function countCharacters(text: string): number {
  if (BLANK_TEXT.test(removeInvisibleCharacters(text))) return 0;
  return Array.from(text.trim()).length;
}

/** Accepts 1 to `maxLength` characters. The name is trimmed and otherwise kept as typed. */
export function parseName(text: string, maxLength: number): NameResult {
  const characterCount = countCharacters(text);
  if (characterCount === 0) return { isValid: false, error: 'empty' };
  if (characterCount > maxLength) return { isValid: false, error: 'too_long' };
  return { isValid: true, name: text.trim() };
}
