import { LinkCard } from '../../components/LinkCard';
import type { Booking } from '../../domain/bookings/booking';
import { getDhakaTime } from '../../domain/time/dhakaTime';
import { joinDetails } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Opens the passenger list of the ticket's departure and date. Renders nothing for a listing's booking. */
export function PassengerListLink({ ticket }: { ticket: Booking }) {
  const { t, formatText, formatTime } = useFormatter();
  const navigation = useAppNavigation();
  const { departureId, serviceDate } = ticket;
  if (!departureId) {
    return null;
  }
  return (
    <LinkCard
      icon="people"
      tone="sky"
      title={t('bookings.passengers.title')}
      subtitle={joinDetails(
        formatText(ticket.title, ticket.titleEn),
        formatTime(getDhakaTime(ticket.startAt)),
      )}
      onPress={() =>
        navigation.navigate(
          'PassengerList',
          { departureId, serviceDate },
          { pop: true },
        )
      }
    />
  );
}
