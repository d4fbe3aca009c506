import { useEffect } from 'react';
import type { z } from 'zod';
import { DateField, TimeField } from '../../../components/form/DateTimeFields';
import { TextField } from '../../../components/form/TextField';
import { requestBookingContract } from '../../../domain/bookings/contracts';
import { createPeriodFormSchema } from '../../../domain/bookings/forms';
import {
  findEndError,
  getBookableDateRange,
  getOccupiedDates,
  isRangeKind,
} from '../../../domain/bookings/period';
import type { ListingKind } from '../../../domain/categories/category';
import type { Listing } from '../../../domain/listings/listing';
import { addDays, toTimestamp } from '../../../domain/time/dhakaTime';
import { useNow } from '../../../hooks/useNow';
import { useRequestId } from '../../../hooks/useRequestId';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useFormatter } from '../../../i18n/useFormatter';
import { usePlatformAdapters } from '../../../platform/PlatformContext';
import { formatLabelledPrice, type BookingPeriod } from '../bookingText';
import { ListingCard } from '../ListingCard';
import { useClosedDates } from '../useClosedDates';
import { ClosureNotice } from './ClosureNotice';
import { RequestScreen } from './RequestScreen';
import { useRequestSubmission } from './useRequestSubmission';

/** For a hotel that has not given its check-in or check-out time. */
const DEFAULT_HOTEL_TIME = '12:00';

type FormValues = z.input<ReturnType<typeof createPeriodFormSchema>>;

function getDefaultValues(listing: Listing): FormValues {
  const times =
    listing.kind === 'hotel'
      ? {
          startTime: listing.attrs.checkInTime ?? DEFAULT_HOTEL_TIME,
          endTime: listing.attrs.checkOutTime ?? DEFAULT_HOTEL_TIME,
        }
      : { startTime: '', endTime: '' };
  return { ...times, startDate: '', endDate: '', note: '' };
}

/** Returns null while the values are incomplete or the end is invalid. */
function toPeriod(kind: ListingKind, values: FormValues): BookingPeriod | null {
  const { startDate, startTime, endDate, endTime } = values;
  if (!startDate || !startTime) {
    return null;
  }
  const startAt = toTimestamp(startDate, startTime);
  if (!isRangeKind(kind)) {
    return { kind, startAt, endAt: null, seats: null };
  }
  const endAt = endDate && endTime ? toTimestamp(endDate, endTime) : null;
  return endAt === null || findEndError(kind, startAt, endAt)
    ? null
    : { kind, startAt, endAt, seats: null };
}

/** A date and time, with an end for a hotel or rental. */
export function PeriodRequestForm({ listing }: { listing: Listing }) {
  const formatter = useFormatter();
  const { t, formatTime } = formatter;
  const { clock } = usePlatformAdapters();
  const requestId = useRequestId();
  const { id: listingId, kind } = listing;
  const { control, formState, handleSubmit, trigger, watch } = useSchemaForm(
    createPeriodFormSchema(kind, () => clock.now()),
    getDefaultValues(listing),
  );
  const { isDirty, isSubmitted } = formState;
  const submission = useRequestSubmission(requestBookingContract, isDirty);

  const values = watch();
  const { startDate, startTime, endDate, endTime } = values;
  // The rules span several fields, and the form revalidates only the one that changed.
  useEffect(() => {
    if (isSubmitted) {
      void trigger();
    }
  }, [startDate, startTime, endDate, endTime, isSubmitted, trigger]);

  const period = toPeriod(kind, values);
  const occupiedDates =
    isRangeKind(kind) && period?.endAt
      ? getOccupiedDates(kind, period.startAt, period.endAt)
      : [startDate];
  const closure = useClosedDates({ listingId }).data?.find(({ date }) =>
    occupiedDates.includes(date),
  );
  const dateRange = getBookableDateRange(useNow());
  const labels = t(`bookings.request.${isRangeKind(kind) ? kind : 'single'}`, {
    returnObjects: true,
  });

  return (
    <RequestScreen
      title={t('listing.requestBooking')}
      period={period}
      mutation={submission}
      formState={formState}
      onSubmit={handleSubmit(request =>
        submission.sendRequest({ ...request, requestId, listingId }),
      )}
    >
      <ListingCard
        listing={listing}
        subtitle={formatLabelledPrice(listing, formatter)}
      />
      <DateField
        control={control}
        name="startDate"
        label={labels.startDate}
        {...dateRange}
      />
      <TimeField control={control} name="startTime" label={labels.startTime} />
      {kind === 'hotel' && (
        <DateField
          control={control}
          name="endDate"
          label={t('bookings.request.hotel.endDate')}
          hint={t('bookings.request.checkOutHint', {
            time: formatTime(endTime),
          })}
          minDate={addDays(startDate || dateRange.minDate, 1)}
        />
      )}
      {kind === 'rental' && (
        <>
          <DateField
            control={control}
            name="endDate"
            label={t('bookings.request.rental.endDate')}
            minDate={startDate || dateRange.minDate}
          />
          <TimeField
            control={control}
            name="endTime"
            label={t('bookings.request.endTime')}
          />
        </>
      )}
      {closure && <ClosureNotice {...closure} isError />}
      <TextField
        control={control}
        name="note"
        label={t('bookings.request.note')}
        hint={labels.noteHint}
        isOptional
        multiline
      />
    </RequestScreen>
  );
}
