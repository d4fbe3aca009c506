import type { ServerFeature } from '../core/feature';
import {
  anonymizeAccountBookings,
  cancelAccountBookings,
} from './accountHooks';
import {
  closeDate,
  listManagedResources,
  previewDateClosure,
  reopenDate,
} from './closedDates';
import { completeAcceptedBookings, expirePendingBookings } from './maintenance';
import { acceptBooking, cancelBooking, declineBooking } from './partyActions';
import { requestBooking } from './requestBooking';
import { requestTicket } from './requestTicket';

export const bookingsFeature: ServerFeature = {
  callables: [
    requestBooking,
    requestTicket,
    acceptBooking,
    declineBooking,
    cancelBooking,
    listManagedResources,
    previewDateClosure,
    closeDate,
    reopenDate,
  ],
  maintenanceSteps: { expirePendingBookings, completeAcceptedBookings },
  // There is no `restore`: a cancelled booking's slot or seats may have been taken since.
  accountHooks: {
    hide: cancelAccountBookings,
    purge: anonymizeAccountBookings,
  },
};
