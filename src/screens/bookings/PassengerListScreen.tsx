import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { AsyncContent } from '../../components/AsyncContent';
import { DetailText } from '../../components/DetailText';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { SearchInput } from '../../components/SearchInput';
import { spacing } from '../../config/theme';
import type { User } from '../../domain/accounts/user';
import {
  MODERATORS_PROVIDER_ID,
  type Booking,
} from '../../domain/bookings/booking';
import { searchPassengers } from '../../domain/bookings/passengerSearch';
import { getCurrentStatus } from '../../domain/bookings/status';
import {
  addDays,
  getDhakaDate,
  isoDateSchema,
  type IsoDate,
} from '../../domain/time/dhakaTime';
import { useNow } from '../../hooks/useNow';
import { useSubscription } from '../../hooks/useSubscription';
import { useFormatter } from '../../i18n/useFormatter';
import type { ScreenProps } from '../../navigation/types';
import { subscribeToPassengers } from '../../services/bookings/bookings';
import { AccountGate } from '../common/AccountGate';
import { OfflineBanner } from '../common/OfflineBanner';
import { BookingList, toBookingRow } from './BookingList';

function countSeats(tickets: Booking[]): number {
  return tickets.reduce((sum, { seats }) => sum + (seats ?? 0), 0);
}

interface PassengersProps {
  user: User;
  departureId: string;
  serviceDate: IsoDate;
  query: string;
}

function Passengers({ user, query, ...run }: PassengersProps) {
  const { t } = useFormatter();
  const now = useNow();
  const state = useSubscription(subscribeToPassengers, {
    ...run,
    providerIds:
      user.role === 'moderator' ? [user.id, MODERATORS_PROVIDER_ID] : [user.id],
  });
  const tickets = (state.data ?? [])
    .filter(ticket => getCurrentStatus(ticket, now) !== 'expired')
    .sort((a, b) => a.createdAt - b.createdAt);
  const pendingSeatCount = countSeats(
    tickets.filter(({ status }) => status === 'pending'),
  );
  const emptyKey = tickets.length > 0 ? 'noMatches' : 'empty';

  return (
    <AsyncContent state={state}>
      {() => (
        <BookingList
          user={user}
          items={searchPassengers(tickets, query).map(toBookingRow)}
          header={
            tickets.length > 0 && (
              <DetailText variant="label" color="textSecondary">
                {t('bookings.passengers.summary', {
                  accepted: countSeats(tickets) - pendingSeatCount,
                  pending: pendingSeatCount,
                })}
              </DetailText>
            )
          }
          empty={
            <EmptyState
              icon="people"
              title={t(`bookings.passengers.${emptyKey}`)}
              message={t(`bookings.passengers.${emptyKey}Hint`)}
            />
          }
          onRefresh={state.refetch}
        />
      )}
    </AsyncContent>
  );
}

export function PassengerListScreen({
  route: { params },
  navigation,
}: ScreenProps<'PassengerList'>) {
  const { t, formatRelativeDate } = useFormatter();
  const now = useNow();
  const [query, setQuery] = useState('');
  const { departureId } = params;
  const serviceDate =
    isoDateSchema.safeParse(params.serviceDate).data ?? getDhakaDate(now);

  function shiftDate(dayCount: number) {
    navigation.setParams({ serviceDate: addDays(serviceDate, dayCount) });
  }

  return (
    <Screen
      title={t('bookings.passengers.title')}
      headerAction={
        <IconButton
          icon="mdi:calendar-remove-outline"
          label={t('bookings.closedDates.title')}
          onPress={() => navigation.navigate('ClosedDates', { departureId })}
        />
      }
      toolbar={
        <Column style={styles.toolbar}>
          <SearchInput
            value={query}
            onChange={setQuery}
            placeholder={t('bookings.passengers.searchHint')}
          />
          <Row>
            <IconButton
              icon="chevron-back"
              label={t('bookings.passengers.previousDay')}
              onPress={() => shiftDate(-1)}
            />
            <Column fill>
              <AppText variant="label" align="center" aria-live="polite">
                {formatRelativeDate(serviceDate, now)}
              </AppText>
            </Column>
            <IconButton
              icon="chevron-forward"
              label={t('bookings.passengers.nextDay')}
              onPress={() => shiftDate(1)}
            />
          </Row>
        </Column>
      }
      banner={<OfflineBanner reason={t('bookings.offline')} />}
    >
      <AccountGate>
        {user => (
          <Passengers
            user={user}
            departureId={departureId}
            serviceDate={serviceDate}
            query={query}
          />
        )}
      </AccountGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg },
});
