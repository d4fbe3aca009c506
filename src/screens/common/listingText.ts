import { getOpenStatus } from '../../domain/hours/openStatus';
import { isJobClosed } from '../../domain/listingIndex/filters';
import type { ListingSummary } from '../../domain/listingIndex/summary';
import type { ListingContent } from '../../domain/listings/listing';
import { joinDetails, type Formatter } from '../../i18n/formatter';

interface Availability {
  label: string;
  /** The label with the closing time, where there is room for it. */
  detailedLabel?: string;
  tone: 'green' | 'neutral' | 'red';
}

/** Describes whether a listing is open, or a job takes applications. Null when unknown. */
export function describeAvailability(
  summary: ListingSummary,
  now: number,
  formatter: Formatter,
): Availability | null {
  const { t, formatTime, formatWeekday, formatDayMonth } = formatter;
  if (isJobClosed(summary, now)) {
    return { label: t('listing.status.jobClosed'), tone: 'red' };
  }
  if (summary.attrs.deadline) {
    return {
      label: t('listing.status.applyBy', {
        date: formatDayMonth(summary.attrs.deadline),
      }),
      tone: 'green',
    };
  }

  const status = getOpenStatus(summary.openIntervals, now);
  const isDoctor = summary.kind === 'doctor';
  if (status.state === 'unknown') {
    return null;
  }
  if (status.state === 'open') {
    return status.closeTime
      ? {
          label: t(
            isDoctor ? 'listing.status.chamberOpen' : 'listing.status.open',
          ),
          detailedLabel: t('listing.status.openUntil', {
            time: formatTime(status.closeTime),
          }),
          tone: 'green',
        }
      : { label: t('listing.status.alwaysOpen'), tone: 'green' };
  }
  if (status.dayOffset === 0) {
    const time = formatTime(status.openTime);
    return {
      label: t(isDoctor ? 'listing.status.sitsAt' : 'listing.status.opensAt', {
        time,
      }),
      tone: 'neutral',
    };
  }
  const day =
    status.dayOffset === 1
      ? t('listing.status.tomorrow')
      : formatWeekday(status.weekday);
  return {
    label: t(isDoctor ? 'listing.status.sitsOn' : 'listing.status.opensOn', {
      day,
    }),
    tone: 'neutral',
  };
}

/** Formats a range with an optional bound at either end. Null when it has neither. */
export function formatPriceRange(
  minBDT: number | null | undefined,
  maxBDT: number | null | undefined,
  { t, formatPrice }: Formatter,
): string | null {
  const min = typeof minBDT === 'number' && formatPrice(minBDT);
  const max = typeof maxBDT === 'number' && formatPrice(maxBDT);
  if (min && max) {
    return min === max ? min : `${min} – ${max}`;
  }
  if (min) {
    return t('category.priceFrom', { price: min });
  }
  return max ? t('category.priceUpTo', { price: max }) : null;
}

/** Formats a listing's price, or a job's pay. Null when it has none. */
export function formatListingPrice(
  { priceBDT, priceUnit, attrs }: ListingSummary,
  formatter: Formatter,
): string | null {
  return priceBDT === null
    ? formatPriceRange(attrs.payMinBDT, attrs.payMaxBDT, formatter)
    : formatter.formatPrice(priceBDT, priceUnit);
}

/** Formats a listing's price and a job's pay. */
export function formatAmounts(
  content: ListingContent,
  formatter: Formatter,
): string {
  return joinDetails(
    content.priceBDT !== null &&
      formatter.formatPrice(content.priceBDT, content.priceUnit),
    content.kind === 'job' &&
      formatPriceRange(
        content.attrs.payMinBDT,
        content.attrs.payMaxBDT,
        formatter,
      ),
  );
}
