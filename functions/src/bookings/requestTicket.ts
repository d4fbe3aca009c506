import type { Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { getAvailableSeatCount } from '../../../src/domain/bookings/availability';
import type { Booking } from '../../../src/domain/bookings/booking';
import { requestTicketContract } from '../../../src/domain/bookings/contracts';
import { findStartError } from '../../../src/domain/bookings/period';
import { isBookingActive } from '../../../src/domain/bookings/status';
import {
  createNotRunningError,
  findFareClass,
  findSeatError,
  getTotalFare,
} from '../../../src/domain/bookings/tickets';
import { AppError } from '../../../src/domain/callables/AppError';
import type { Departure, Stop } from '../../../src/domain/schedules/schedule';
import { findTrip, type Trip } from '../../../src/domain/schedules/timetable';
import { readUser } from '../core/access';
import { db } from '../core/admin';
import { defineCallable } from '../core/callable';
import { requireRecord, toRecord, toRecords } from '../core/documents';
import { readDepartureManagerId } from '../schedules/managers';
import { readOpenAvailability } from './availability';
import {
  createBooking,
  throwIfError,
  type RequestContext,
  type ValidatedRequest,
} from './creation';
import { getTicketProvider, queryActiveBookings } from './records';

type TicketRequest = z.output<typeof requestTicketContract.request>;

async function readStopName(stopId: string) {
  const { name, nameEn } = requireRecord<Stop>(
    await db.collection('stops').doc(stopId).get(),
  );
  return { name, nameEn };
}

async function describeTrip(
  trip: Trip,
  fareClassName: string | null,
): Promise<Booking['trip']> {
  const fareClass = findFareClass(trip, fareClassName);
  if (!fareClass && (fareClassName || trip.departure.fareClasses.length > 0)) {
    throw new AppError(
      'bookings.unknownFareClass',
      'fareClassName is not a fare class of the departure',
    );
  }
  const { originStopId, destinationStopId } = trip;
  const [origin, destination] = await Promise.all([
    readStopName(originStopId),
    readStopName(destinationStopId),
  ]);
  return {
    originStopId,
    destinationStopId,
    origin,
    destination,
    fareClass: fareClass
      ? { name: fareClass.name, nameEn: fareClass.nameEn }
      : null,
  };
}

async function assertNoActiveTicket(
  transaction: Transaction,
  { departureId, serviceDate }: TicketRequest,
  { caller, now }: RequestContext,
): Promise<void> {
  const tickets = toRecords<Booking>(
    await transaction.get(
      queryActiveBookings({ departureId })
        .where('serviceDate', '==', serviceDate)
        .where('requesterId', '==', caller.id),
    ),
  );
  if (tickets.some(ticket => isBookingActive(ticket, now))) {
    throw new AppError(
      'bookings.duplicateTicket',
      `caller has an active booking of this departure on ${serviceDate}`,
    );
  }
}

async function validateRequest(
  transaction: Transaction,
  request: TicketRequest,
  context: RequestContext,
): Promise<ValidatedRequest> {
  const { departureId, serviceDate, seats, fareClassName } = request;
  const departure = toRecord<Departure>(
    await transaction.get(db.collection('departures').doc(departureId)),
  );
  if (!departure?.seatsTotal) {
    throw new AppError('bookings.notBookable', 'departure has no seatsTotal');
  }
  const trip = findTrip(departure, request);
  if (!trip) {
    throw createNotRunningError(serviceDate);
  }
  throwIfError(findStartError(trip.departsAt, context.now));

  const managerId = await readDepartureManagerId(transaction, departureId);
  if (managerId === context.caller.id) {
    throw new AppError('bookings.ownResource', 'caller manages the departure');
  }
  const manager = managerId ? await readUser(managerId) : null;
  const details = {
    departureId,
    kind: departure.mode,
    title: departure.operator,
    titleEn: departure.operatorEn,
    ...getTicketProvider(manager, departure.counterPhone),
    startAt: trip.departsAt,
    endAt: trip.arrivesAt,
    serviceDate,
    dates: [serviceDate],
    seats,
    trip: await describeTrip(trip, fareClassName),
    priceBDT: getTotalFare(trip, fareClassName, seats),
  };

  await assertNoActiveTicket(transaction, request, context);
  const availability = await readOpenAvailability(
    transaction,
    { departureId },
    details.dates,
  );
  throwIfError(
    findSeatError(
      seats,
      getAvailableSeatCount(departure.seatsTotal, availability, context.now),
    ),
  );
  return { details, availability };
}

export const requestTicket = defineCallable(
  requestTicketContract,
  'confirmedPhone',
  (request, context) =>
    createBooking(request, context, transaction =>
      validateRequest(transaction, request, context),
    ),
);
