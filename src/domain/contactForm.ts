// Validates the emergency contact form and formats its phone number for display.
import {
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
  type PhoneNumber,
} from 'libphonenumber-js/max';
import { EMERGENCY_NUMBER } from './emergencyNumber';
import { countCharacters, parseName, removeInvisibleCharacters, type NameError } from './text';
import { MAX_CONTACT_NAME_LENGTH } from './thresholds';

const DEFAULT_COUNTRY = 'ES';
const DEFAULT_CALLING_CODE = '34';
/** Spain's service numbers, such as 016, 091 and 116111. No subscriber number starts with 0 or 1. */
const SHORT_CODE = /^[01]\d{2,5}$/;

export interface ContactForm {
  name: string;
  phone: string;
  relation: string;
}

export interface ContactFields {
  name: string;
  phoneE164: string;
  relation: string | null;
}

export type PhoneError =
  | 'empty'
  | 'emergency_number'
  | 'short_code'
  | 'premium_rate'
  | 'too_short'
  | 'too_long'
  | 'invalid';

export interface ContactFormErrors {
  name?: NameError;
  phone?: PhoneError;
  relation?: 'too_long';
}

export type ContactFormResult =
  { isValid: true; fields: ContactFields } | { isValid: false; errors: ContactFormErrors };

type PhoneResult = { isValid: true; phoneE164: string } | { isValid: false; error: PhoneError };

/** Returns the fields to store, or an error for every field that has one. */
export function parseContactForm(form: ContactForm): ContactFormResult {
  const name = parseName(form.name, MAX_CONTACT_NAME_LENGTH);
  const phone = parsePhone(form.phone);
  const relation = parseName(form.relation, MAX_CONTACT_NAME_LENGTH);

  const errors: ContactFormErrors = {};
  if (!name.isValid) errors.name = name.error;
  if (!phone.isValid) errors.phone = phone.error;
  if (!relation.isValid && relation.error === 'too_long') errors.relation = relation.error;
  if (!name.isValid || !phone.isValid || errors.relation) return { isValid: false, errors };

  return {
    isValid: true,
    fields: {
      name: name.name,
      phoneE164: phone.phoneE164,
      relation: relation.isValid ? relation.name : null,
    },
  };
}

/** Returns the national format for a Spanish number, and the international format otherwise. */
export function formatPhoneNumber(phoneE164: string): string {
  const phoneNumber = parsePhoneNumberFromString(phoneE164);
  if (!phoneNumber) return phoneE164;
  return isSpanishNumber(phoneNumber)
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}

function parsePhone(text: string): PhoneResult {
  if (countCharacters(text) === 0) return { isValid: false, error: 'empty' };

  const normalizedText = normalizePastedText(text);
  const phoneNumber = parsePhoneNumberFromString(normalizedText, DEFAULT_COUNTRY);
  if (!phoneNumber) return { isValid: false, error: findLengthError(normalizedText) ?? 'invalid' };
  // The library reads a second number after a comma as an extension, and E.164 would drop it.
  if (phoneNumber.ext) return { isValid: false, error: 'invalid' };

  const error = findPhoneError(phoneNumber);
  return error ? { isValid: false, error } : { isValid: true, phoneE164: phoneNumber.number };
}

/** Replaces what the library rejects inside a number: marks, unusual spaces and URL escapes. */
function normalizePastedText(text: string): string {
  return removeInvisibleCharacters(text)
    .normalize('NFKC')
    .replace(/%2B/gi, '+')
    .replace(/%20|\t/g, ' ');
}

function findPhoneError(phoneNumber: PhoneNumber): PhoneError | null {
  if (phoneNumber.nationalNumber === EMERGENCY_NUMBER) return 'emergency_number';
  if (phoneNumber.isValid()) {
    return phoneNumber.getType() === 'PREMIUM_RATE' ? 'premium_rate' : null;
  }
  if (isSpanishNumber(phoneNumber) && SHORT_CODE.test(phoneNumber.nationalNumber)) {
    return 'short_code';
  }
  return findLengthError(phoneNumber.number) ?? 'invalid';
}

function findLengthError(text: string): PhoneError | null {
  const lengthError = validatePhoneNumberLength(text, DEFAULT_COUNTRY);
  if (lengthError === 'TOO_SHORT') return 'too_short';
  if (lengthError === 'TOO_LONG') return 'too_long';
  return null;
}

function isSpanishNumber(phoneNumber: PhoneNumber): boolean {
  return phoneNumber.countryCallingCode === DEFAULT_CALLING_CODE;
}
