import { closeDate } from '../../functions/src/bookings/closedDates';
import {
  completeAcceptedBookings,
  expirePendingBookings,
} from '../../functions/src/bookings/maintenance';
import {
  acceptBooking,
  declineBooking,
} from '../../functions/src/bookings/partyActions';
import { requestBooking } from '../../functions/src/bookings/requestBooking';
import { requestTicket } from '../../functions/src/bookings/requestTicket';
import { db } from '../../functions/src/core/admin';
import { notificationCollection } from '../../functions/src/notifications/records';
import { listDates } from '../../src/domain/bookings/period';
import {
  addDays,
  getDhakaDate,
  getWeekday,
  HOUR_MS,
  MINUTE_MS,
  toTimestamp,
  type IsoDate,
} from '../../src/domain/time/dhakaTime';
import type { SampleContext } from './context';
import { SATURDAY_TO_THURSDAY } from './directory/openingDays';
import type { SampleLogin } from './logins';

const PROVIDER_ID = 'sample-provider';
const DOCTOR_ID = 'doctor-nusrat-jahan';
const ANSWER_DELAY_MS = 20 * MINUTE_MS;

interface SampleBooking {
  login: SampleLogin;
  /** How long before the sample's `now` it was requested. */
  ageInHours: number;
  request: object;
  /** Without an answer, it is pending or expired. */
  answer?: 'accept' | { declineReason: string };
}

/** Returns the doctor's visiting date number `index`, counted from tomorrow. */
function getVisitingDate(today: IsoDate, index: number): IsoDate {
  return listDates(addDays(today, 1), 7).filter(date =>
    SATURDAY_TO_THURSDAY.includes(getWeekday(date)),
  )[index]!;
}

function createSampleBookings(today: IsoDate): SampleBooking[] {
  const getInstant = (dayOffset: number, time: string) =>
    toTimestamp(addDays(today, dayOffset), time);
  const createVisit = (time: string, name: string, age: number, note = '') => ({
    listingId: DOCTOR_ID,
    startAt: toTimestamp(getVisitingDate(today, 0), time),
    patient: { name, age },
    note,
  });
  const createStay = (startOffset: number, endOffset: number, note = '') => ({
    listingId: 'hotel-river-view',
    startAt: getInstant(startOffset, '12:00'),
    endAt: getInstant(endOffset, '11:00'),
    note,
  });
  const createTicket = (seats: number, fareClassName: string | null) => ({
    departureId: 'launch-padma-tara',
    serviceDate: addDays(today, 3),
    originStopId: 'launch-chandpur',
    destinationStopId: 'launch-sadarghat',
    seats,
    fareClassName,
  });

  return [
    {
      login: 'resident',
      ageInHours: 340,
      request: {
        listingId: 'electrician-mayer-doa',
        startAt: getInstant(-12, '16:00'),
        note: 'রান্নাঘরের ফ্যান ঘুরছে না।',
      },
      answer: 'accept',
    },
    {
      login: 'resident',
      ageInHours: 120,
      request: {
        listingId: 'rental-meghna-car',
        startAt: getInstant(-2, '07:00'),
        endAt: getInstant(-2, '21:00'),
      },
    },
    {
      login: 'resident',
      ageInHours: 30,
      request: createStay(9, 11),
      answer: { declineReason: 'বিয়ের অনুষ্ঠানের জন্য সব রুম বুক হয়ে গেছে।' },
    },
    {
      login: 'resident',
      ageInHours: 5,
      request: createTicket(2, 'ডেক'),
      answer: 'accept',
    },
    {
      login: 'resident',
      ageInHours: 1,
      request: createVisit('10:15', 'রাফি ইসলাম', 4, 'ছেলের তিন দিন ধরে জ্বর।'),
    },
    {
      login: 'donor',
      ageInHours: 8,
      request: createVisit('09:00', 'মাইশা হোসেন', 2),
      answer: 'accept',
    },
    {
      login: 'owner',
      ageInHours: 7,
      request: createVisit('10:30', 'আয়ান করিম', 7),
      answer: 'accept',
    },
    {
      login: 'donor',
      ageInHours: 26,
      request: createStay(4, 6),
      answer: 'accept',
    },
    {
      login: 'member',
      ageInHours: 22.5,
      request: createStay(5, 7, 'চারজন থাকব, নদীর দিকের দুটি রুম চাই।'),
    },
    {
      login: 'member',
      ageInHours: 6,
      request: createTicket(4, 'চেয়ার'),
      answer: 'accept',
    },
    { login: 'donor', ageInHours: 2, request: createTicket(1, 'কেবিন') },
    {
      login: 'owner',
      ageInHours: 3,
      request: { ...createTicket(3, null), departureId: 'launch-meghna-rani' },
    },
    // These two fill the launch.
    ...(['owner', 'member'] as const).map((login): SampleBooking => ({
      login,
      ageInHours: 9,
      request: { ...createTicket(6, 'ডেক'), serviceDate: addDays(today, 5) },
      answer: 'accept',
    })),
  ];
}

/** Runs the real callables, so that holds and notifications agree with the booking. */
async function saveBooking(
  { login, request, answer }: SampleBooking,
  requestId: string,
  requestedAt: number,
): Promise<string> {
  const callable = 'listingId' in request ? requestBooking : requestTicket;
  const { bookingId } = await callable.run(
    { ...request, requestId },
    `sample-${login}`,
    requestedAt,
  );
  const answeredAt = requestedAt + ANSWER_DELAY_MS;
  if (answer === 'accept') {
    await acceptBooking.run({ bookingId }, PROVIDER_ID, answeredAt);
  } else if (answer) {
    const reason = answer.declineReason;
    await declineBooking.run({ bookingId, reason }, PROVIDER_ID, answeredAt);
  }
  return bookingId;
}

async function markNotificationsSeen(bookingIds: string[], now: number) {
  const notifications = await notificationCollection
    .where('subjectId', 'in', bookingIds)
    .get();
  const batch = db.batch();
  notifications.forEach(({ ref }) =>
    batch.update(ref, { seenAt: new Date(now), smsDueAt: null }),
  );
  await batch.commit();
}

export async function loadSampleBookings({
  now,
}: SampleContext): Promise<void> {
  const today = getDhakaDate(now);
  const bookingIds: string[] = [];
  for (const [index, booking] of createSampleBookings(today).entries()) {
    const requestedAt = now - booking.ageInHours * HOUR_MS;
    bookingIds.push(await saveBooking(booking, `sample-${index}`, requestedAt));
  }
  const jobRunAt = toTimestamp(addDays(today, -3));
  await expirePendingBookings(jobRunAt);
  await completeAcceptedBookings(jobRunAt);
  await markNotificationsSeen(bookingIds, now);
  await closeDate.run(
    {
      resource: { listingId: DOCTOR_ID },
      date: getVisitingDate(today, 3),
      reason: 'ঢাকায় প্রশিক্ষণে থাকবেন',
      bookingIds: [],
    },
    PROVIDER_ID,
    now,
  );
  await closeDate.run(
    {
      resource: { departureId: 'launch-meghna-rani' },
      date: addDays(today, 5),
      reason: 'ইঞ্জিন মেরামতের জন্য লঞ্চ চলবে না',
      bookingIds: [],
    },
    'sample-moderator',
    now,
  );
}
