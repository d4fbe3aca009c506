import type { ComponentProps } from 'react';
import { CardList } from '../../components/CardList';
import { SectionHeader } from '../../components/SectionHeader';
import type { User } from '../../domain/accounts/user';
import type { Booking } from '../../domain/bookings/booking';
import { BookingCard } from './card/BookingCard';
import { PassengerListLink } from './PassengerListLink';

export type BookingRow =
  | { type: 'heading'; key: string; title: string }
  | { type: 'booking' | 'passengerList'; key: string; booking: Booking };

export function toBookingRow(booking: Booking): BookingRow {
  return { type: 'booking', key: booking.id, booking };
}

type BookingListProps = { user: User } & Omit<
  ComponentProps<typeof CardList<BookingRow>>,
  'getKey' | 'getItemType' | 'renderItem'
>;

export function BookingList({ user, ...listProps }: BookingListProps) {
  function renderRow(row: BookingRow) {
    switch (row.type) {
      case 'heading':
        return <SectionHeader title={row.title} />;
      case 'passengerList':
        return <PassengerListLink ticket={row.booking} />;
      case 'booking':
        return (
          <BookingCard
            booking={row.booking}
            viewer={
              row.booking.requesterId === user.id ? 'requester' : 'provider'
            }
          />
        );
    }
  }

  return (
    <CardList
      {...listProps}
      getKey={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
    />
  );
}
