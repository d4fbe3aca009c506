import type { FeatureRoutes } from '../../navigation/types';

export type BookingsParamList = {
  BookingRequest: { listingId: string };
  TicketRequest: {
    departureId: string;
    serviceDate: string;
    originStopId: string;
    destinationStopId: string;
  };
  BookingDetail: { bookingId: string };
  ClosedDates: { listingId: string } | { departureId: string };
  TicketQueue: undefined;
};

export const bookingsRoutes: FeatureRoutes<BookingsParamList> = {};
