import { Button } from '../../components/Button';
import type { Trip } from '../../domain/schedules/timetable';
import type { TripStatus } from '../../domain/schedules/tripStatus';
import { getDhakaTime } from '../../domain/time/dhakaTime';
import { useExternalActions } from '../../hooks/useExternalActions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** The Book button, or the counter's phone when the trip takes no request. */
export function TripAction({
  trip,
  status,
}: {
  trip: Trip;
  status: TripStatus;
}) {
  const { t, formatText, formatTime, formatPhone } = useFormatter();
  const navigation = useAppNavigation();
  const { callPhone } = useExternalActions();
  const isOnline = useIsOnline();
  const { departure, serviceDate, originStopId, destinationStopId } = trip;
  const { id: departureId, counterPhone } = departure;
  const name = formatText(departure.operator, departure.operatorEn);

  if (status === 'bookable') {
    return (
      <Button
        label={t('schedules.book')}
        accessibilityLabel={`${t('schedules.book')}: ${name}, ${formatTime(getDhakaTime(trip.departsAt))}`}
        isCompact
        isDisabled={!isOnline}
        onPress={() =>
          navigation.navigate('TicketRequest', {
            departureId,
            serviceDate,
            originStopId,
            destinationStopId,
          })
        }
      />
    );
  }
  if (!counterPhone) {
    return null;
  }
  return (
    <Button
      label={formatPhone(counterPhone)}
      accessibilityLabel={`${t('common.call.label', { name })}, ${formatPhone(counterPhone)}`}
      icon="call-outline"
      variant="secondary"
      isCompact
      onPress={() => callPhone(counterPhone)}
    />
  );
}
