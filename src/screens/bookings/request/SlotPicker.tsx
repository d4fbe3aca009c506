import { useState } from 'react';
import { Field } from '../../../components/form/Field';
import { ErrorNotice, Notice } from '../../../components/Notice';
import { SkeletonCard } from '../../../components/SkeletonList';
import { getSlotDay } from '../../../domain/bookings/availability';
import { findStartError } from '../../../domain/bookings/period';
import type { Listing } from '../../../domain/listings/listing';
import { getDhakaDate, type IsoDate } from '../../../domain/time/dhakaTime';
import { useNow } from '../../../hooks/useNow';
import { useSubscription } from '../../../hooks/useSubscription';
import { useFormatter } from '../../../i18n/useFormatter';
import { subscribeToAvailabilityRange } from '../../../services/bookings/availability';
import { ClosureNotice } from './ClosureNotice';
import { DayStrip, useStripDates } from './DayStrip';
import { SlotGrid } from './SlotGrid';

interface SlotPickerProps {
  listing: Listing;
  startAt: number | null;
  errorMessage?: string;
  onChange(startAt: number | null): void;
}

export function SlotPicker({
  listing,
  startAt,
  errorMessage,
  onChange,
}: SlotPickerProps) {
  const { t } = useFormatter();
  const now = useNow();
  const [chosenDate, setChosenDate] = useState<IsoDate | null>(null);
  const { firstDate, dates, setAnchorDate } = useStripDates(getDhakaDate(now));
  const { data, error, refetch } = useSubscription(
    subscribeToAvailabilityRange,
    { resource: { listingId: listing.id }, firstDate, dateCount: dates.length },
  );
  if (!data) {
    return (
      <Field label={t('bookings.request.time')} error={errorMessage}>
        {error ? (
          <ErrorNotice error={error} onRetry={refetch} />
        ) : (
          <SkeletonCard />
        )}
      </Field>
    );
  }

  const findAvailability = (date: IsoDate) =>
    data.find(availability => availability.date === date) ?? null;
  const getDay = (date: IsoDate) =>
    getSlotDay(listing.hours, date, findAvailability(date), now);
  const days = dates.map(getDay);
  const firstBookableDay = days.find(({ slots }) =>
    slots.some(slot => !slot.isTaken && !findStartError(slot.startAt, now)),
  );
  const selectedDay = getDay(chosenDate ?? firstBookableDay?.date ?? firstDate);

  function selectDate(date: IsoDate) {
    setChosenDate(date);
    if (date !== selectedDay.date) {
      onChange(null);
    }
  }

  function selectSlot(slotStartAt: number) {
    setChosenDate(selectedDay.date);
    onChange(slotStartAt);
  }

  const { date: selectedDate, state, slots } = selectedDay;
  return (
    <>
      <DayStrip
        days={days}
        selectedDate={selectedDate}
        onSelect={selectDate}
        onAnchorChange={setAnchorDate}
      />
      <Field label={t('bookings.request.time')} error={errorMessage}>
        {state === 'closed' && (
          <ClosureNotice
            date={selectedDate}
            closureReason={findAvailability(selectedDate)?.closureReason}
          />
        )}
        {state === 'off' && <Notice message={t('bookings.request.noSlots')} />}
        <SlotGrid
          slots={slots}
          selectedStartAt={startAt}
          onSelect={selectSlot}
        />
      </Field>
    </>
  );
}
