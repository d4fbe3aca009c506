import { addDays, getDhakaDate } from '../../../src/domain/time/dhakaTime';
import { readBooking, requestTicketAs } from '../../fixtures/bookings';
import { saveReferenceRecords } from '../../fixtures/directory';
import { readRecords } from '../../fixtures/documents';
import { createDeparture } from '../../fixtures/schedules';
import { createTestUser } from '../../fixtures/users';
import { TEST_STOPS } from '../../support/departures';
import { renderApp, type TestApp } from '../../support/renderApp';

const EDITOR_LINK = 'moderation/departures/edit?departureId=launch';
const NETWORK_ERROR = 'Check your connection and try again.';

async function renderAsModerator(link: string): Promise<TestApp> {
  return renderApp({ link, user: await createTestUser({ role: 'moderator' }) });
}

async function fillRouteStop(
  app: TestApp,
  position: number,
  stopName: string,
  time: string,
) {
  await app.press(`Stop ${position}: Choose`);
  await app.press(stopName, 'radio');
  app.device.pickedTimes.push(time);
  await app.press(`Time at stop ${position}: Choose`);
}

async function confirmDeletion(app: TestApp) {
  await app.press('Delete');
  await app.press('Yes, delete');
}

async function requestSeat(passengerName: string): Promise<string> {
  return requestTicketAs(await createTestUser({ name: passengerName }), {
    departureId: 'launch',
    serviceDate: addDays(getDhakaDate(Date.now()), 3),
  });
}

it('adds one stop when the first response is lost', async () => {
  const app = await renderAsModerator('moderation/stops');
  await app.press('Launch', 'tab');
  await app.press('Add a stop');
  await app.fill('Name', 'Haimchar');
  app.dropNextCallableResponse();

  await app.press('Save');
  await app.press('Try again');

  await app.findByText('Saved');
  expect(await readRecords('stops')).toMatchObject([
    { name: 'Haimchar', mode: 'launch' },
  ]);
});

it('deletes a stop on the retry after a lost response', async () => {
  await saveReferenceRecords('stops', TEST_STOPS.slice(0, 1));
  const app = await renderAsModerator('moderation/stops/edit?stopId=chandpur');
  app.dropNextCallableResponse();

  await confirmDeletion(app);
  await app.findByText(NETWORK_ERROR);
  await confirmDeletion(app);

  await app.findByText('Deleted');
  expect(await readRecords('stops')).toEqual([]);
});

it('explains why a stop in use cannot be deleted, with the operator’s English name', async () => {
  await createDeparture({ operator: 'এমভি টেস্ট', operatorEn: 'MV Test' });
  const app = await renderAsModerator('moderation/stops/edit?stopId=mohonpur');

  await confirmDeletion(app);

  expect(await app.findByText(/^MV Test uses this stop/)).toBeOnTheScreen();
});

it('adds one departure with its manager when the first response is lost', async () => {
  await saveReferenceRecords('stops', TEST_STOPS);
  const manager = await createTestUser();
  const app = await renderAsModerator('moderation/departures');
  await app.press('Launch', 'tab');
  await app.press('Add a departure');
  await app.fill('Operator', 'MV Night');
  await app.fill('Route name', 'To Dhaka');
  await fillRouteStop(app, 1, 'Chandpur', '23:00');
  await fillRouteStop(app, 2, 'Sadarghat', '03:00');
  await app.fill('Lowest fare', '২০০');
  await app.press('Add a class');
  await app.fill('Class 1', 'Deck');
  await app.fill('Seats for Mohona', '30');
  await app.fill('Phone of the account that answers requests', manager.phone!);
  app.dropNextCallableResponse();

  await app.press('Save');
  await app.press('Try again');

  await app.findByText('Saved');
  expect(await readRecords('departures')).toMatchObject([
    {
      mode: 'launch',
      operator: 'MV Night',
      stopIds: ['chandpur', 'sadarghat'],
      times: ['23:00', '03:00'],
      fareClasses: [{ name: 'Deck', fareBDT: 200 }],
      seatsTotal: 30,
    },
  ]);
  expect(await readRecords('departureManagers')).toMatchObject([
    { managerId: manager.id },
  ]);
});

it('keeps the manager when a stop is removed', async () => {
  const { id: managerId } = await createTestUser();
  await createDeparture({ id: 'launch', managerId });
  const app = await renderAsModerator(EDITOR_LINK);

  await app.press('Remove stop 2');
  await app.press('Save');

  await app.findByText('Saved');
  expect(await readRecords('departures')).toMatchObject([
    { stopIds: ['chandpur', 'sadarghat'], times: ['21:00', '05:00'] },
  ]);
  expect(await readRecords('departureManagers')).toMatchObject([{ managerId }]);
});

describe('an edit that invalidates a booking', () => {
  let bookingId: string;
  let app: TestApp;

  async function removeQuota() {
    await app.fill('Seats for Mohona', '');
    await app.press('Save');
    await app.findByText('Rina Akter');
  }

  beforeEach(async () => {
    await createDeparture({ id: 'launch' });
    bookingId = await requestSeat('Rina Akter');
    app = await renderAsModerator(EDITOR_LINK);
  });

  it('changes nothing when the list of bookings is dismissed', async () => {
    await removeQuota();

    await app.press('Close');

    await app.findByRole('button', { name: 'Save', disabled: false });
    expect((await readBooking(bookingId)).status).toBe('pending');
    expect(await readRecords('departures')).toMatchObject([{ seatsTotal: 10 }]);
  });

  it('closes the editor without the discard prompt after saving', async () => {
    await removeQuota();
    await app.press('Fewer seats are available', 'radio');

    await app.press('Cancel bookings and save');

    expect(await app.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
    expect(app.queryByText('Discard your changes?')).not.toBeOnTheScreen();
  });

  it('lists a booking that arrived meanwhile before cancelling it', async () => {
    await removeQuota();
    const lateBookingId = await requestSeat('Kamal Uddin');
    await app.press('Fewer seats are available', 'radio');

    await app.press('Cancel bookings and save');
    await app.findByText('Kamal Uddin');
    await app.press('Cancel bookings and save');

    await app.findByText('Saved');
    expect((await readBooking(lateBookingId)).status).toBe('cancelled');
  });

  it.each([
    { operation: 'save', startEdit: removeQuota, expectedToast: 'Saved' },
    {
      operation: 'delete',
      startEdit: confirmDeletion,
      expectedToast: 'Deleted',
    },
  ])(
    'keeps the reason for the retry when the response to $operation is lost',
    async ({ operation, startEdit, expectedToast }) => {
      await startEdit(app);
      await app.fill('In your own words', 'Engine repair');
      app.dropNextCallableResponse();

      await app.press(`Cancel bookings and ${operation}`);
      await app.findByText(NETWORK_ERROR);
      await app.press(`Cancel bookings and ${operation}`);

      await app.findByText(expectedToast);
      expect((await readBooking(bookingId)).reason).toBe('Engine repair');
      expect(await readRecords('notifications')).toHaveLength(1);
    },
  );

  it('cancels the booking with the reason on deletion', async () => {
    await confirmDeletion(app);
    await app.press('This service has stopped', 'radio');

    await app.press('Cancel bookings and delete');

    await app.findByText('Deleted');
    expect(await readBooking(bookingId)).toMatchObject({
      status: 'cancelled',
      reason: 'This service has stopped',
    });
  });
});
