import { normalizePhone } from '../text/phone';
import type { Booking } from './booking';

/** `normalizePhone` also removes the separators and converts the digits of a code or a name. */
function normalizeSearchText(text: string): string {
  return normalizePhone(text.normalize('NFC')).toUpperCase();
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
