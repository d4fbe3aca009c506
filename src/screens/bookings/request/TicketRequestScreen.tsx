import { connectsStops } from '../../../domain/schedules/timetable';
import { isoDateSchema } from '../../../domain/time/dhakaTime';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/types';
import { useDeparture } from '../useDeparture';
import { RequestFallback } from './RequestFallback';
import { TicketRequestForm } from './TicketRequestForm';

export function TicketRequestScreen({ route }: ScreenProps<'TicketRequest'>) {
  const { t } = useFormatter();
  const { departureId, ...tripKey } = route.params;
  const state = useDeparture(departureId);
  const departure = state.data;
  const isBookable =
    !!departure?.seatsTotal &&
    connectsStops(departure, tripKey) &&
    isoDateSchema.safeParse(tripKey.serviceDate).success;

  return isBookable ? (
    <TicketRequestForm
      key={departureId}
      departure={departure}
      initialTripKey={tripKey}
    />
  ) : (
    <RequestFallback
      title={t('bookings.ticket.title')}
      state={state}
      phone={departure?.counterPhone}
    />
  );
}
