import { waitFor } from '@testing-library/react-native';
import { formatReferenceCode } from '../../../src/domain/bookings/referenceCode';
import {
  DAY_MS,
  getDhakaDate,
  HOUR_MS,
  toTimestamp,
} from '../../../src/domain/time/dhakaTime';
import {
  acceptAs,
  cancelAs,
  closeDateAs,
  readBooking,
  readNotificationOfType,
  requestListingAs,
  requestTicketAs,
} from '../../fixtures/bookings';
import { createListing } from '../../fixtures/directory';
import { readRecords, writeRecord } from '../../fixtures/documents';
import { createDeparture } from '../../fixtures/schedules';
import { createTestUser, type TestUser } from '../../fixtures/users';
import { getCallTargets } from '../../support/listQueries';
import {
  renderApp,
  renderApps,
  restartApp,
  type TestApp,
} from '../../support/renderApp';
import { waitUntil } from '../../support/waitUntil';

const INBOX_LINK = 'activity?tab=inbox';
const NETWORK_ERROR = 'Check your connection and try again.';
const date = getDhakaDate(Date.now() + 3 * DAY_MS);
const slot = { listingId: 'doctor', startAt: toTimestamp(date, '10:15') };

let provider: TestUser;
let resident: TestUser;

async function readDisplayedCode(bookingId: string): Promise<string> {
  return formatReferenceCode((await readBooking(bookingId)).referenceCode!);
}

function waitForReminderCount(app: TestApp, expectedCount: number) {
  return waitFor(() =>
    expect(app.device.scheduledNotifications.size).toBe(expectedCount),
  );
}

beforeEach(async () => {
  [provider, resident] = await Promise.all([
    createTestUser(),
    createTestUser(),
  ]);
  await createListing({
    id: 'doctor',
    categoryId: 'doctor',
    ownerId: provider.id,
  });
});

it('acceptance 4: shows the requester "Declined" and the provider’s reason', async () => {
  await requestListingAs(resident, slot);
  const [providerApp, residentApp] = await renderApps(
    { link: INBOX_LINK, user: provider },
    { link: 'activity', user: resident },
  );
  await residentApp.findByText('Pending');

  await providerApp.press('Decline');
  await providerApp.fill('In your own words', 'I am in surgery.');
  await providerApp.press('Decline request');

  expect(await residentApp.findByText('Declined')).toBeOnTheScreen();
  expect(residentApp.getByText('“I am in surgery.”')).toBeOnTheScreen();
});

it('acceptance 5: shows a request unanswered for 24 hours as expired', async () => {
  await requestListingAs(resident, slot);
  let app = await renderApp({ link: 'activity', user: resident });
  await app.findByText('Pending');

  app = await restartApp(app, {
    link: 'activity',
    device: { clockOffsetMs: DAY_MS },
  });

  expect(await app.findByText('Expired')).toBeOnTheScreen();
});

it('keeps the reason when a decline fails, and declines on retry', async () => {
  const bookingId = await requestListingAs(resident, slot);
  const app = await renderApp({
    link: `bookings/${bookingId}`,
    user: provider,
  });
  await app.press('Decline');
  await app.fill('In your own words', 'I am in surgery.');

  app.setFunctionsReachable(false);
  await app.press('Decline request');
  await app.findByText(NETWORK_ERROR);
  app.setFunctionsReachable(true);
  await app.press('Decline request');

  expect(await app.findByText('“I am in surgery.”')).toBeOnTheScreen();
});

it('shows the reference code when the response to an acceptance is lost', async () => {
  const bookingId = await requestListingAs(resident, slot);
  const app = await renderApp({
    link: `bookings/${bookingId}`,
    user: provider,
  });
  app.dropNextCallableResponse();

  await app.press('Accept');

  await app.findByText('Accepted');
  expect(app.getByText(await readDisplayedCode(bookingId))).toBeOnTheScreen();
});

it('keeps the reason when a provider’s cancellation fails, and cancels on retry', async () => {
  const bookingId = await requestListingAs(resident, slot);
  await acceptAs(provider, bookingId);
  const app = await renderApp({
    link: `bookings/${bookingId}`,
    user: provider,
  });
  await app.press('Cancel');
  await app.fill('In your own words', 'I am in surgery.');

  app.setFunctionsReachable(false);
  await app.press('Cancel booking');
  await app.findByText(NETWORK_ERROR);
  app.setFunctionsReachable(true);
  await app.press('Cancel booking');

  expect(await app.findByText('“I am in surgery.”')).toBeOnTheScreen();
});

it('shows a requester’s cancellation when its response is lost', async () => {
  const bookingId = await requestListingAs(resident, slot);
  const app = await renderApp({
    link: `bookings/${bookingId}`,
    user: resident,
  });
  await app.press('Cancel');
  app.dropNextCallableResponse();

  await app.press('Cancel booking');

  expect(await app.findByText('You cancelled this booking.')).toBeOnTheScreen();
});

it('lists the most urgent request first in the inbox', async () => {
  const earlierRequester = await createTestUser();
  await requestListingAs(resident, slot);
  await requestListingAs(
    earlierRequester,
    { ...slot, startAt: slot.startAt + HOUR_MS },
    Date.now() - 20 * HOUR_MS,
  );

  const app = await renderApp({ link: INBOX_LINK, user: provider });

  await waitFor(() =>
    expect(getCallTargets(app)).toEqual([earlierRequester.name, resident.name]),
  );
});

it('shows the provider the accepted stays that a request overlaps', async () => {
  await createListing({
    id: 'hotel',
    categoryId: 'hotel',
    ownerId: provider.id,
  });
  const acceptedGuest = await createTestUser({ name: 'Rakib Hossain' });
  const stay = {
    listingId: 'hotel',
    startAt: slot.startAt,
    endAt: slot.startAt + 2 * DAY_MS,
  };
  await acceptAs(provider, await requestListingAs(acceptedGuest, stay));
  await requestListingAs(resident, { ...stay, startAt: stay.startAt + DAY_MS });

  const app = await renderApp({ link: INBOX_LINK, user: provider });

  expect(
    await app.findByText(/Already accepted for the same time: Rakib Hossain/),
  ).toBeOnTheScreen();
});

it('tells a third account that a booking is not available', async () => {
  const bookingId = await requestListingAs(resident, slot);

  const app = await renderApp({
    link: `bookings/${bookingId}`,
    user: await createTestUser(),
  });

  expect(
    await app.findByText('This booking is not available'),
  ).toBeOnTheScreen();
});

it('lists the affected bookings before it closes a date', async () => {
  const bookingId = await requestListingAs(resident, slot);
  const app = await renderApp({
    link: 'closed-dates?listingId=doctor',
    user: provider,
    device: { pickedDates: [date] },
  });

  await app.press('Close a date');
  expect(await app.findByText(resident.name)).toBeOnTheScreen();
  await app.press('Day off', 'radio');
  await app.press('Close this date');

  await app.findByText('Date closed');
  expect(await readBooking(bookingId)).toMatchObject({
    status: 'cancelled',
    reason: 'Day off',
  });
});

it('keeps a closure’s reason after a lost response, and the retry closes one date', async () => {
  const app = await renderApp({
    link: 'closed-dates?listingId=doctor',
    user: provider,
    device: { pickedDates: [date] },
  });
  await app.press('Close a date');
  await app.findByText('There are no bookings on this date.');
  await app.fill('In your own words', 'Training');
  app.dropNextCallableResponse();

  await app.press('Close this date');
  await app.findByText(NETWORK_ERROR);
  await app.press('Close this date');

  await app.findByText('Date closed');
  expect(await readRecords('availability')).toMatchObject([
    { date, closureReason: 'Training' },
  ]);
});

it('reopens a date on the retry after a failure', async () => {
  await closeDateAs(provider, { listingId: 'doctor' }, date);
  const app = await renderApp({
    link: 'closed-dates?listingId=doctor',
    user: provider,
  });

  app.setFunctionsReachable(false);
  await app.press(/^Reopen/);
  await app.findByText(NETWORK_ERROR);
  app.setFunctionsReachable(true);
  await app.press(/^Reopen/);

  expect(await app.findByText('No closed dates')).toBeOnTheScreen();
});

it('lists the provider’s listings when a closed dates link has unknown params', async () => {
  const app = await renderApp({
    link: 'closed-dates?source=sms',
    user: provider,
  });

  expect(await app.findByText(/Choose what to close/)).toBeOnTheScreen();
});

describe('an accepted booking', () => {
  let bookingId: string;
  let app: TestApp;

  beforeEach(async () => {
    bookingId = await requestListingAs(resident, slot);
    await acceptAs(provider, bookingId);
    app = await renderApp({ link: 'activity', user: resident });
    await waitForReminderCount(app, 1);
  });

  it('is cancelled by its requester after a confirmation', async () => {
    await app.press('Cancel');
    await app.press('Cancel booking');

    expect(
      await app.findByText('You cancelled this booking.'),
    ).toBeOnTheScreen();
  });

  it('counts as seen once My Bookings has shown it', async () => {
    await waitUntil(async () =>
      expect(
        (await readNotificationOfType('bookingAccepted'))?.seenAt,
      ).toBeGreaterThan(0),
    );
  });

  it('has a reminder 2 hours before its start that opens it', async () => {
    const [reminder] = app.device.scheduledNotifications.values();

    app.pressNotification(reminder.url);

    expect(reminder.showAt).toBe(slot.startAt - 2 * HOUR_MS);
    expect(await app.findByText('Rafi Islam')).toBeOnTheScreen();
  });

  it('loses its reminder when the provider cancels', async () => {
    await cancelAs(provider, bookingId);

    await waitForReminderCount(app, 0);
  });

  it('loses its reminder when booking notifications are muted', async () => {
    await writeRecord(`users/${resident.id}`, { mutedTopics: ['bookings'] });

    await waitForReminderCount(app, 0);
  });

  it('shows its reference code after a restart offline', async () => {
    const expectedCode = await readDisplayedCode(bookingId);

    app = await restartApp(app, {
      link: 'activity',
      device: { isConnected: false },
    });

    expect(await app.findByText(expectedCode)).toBeOnTheScreen();
  });
});

describe('a ticket', () => {
  const run = { departureId: 'launch', serviceDate: date };

  it('is accepted from the moderators’ queue', async () => {
    await createDeparture({ id: 'launch' });
    const bookingId = await requestTicketAs(resident, run);
    const app = await renderApp({
      link: 'ticket-queue',
      user: await createTestUser({ role: 'moderator' }),
    });

    await app.press('Accept');
    await app.press('By day', 'radio');
    await app.press(/Passenger list/);

    expect(
      await app.findByText(await readDisplayedCode(bookingId)),
    ).toBeOnTheScreen();
  });

  it('is found in the passenger list by its reference code', async () => {
    await createDeparture({ id: 'launch', managerId: provider.id });
    const otherPassenger = await createTestUser();
    const bookingId = await requestTicketAs(resident, run);
    await acceptAs(provider, bookingId);
    await acceptAs(provider, await requestTicketAs(otherPassenger, run));
    const app = await renderApp({
      link: `passengers/launch/${date}`,
      user: provider,
    });
    await app.findByText(otherPassenger.name);

    await app.fill(
      'Search',
      (await readDisplayedCode(bookingId)).toLowerCase(),
    );

    await waitFor(() => expect(getCallTargets(app)).toEqual([resident.name]));
  });
});
