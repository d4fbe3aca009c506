import {
  findInvalidatedBookings,
  type Ticket,
} from '../../../src/domain/schedules/invalidation';
import type { Departure } from '../../../src/domain/schedules/schedule';
import { toTimestamp } from '../../../src/domain/time/dhakaTime';
import { buildDeparture, TEST_STOPS } from '../../support/departures';

const THURSDAY = '2027-01-14';
const DECK = { name: 'ডেক', nameEn: 'Deck', fareBDT: 200 };

function buildTicket(overrides: Partial<Ticket> = {}): Ticket {
  const { serviceDate = THURSDAY } = overrides;
  return {
    serviceDate,
    startAt: toTimestamp(serviceDate, '21:00'),
    seats: 2,
    status: 'pending',
    createdAt: 1,
    trip: {
      originStopId: 'chandpur',
      destinationStopId: 'sadarghat',
      origin: TEST_STOPS[0],
      destination: TEST_STOPS[2],
      fareClass: DECK,
    },
    ...overrides,
  };
}

function findAfterEdit(changes: Partial<Departure>, tickets: Ticket[]) {
  return findInvalidatedBookings(
    buildDeparture({ fareClasses: [DECK], ...changes }),
    tickets,
  );
}

const ticket = buildTicket();

it.each<[string, Partial<Departure>]>([
  ['changes the time at the origin', { times: ['21:30', '00:30', '05:00'] }],
  ['removes its weekday', { daysOfWeek: [5] }],
  [
    'removes its destination',
    { stopIds: ['chandpur', 'mohonpur'], times: ['21:00', '00:30'] },
  ],
  ['removes its fare class', { fareClasses: [] }],
  ['removes seatsTotal', { seatsTotal: null }],
  ['lowers seatsTotal below its seats', { seatsTotal: 1 }],
])('invalidates a booking when the edit %s', (_description, changes) => {
  expect(findAfterEdit(changes, [ticket])).toEqual([ticket]);
});

it.each<[string, Partial<Departure>]>([
  ['renames the operator', { operator: 'MV Renamed' }],
  ['changes the fare', { fareClasses: [{ ...DECK, fareBDT: 250 }] }],
  [
    'corrects one name of its fare class',
    { fareClasses: [{ ...DECK, name: 'ডেক সিট' }] },
  ],
  ['changes the arrival time', { times: ['21:00', '00:30', '05:30'] }],
  [
    'removes another stop',
    { stopIds: ['chandpur', 'sadarghat'], times: ['21:00', '05:00'] },
  ],
  ['lowers seatsTotal to its seats', { seatsTotal: 2 }],
])('keeps a booking when the edit %s', (_description, changes) => {
  expect(findAfterEdit(changes, [ticket])).toEqual([]);
});

it('invalidates every booking of a deleted departure', () => {
  expect(findInvalidatedBookings(null, [ticket])).toEqual([ticket]);
});

describe('a lower seatsTotal', () => {
  it('invalidates the latest request first', () => {
    const laterTicket = buildTicket({ createdAt: 2 });

    expect(findAfterEdit({ seatsTotal: 3 }, [laterTicket, ticket])).toEqual([
      laterTicket,
    ]);
  });

  it('keeps an accepted booking over an earlier pending one', () => {
    const acceptedTicket = buildTicket({ createdAt: 2, status: 'accepted' });

    expect(findAfterEdit({ seatsTotal: 3 }, [ticket, acceptedTicket])).toEqual([
      ticket,
    ]);
  });

  it('counts each serviceDate separately', () => {
    const fridayTicket = buildTicket({ serviceDate: '2027-01-15' });

    expect(findAfterEdit({ seatsTotal: 2 }, [ticket, fridayTicket])).toEqual(
      [],
    );
  });
});
