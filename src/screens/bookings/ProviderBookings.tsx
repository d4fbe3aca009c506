import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AsyncContent } from '../../components/AsyncContent';
import type { Action } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { spacing } from '../../config/theme';
import type { User } from '../../domain/accounts/user';
import type { Booking } from '../../domain/bookings/booking';
import { isBookingActive } from '../../domain/bookings/status';
import { getDhakaDate } from '../../domain/time/dhakaTime';
import { useNow } from '../../hooks/useNow';
import { usePagedSubscription } from '../../hooks/usePagedSubscription';
import type { Formatter } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/useFormatter';
import { subscribeToBookings } from '../../services/bookings/bookings';
import { BookingList, toBookingRow, type BookingRow } from './BookingList';

const FILTERS = ['pending', 'accepted', 'final'] as const;
type Filter = (typeof FILTERS)[number];

interface ProviderBookingsProps {
  user: User;
  /** The user's id, or `MODERATORS_PROVIDER_ID`. */
  providerId: string;
  /** Follows the filter chips. */
  extraChip?: ReactNode;
  emptyAction?: Action;
}

/** Adds a heading per date to `bookings`, which are sorted by start. One row stands for all tickets of a run. */
function groupByDate(
  bookings: Booking[],
  now: number,
  { formatRelativeDate }: Formatter,
): BookingRow[] {
  const rowsByKey = new Map<string, BookingRow>();
  for (const booking of bookings) {
    const { departureId, serviceDate, startAt } = booking;
    const row: BookingRow = departureId
      ? { type: 'passengerList', key: `${departureId}_${serviceDate}`, booking }
      : toBookingRow(booking);
    if (!rowsByKey.has(row.key)) {
      // A booking that is under way is listed under today.
      const date = getDhakaDate(Math.max(startAt, now));
      const title = formatRelativeDate(date, now);
      rowsByKey.set(date, { type: 'heading', key: date, title });
      rowsByKey.set(row.key, row);
    }
  }
  return [...rowsByKey.values()];
}

function FilteredBookings({
  user,
  providerId,
  emptyAction,
  filter,
}: ProviderBookingsProps & { filter: Filter }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const now = useNow();
  const state = usePagedSubscription(subscribeToBookings, {
    party: 'provider',
    partyId: providerId,
    filter,
  });

  function createRows(storedBookings: Booking[]): BookingRow[] {
    const bookings = storedBookings.filter(
      booking => filter === 'final' || isBookingActive(booking, now),
    );
    return filter === 'accepted'
      ? groupByDate(bookings, now, formatter)
      : bookings.map(toBookingRow);
  }

  return (
    <AsyncContent state={state}>
      {bookings => (
        <BookingList
          user={user}
          items={createRows(bookings)}
          empty={
            <EmptyState
              icon="file-tray"
              title={t(`bookings.inbox.empty.${filter}`)}
              message={t(`bookings.inbox.emptyHints.${filter}`)}
              action={emptyAction}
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

/** The requests, accepted bookings and history of one provider. */
export function ProviderBookings(props: ProviderBookingsProps) {
  const { t } = useFormatter();
  const [selectedFilter, setSelectedFilter] = useState<Filter>('pending');
  return (
    <>
      <View style={styles.filters}>
        <ChipRow>
          {FILTERS.map(filter => (
            <Chip
              key={filter}
              label={t(`bookings.inbox.filters.${filter}`)}
              isSelected={filter === selectedFilter}
              onPress={() => setSelectedFilter(filter)}
            />
          ))}
          {props.extraChip}
        </ChipRow>
      </View>
      <FilteredBookings
        key={selectedFilter}
        {...props}
        filter={selectedFilter}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: spacing.sm },
});
