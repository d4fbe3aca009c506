import { FactGrid } from '../../../components/FactGrid';
import { Field } from '../../../components/form/Field';
import { Notice } from '../../../components/Notice';
import type { SlotDay } from '../../../domain/bookings/availability';
import type { Departure } from '../../../domain/schedules/schedule';
import {
  findTrip,
  getDayOffsets,
  type TripKey,
} from '../../../domain/schedules/timetable';
import { addDays, type IsoDate } from '../../../domain/time/dhakaTime';
import { useReferenceData } from '../../../hooks/useDirectory';
import { useNow } from '../../../hooks/useNow';
import { useSeatAvailability } from '../../../hooks/useSeatAvailability';
import { useFormatter } from '../../../i18n/useFormatter';
import { ClosureNotice } from './ClosureNotice';
import { DayStrip, useStripDates } from './DayStrip';

interface TripDatePickerProps {
  departure: Departure;
  tripKey: TripKey;
  errorMessage?: string;
  onChange(serviceDate: IsoDate): void;
}

/** Shows dates at the passenger's origin, which an overnight run reaches after its service date. */
export function TripDatePicker({
  departure,
  tripKey,
  errorMessage,
  onChange,
}: TripDatePickerProps) {
  const { t, formatDateTime, formatName } = useFormatter();
  const now = useNow();
  const { data: stops } = useReferenceData('stops');
  const originIndex = departure.stopIds.indexOf(tripKey.originStopId);
  const dayOffset = getDayOffsets(departure.times)[originIndex] ?? 0;
  const selectedDate = addDays(tripKey.serviceDate, dayOffset);
  const { dates, setAnchorDate } = useStripDates(selectedDate);

  const toServiceDate = (date: IsoDate) => addDays(date, -dayOffset);
  const findTripOn = (date: IsoDate) =>
    findTrip(departure, { ...tripKey, serviceDate: toServiceDate(date) });
  const getSeatAvailability = useSeatAvailability(
    dates.flatMap(date => findTripOn(date) ?? []),
  );

  function getDayState(date: IsoDate): SlotDay['state'] {
    const trip = findTripOn(date);
    if (!trip || trip.departsAt <= now) {
      return 'off';
    }
    const { isClosed, availableSeatCount } = getSeatAvailability(trip) ?? {};
    if (isClosed) {
      return 'closed';
    }
    return availableSeatCount === 0 ? 'full' : 'open';
  }

  function getStopName(stopId: string): string {
    const stop = stops?.find(({ id }) => id === stopId);
    return stop ? formatName(stop) : '';
  }

  const selectedTrip = findTripOn(selectedDate);
  const availability = selectedTrip && getSeatAvailability(selectedTrip);
  return (
    <>
      <DayStrip
        days={dates.map(date => ({ date, state: getDayState(date) }))}
        selectedDate={selectedDate}
        onSelect={date => onChange(toServiceDate(date))}
        onAnchorChange={setAnchorDate}
      />
      {availability?.isClosed && (
        <ClosureNotice
          date={selectedDate}
          closureReason={availability.closureReason}
          isError
        />
      )}
      <Field label={t('bookings.request.time')} error={errorMessage}>
        {selectedTrip ? (
          <FactGrid
            facts={[
              {
                label: t('bookings.ticket.departs', {
                  stop: getStopName(tripKey.originStopId),
                }),
                value: formatDateTime(selectedTrip.departsAt, now),
              },
              {
                label: t('bookings.ticket.arrives', {
                  stop: getStopName(tripKey.destinationStopId),
                }),
                value: formatDateTime(selectedTrip.arrivesAt, now),
              },
            ]}
          />
        ) : (
          !errorMessage && <Notice message={t('errors.bookings.notRunning')} />
        )}
      </Field>
    </>
  );
}
