import { toAsciiDigits } from '../text/digits';
import type { Booking } from './booking';

export const REFERENCE_CODE_LENGTH = 6;
/** Omits 0, 1, I, L and O, which are easily misread. */
export const REFERENCE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** `K7M 42Q`. */
export function formatReferenceCode(code: string): string {
  const groupLength = REFERENCE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)} ${code.slice(groupLength)}`;
}

function normalizeSearchText(text: string): string {
  return toAsciiDigits(text.normalize('NFC'))
    .replace(/[\s-]/g, '')
    .toUpperCase();
}

/** Returns the bookings whose reference code, requester's name or phone contains `query`. */
export function searchPassengers(
  bookings: Booking[],
  query: string,
): Booking[] {
  const normalizedQuery = normalizeSearchText(query);
  return bookings.filter(({ referenceCode, requesterName, requesterPhone }) =>
    [referenceCode, requesterName, requesterPhone].some(text =>
      normalizeSearchText(text ?? '').includes(normalizedQuery),
    ),
  );
}
