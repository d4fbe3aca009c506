import { AsyncContent } from '../../components/AsyncContent';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/Notice';
import type { User } from '../../domain/accounts/user';
import type { Booking } from '../../domain/bookings/booking';
import { isBookingActive } from '../../domain/bookings/status';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { usePagedSubscription } from '../../hooks/usePagedSubscription';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { subscribeToBookings } from '../../services/bookings/bookings';
import { BookingList, toBookingRow, type BookingRow } from './BookingList';
import { useActiveBookings } from './useActiveBookings';

function createSection(title: string, bookings: Booking[]): BookingRow[] {
  return bookings.length > 0
    ? [{ type: 'heading', key: title, title }, ...bookings.map(toBookingRow)]
    : [];
}

/** Joins the active and the finished bookings. Cached active ones show while the others load. */
function useOwnBookings(uid: string) {
  const active = useActiveBookings();
  const final = usePagedSubscription(subscribeToBookings, {
    party: 'requester',
    partyId: uid,
    filter: 'final',
  });
  const finalBookings = final.data ?? [];
  // A booking is in both lists while one of them is outdated, and a final status never changes.
  const activeBookings = active.data?.filter(({ id }) =>
    finalBookings.every(booking => booking.id !== id),
  );
  const isLoaded = activeBookings && (final.data || activeBookings.length > 0);
  return {
    ...final,
    data: isLoaded ? [...activeBookings, ...finalBookings] : undefined,
    error: active.error ?? final.error,
    refetch() {
      active.refetch();
      final.refetch();
    },
  };
}

export function MyBookings({ user }: { user: User }) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const now = useNow();
  const isOnline = useIsOnline();
  const state = useOwnBookings(user.id);

  return (
    <AsyncContent state={state}>
      {bookings => (
        <BookingList
          user={user}
          items={[
            ...createSection(
              t('bookings.list.upcoming'),
              bookings.filter(booking => isBookingActive(booking, now)),
            ),
            ...createSection(
              t('bookings.list.earlier'),
              bookings.filter(booking => !isBookingActive(booking, now)),
            ),
          ]}
          header={
            isOnline &&
            !!state.error && (
              <ErrorNotice error={state.error} onRetry={state.refetch} />
            )
          }
          empty={
            <EmptyState
              icon="calendar"
              title={t('bookings.list.empty')}
              message={t('bookings.list.emptyHint')}
              action={{
                label: t('services.browse'),
                onPress: () =>
                  navigation.navigate('Tabs', { screen: 'Services' }),
              }}
            />
          }
          onRefresh={state.refetch}
          onEndReached={state.loadMore}
          isLoadingMore={state.isLoadingMore}
        />
      )}
    </AsyncContent>
  );
}
