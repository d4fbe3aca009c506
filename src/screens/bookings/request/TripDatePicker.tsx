import { FactGrid } from '../../../components/FactGrid';
import { Field } from '../../../components/form/Field';
import { Notice } from '../../../components/Notice';
import type { SlotDay } from '../../../domain/bookings/availability';
import type { Departure } from '../../../domain/schedules/schedule';
import {
  findTrip,
  getStopDayOffset,
  type TripKey,
} from '../../../domain/schedules/timetable';
import { addDays, type IsoDate } from '../../../domain/time/dhakaTime';
import { useNow } from '../../../hooks/useNow';
import { useSeatAvailability } from '../../../hooks/useSeatAvailability';
import { useFormatter } from '../../../i18n/useFormatter';
import { useStopNameFormatter } from '../../schedules/useStops';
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
  const { t, formatDateTime } = useFormatter();
  const now = useNow();
  const formatStopName = useStopNameFormatter();
  const dayOffset = getStopDayOffset(departure, tripKey.originStopId);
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
                  stop: formatStopName(tripKey.originStopId),
                }),
                value: formatDateTime(selectedTrip.departsAt, now),
              },
              {
                label: t('bookings.ticket.arrives', {
                  stop: formatStopName(tripKey.destinationStopId),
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
