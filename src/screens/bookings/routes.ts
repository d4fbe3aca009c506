import type { BookingResource } from '../../domain/bookings/availability';
import type { TripKey } from '../../domain/schedules/timetable';
import type { FeatureRoutes } from '../../navigation/types';
import { BookingDetailScreen } from './BookingDetailScreen';
import { ClosedDatesScreen } from './closedDates/ClosedDatesScreen';
import { PassengerListScreen } from './PassengerListScreen';
import { BookingRequestScreen } from './request/BookingRequestScreen';
import { TicketRequestScreen } from './request/TicketRequestScreen';
import { TicketQueueScreen } from './TicketQueueScreen';

export type BookingsParamList = {
  BookingRequest: { listingId: string };
  TicketRequest: TripKey & { departureId: string };
  BookingDetail: { bookingId: string };
  /** Without params, it lists the user's listings and departures to choose from. */
  ClosedDates: BookingResource | undefined;
  PassengerList: { departureId: string; serviceDate: string };
  TicketQueue: undefined;
};

export const bookingsRoutes: FeatureRoutes<BookingsParamList> = {
  BookingRequest: {
    component: BookingRequestScreen,
    link: 'listings/:listingId/book',
  },
  TicketRequest: {
    component: TicketRequestScreen,
    link: 'tickets/:departureId/:serviceDate/:originStopId/:destinationStopId',
  },
  BookingDetail: {
    component: BookingDetailScreen,
    link: 'bookings/:bookingId',
  },
  ClosedDates: { component: ClosedDatesScreen, link: 'closed-dates' },
  PassengerList: {
    component: PassengerListScreen,
    link: 'passengers/:departureId/:serviceDate',
  },
  TicketQueue: { component: TicketQueueScreen, link: 'ticket-queue' },
};
