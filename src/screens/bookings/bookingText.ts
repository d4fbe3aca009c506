import type { Booking, BookingParty } from '../../domain/bookings/booking';
import { countNights } from '../../domain/bookings/period';
import { getCurrentStatus } from '../../domain/bookings/status';
import type { Listing } from '../../domain/listings/listing';
import { getDhakaDate, getDhakaTime } from '../../domain/time/dhakaTime';
import { joinDetails, type Formatter } from '../../i18n/formatter';

export type BookingPeriod = Pick<
  Booking,
  'kind' | 'startAt' | 'endAt' | 'seats'
>;

/** The listing's title, or a ticket's origin and destination. */
export function formatBookingTitle(
  { title, trip }: Booking,
  { t, formatName }: Formatter,
): string {
  return trip
    ? t('formats.range', {
        from: formatName(trip.origin),
        to: formatName(trip.destination),
      })
    : title || t('bookings.removedListing');
}

export function formatRequesterName(
  { requesterName }: Pick<Booking, 'requesterName'>,
  { t }: Formatter,
): string {
  return requesterName || t('bookings.removedAccount');
}

/** `Tomorrow, 10:15 am`, `1 Jan to 3 Jan · 2 nights` or `Today, 11:15 pm · 2 seats`. */
export function formatPeriod(
  { kind, startAt, endAt, seats }: BookingPeriod,
  now: number,
  { t, formatDateTime, formatDayMonth, formatTime }: Formatter,
): string {
  const start = formatDateTime(startAt, now);
  if (kind === 'hotel' && endAt !== null) {
    return joinDetails(
      t('formats.range', {
        from: formatDayMonth(getDhakaDate(startAt)),
        to: formatDayMonth(getDhakaDate(endAt)),
      }),
      t('bookings.nights', { count: countNights(startAt, endAt) }),
    );
  }
  if (kind === 'rental' && endAt !== null) {
    const end =
      countNights(startAt, endAt) === 0
        ? formatTime(getDhakaTime(endAt))
        : formatDateTime(endAt, now);
    return t('formats.range', { from: start, to: end });
  }
  return joinDetails(
    start,
    seats !== null && t('bookings.seats', { count: seats }),
  );
}

/** Explains an expiry or a cancellation to `viewer`. Null for any other status. */
export function describeOutcome(
  booking: Booking,
  viewer: BookingParty,
  now: number,
  { t }: Formatter,
): string | null {
  if (getCurrentStatus(booking, now) === 'expired') {
    return t('bookings.outcomes.expired');
  }
  const cause =
    booking.reasonCode ??
    (booking.cancelledBy === viewer
      ? 'cancelledByViewer'
      : booking.cancelledBy);
  return cause && t(`bookings.outcomes.${cause}`);
}

/** Returns the name and phone of the party that `viewer` deals with. */
export function getOtherParty(
  booking: Booking,
  viewer: BookingParty,
  formatter: Formatter,
): { name: string; phone: string | null } {
  if (viewer === 'provider') {
    return {
      name: formatRequesterName(booking, formatter),
      phone: booking.requesterPhone,
    };
  }
  return {
    name:
      booking.providerName ||
      formatter.formatText(booking.title, booking.titleEn) ||
      formatter.t('bookings.removedAccount'),
    phone: booking.providerPhone,
  };
}

/** `Visit fee ৳700`. Empty when the listing has no price. */
export function formatLabelledPrice(
  { kind, priceBDT, priceUnit }: Listing,
  { t, formatPrice }: Formatter,
): string {
  return priceBDT === null
    ? ''
    : `${t(`listing.priceLabels.${kind}`)} ${formatPrice(priceBDT, priceUnit)}`;
}
