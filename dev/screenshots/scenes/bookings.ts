import { addDays, getDhakaDate } from '../../../src/domain/time/dhakaTime';
import { SAMPLE_LOGINS } from '../../sample/logins';
import type { Scene, SceneContext } from '../scene';

function getDate(dayOffset: number): string {
  return addDays(getDhakaDate(Date.now()), dayOffset);
}

const DOCTOR_PATH = 'listings/doctor-nusrat-jahan/book';
const SERVICE_PATH = 'listings/electrician-mayer-doa/book';
const INBOX_PATH = 'activity?tab=inbox';
const RUN_PATH = `launch-padma-tara/${getDate(3)}`;
const TICKET_PATH = `tickets/${RUN_PATH}/launch-chandpur/launch-sadarghat`;

/** Chooses a free slot on the second date that has one. */
async function chooseSlot({ page, press, formatDigits }: SceneContext) {
  await page.getByRole('radio', { disabled: false }).nth(1).click();
  await press(formatDigits('9:45'), 'radio');
}

export const scenes: Scene[] = [
  { name: 'request-doctor', path: DOCTOR_PATH, act: chooseSlot },
  {
    name: 'request-invalid',
    path: DOCTOR_PATH,
    async act({ press, scrollToEnd, t }) {
      await press(t('bookings.request.submit'));
      await scrollToEnd();
    },
  },
  { name: 'request-offline', path: DOCTOR_PATH, network: 'offline' },
  { name: 'request-error', path: DOCTOR_PATH, network: 'unreachable' },
  { name: 'request-unavailable', path: 'listings/land-baburhat/book' },
  { name: 'request-removed', path: 'listings/missing/book' },
  {
    name: 'request-hotel',
    path: 'listings/hotel-river-view/book',
    device: { pickedDates: [getDate(5), getDate(7)] },
    async act({ press, t }) {
      await press(t('bookings.request.hotel.startDate'));
      await press(t('bookings.request.hotel.endDate'));
    },
  },
  { name: 'request-rental', path: 'listings/rental-meghna-car/book' },
  {
    name: 'request-service',
    path: SERVICE_PATH,
  },
  {
    name: 'request-discard',
    path: SERVICE_PATH,
    async act({ fill, press, t }) {
      await fill(t('bookings.request.note'), 'রান্নাঘরের ফ্যান ঘুরছে না।');
      await press(t('common.back'));
    },
  },
  {
    name: 'ticket',
    path: TICKET_PATH,
    act: ({ press, t }) => press(t('bookings.ticket.addSeat')),
  },
  {
    name: 'ticket-part-route',
    path: `tickets/${RUN_PATH}/launch-mohonpur/launch-sadarghat`,
    act: ({ press, t }) => press(t('bookings.ticket.addSeat')),
  },
  {
    name: 'ticket-closed-date',
    path: `tickets/launch-meghna-rani/${getDate(5)}/launch-chandpur/launch-sadarghat`,
    act: ({ page }) => page.getByRole('alert').waitFor(),
  },
  {
    name: 'ticket-refused',
    path: TICKET_PATH,
    login: 'provider',
    async act({ page, press, t }) {
      await press(t('bookings.request.submit'));
      await page.getByText(t('errors.bookings.ownResource')).waitFor();
    },
  },
  { name: 'mine', path: 'activity', login: 'resident' },
  {
    name: 'mine-earlier',
    path: 'activity',
    login: 'resident',
    act: ({ scrollToEnd }) => scrollToEnd(),
  },
  {
    name: 'mine-cancel',
    path: 'activity',
    login: 'resident',
    act: ({ press, t }) => press(t('bookings.cancel.action')),
  },
  {
    name: 'mine-offline',
    path: 'activity',
    login: 'resident',
    network: 'offline',
  },
  { name: 'mine-empty', path: 'activity', login: 'newcomer' },
  { name: 'mine-guest', path: 'activity' },
  {
    name: 'detail-ticket',
    path: 'activity',
    login: 'resident',
    act: ({ press, t }) => press(t('bookings.seats', { count: 2 })),
  },
  {
    name: 'detail-declined',
    path: 'activity',
    login: 'resident',
    act: ({ press, t }) => press(t('bookings.nights', { count: 2 })),
  },
  {
    name: 'detail-provider',
    path: INBOX_PATH,
    login: 'provider',
    async act({ page, press, t }) {
      await press(SAMPLE_LOGINS.member.name);
      await page
        .getByText(t('bookings.detail.note'), { exact: true })
        .waitFor();
      await page
        .getByText(t('bookings.card.overlaps'))
        .filter({ visible: true })
        .waitFor();
    },
  },
  {
    name: 'detail-unavailable',
    path: 'bookings/missing',
    login: 'resident',
  },
  { name: 'inbox', path: INBOX_PATH, login: 'provider' },
  {
    name: 'inbox-decline',
    path: INBOX_PATH,
    login: 'provider',
    act: ({ press, t }) => press(t('bookings.decline.action')),
  },
  {
    name: 'inbox-by-day',
    path: INBOX_PATH,
    login: 'provider',
    act: ({ press, t }) => press(t('bookings.inbox.filters.accepted'), 'radio'),
  },
  {
    name: 'inbox-cancel-without-reason',
    path: INBOX_PATH,
    login: 'provider',
    async act({ press, t }) {
      await press(t('bookings.inbox.filters.accepted'), 'radio');
      await press(t('bookings.cancel.action'));
      await press(t('bookings.cancel.confirm'));
    },
  },
  {
    name: 'inbox-earlier',
    path: INBOX_PATH,
    login: 'provider',
    act: ({ press, t }) => press(t('bookings.inbox.filters.final'), 'radio'),
  },
  { name: 'inbox-empty', path: INBOX_PATH, login: 'newcomer' },
  { name: 'ticket-queue', path: 'ticket-queue', login: 'moderator' },
  {
    name: 'passengers',
    path: `passengers/${RUN_PATH}`,
    login: 'provider',
  },
  {
    name: 'passengers-no-matches',
    path: `passengers/${RUN_PATH}`,
    login: 'provider',
    act: ({ fill, t }) => fill(t('common.search'), 'K7M 42Q'),
  },
  {
    name: 'closed-dates-choice',
    path: 'closed-dates',
    login: 'provider',
  },
  {
    name: 'closed-dates-no-listings',
    path: 'closed-dates',
    login: 'newcomer',
  },
  {
    name: 'closed-dates',
    path: 'closed-dates?listingId=doctor-nusrat-jahan',
    login: 'provider',
  },
  {
    name: 'closed-dates-empty',
    path: 'closed-dates?listingId=hotel-river-view',
    login: 'provider',
  },
  {
    name: 'closed-dates-unaffected',
    path: 'closed-dates?listingId=hotel-river-view',
    login: 'provider',
    device: { pickedDates: [getDate(20)] },
    act: ({ press, t }) => press(t('bookings.closedDates.add')),
  },
  {
    name: 'closed-dates-affected',
    path: 'closed-dates?departureId=launch-padma-tara',
    login: 'provider',
    device: { pickedDates: [getDate(3)] },
    act: ({ press, t }) => press(t('bookings.closedDates.add')),
  },
];
