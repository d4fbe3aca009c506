import { z } from 'zod';
import { parseNumber } from '../text/digits';

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 500;
export const MAX_LONG_TEXT_LENGTH = 2000;

/** A Firestore document id. The pattern excludes `/` and reserved `__name__` ids. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

/** An instant in epoch milliseconds. Firestore stores it as a Timestamp. */
export const timestampSchema = z.number().int().min(0).max(Date.UTC(9999, 0));

/** Trimmed NFC text. The limits apply to the stored string. */
export function createTextSchema(minLength: number, maxLength: number) {
  return z.string().trim().normalize('NFC').min(minLength).max(maxLength);
}

function parseNumberInput(value: string | number | null): unknown {
  if (typeof value !== 'string') {
    return value;
  }
  return value.trim() === '' ? null : (parseNumber(value) ?? value);
}

/**
 * Extends a number schema to accept typed text such as `১২,৫০,০০০`.
 * Blank text becomes null, so an optional field passes a nullable `schema`.
 */
export function acceptNumberText<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess(parseNumberInput, schema);
}

/** The name fields of a moderator-maintained record. */
export const nameFields = {
  name: createTextSchema(2, MAX_NAME_LENGTH),
  nameEn: createTextSchema(0, MAX_NAME_LENGTH).default(''),
};
