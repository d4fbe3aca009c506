import { collection, doc, limit, query, where } from 'firebase/firestore';
import {
  getResourceId,
  type Availability,
  type BookingResource,
} from '../../domain/bookings/availability';
import { MAX_ADVANCE_DAY_COUNT } from '../../domain/bookings/period';
import { addDays, type IsoDate } from '../../domain/time/dhakaTime';
import type { Unsubscribe } from '../../platform/types';
import type { FirebaseClients } from '../firebaseClients';
import {
  subscribeToDocument,
  subscribeToRecords,
  type Observer,
} from '../subscriptions';

interface DateRangeParams {
  resource: BookingResource;
  firstDate: IsoDate;
}

function queryFromDate(
  { firestore }: FirebaseClients,
  { resource, firstDate }: DateRangeParams,
) {
  return query(
    collection(firestore, 'availability'),
    where('resourceId', '==', getResourceId(resource)),
    where('date', '>=', firstDate),
  );
}

/** Reports the documents that exist for `dateCount` consecutive dates. */
export function subscribeToAvailabilityRange(
  clients: FirebaseClients,
  params: DateRangeParams & { dateCount: number },
  observer: Observer<Availability[]>,
): Unsubscribe {
  return subscribeToRecords(
    query(
      queryFromDate(clients, params),
      where('date', '<', addDays(params.firstDate, params.dateCount)),
      limit(params.dateCount),
    ),
    observer,
  );
}

/** Reports the closed dates from `firstDate`, in order. */
export function subscribeToClosedDates(
  clients: FirebaseClients,
  params: DateRangeParams,
  observer: Observer<Availability[]>,
): Unsubscribe {
  return subscribeToRecords(
    query(
      queryFromDate(clients, params),
      where('isClosed', '==', true),
      limit(MAX_ADVANCE_DAY_COUNT + 1),
    ),
    observer,
  );
}

/** Reports one entry per id, null where no document exists, once all of them have loaded. */
export function subscribeToAvailabilityByIds(
  { firestore }: FirebaseClients,
  ids: string[],
  observer: Observer<Map<string, Availability | null>>,
): Unsubscribe {
  const recordsById = new Map<string, Availability | null>();
  const subscriptions = ids.map(id =>
    subscribeToDocument<Availability>(doc(firestore, 'availability', id), {
      ...observer,
      onData(availability) {
        recordsById.set(id, availability);
        if (ids.every(requiredId => recordsById.has(requiredId))) {
          observer.onData(new Map(recordsById));
        }
      },
    }),
  );
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
