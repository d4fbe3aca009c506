import { z } from 'zod';
import { toAsciiDigits } from './digits';

/** Spaces, punctuation, and the direction marks that a copied contact carries. */
const SEPARATORS =
  /[\s().'\u2010-\u2015\u200b-\u200f\u202a-\u202e\u2066-\u2069-]/g;
const COUNTRY_CODE = /^(\+|00)?8800?(?=[1-9]\d{6,})/;

const MOBILE_PATTERN = /^01\d{9}$/;
const LANDLINE_PATTERN = /^0[2-9]\d{6,9}$/;
const SHORT_CODE_PATTERN = /^[1-9]\d{2,4}$/;

/** Converts a typed number to ASCII digits in national form. Does not validate. */
export function normalizePhone(text: string): string {
  return toAsciiDigits(text).replace(SEPARATORS, '').replace(COUNTRY_CODE, '0');
}

export function isMobilePhone(phone: string): boolean {
  return MOBILE_PATTERN.test(phone);
}

function isContactPhone(phone: string): boolean {
  return (
    isMobilePhone(phone) ||
    LANDLINE_PATTERN.test(phone) ||
    SHORT_CODE_PATTERN.test(phone)
  );
}

const normalizedPhoneSchema = z.string().max(40).overwrite(normalizePhone);

/** A user's or listing's number: 11 digits starting with 01. */
export const mobilePhoneSchema = normalizedPhoneSchema.refine(isMobilePhone, {
  params: { messageKey: 'validation.mobilePhone' },
});

/** An emergency or administration number: a mobile, a landline or a short code. */
export const contactPhoneSchema = normalizedPhoneSchema.refine(isContactPhone, {
  params: { messageKey: 'validation.contactPhone' },
});
