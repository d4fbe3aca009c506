import {
  addDays,
  getDhakaDate,
  getWeekday,
  toTimestamp,
} from '../../../src/domain/time/dhakaTime';
import { requestTicketAs } from '../../fixtures/bookings';
import { writeRecord } from '../../fixtures/documents';
import { createDeparture } from '../../fixtures/schedules';
import { createTestUser } from '../../fixtures/users';
import { renderApp, restartApp, type TestApp } from '../../support/renderApp';

const THURSDAY = 4;
const today = getDhakaDate(Date.now());
const nextThursday = addDays(today, 7 + THURSDAY - getWeekday(today));
const nextFriday = addDays(nextThursday, 1);
const thursdayMorning = toTimestamp(nextThursday, '09:00');

function getLaunchOptions(now = thursdayMorning) {
  return { link: 'schedules', adapters: { clock: { now: () => now } } };
}

async function selectOrigin(app: TestApp, stopName: string) {
  await app.press(/^From/);
  await app.press(stopName, 'radio');
}

async function holdThursdaySeats(departureId: string, seats: number) {
  await requestTicketAs(
    await createTestUser(),
    { departureId, serviceDate: nextThursday, originStopId: 'mohonpur', seats },
    thursdayMorning,
  );
}

it("shows a departure's operator, times, duration, fare and seats", async () => {
  await createDeparture();

  const app = await renderApp(getLaunchOptions());

  for (const text of [
    'MV Test',
    '9:00 pm',
    '5:00 am',
    'Next day',
    '8 hours',
    '৳200',
    '10 seats left',
  ]) {
    expect(await app.findByText(text)).toBeOnTheScreen();
  }
});

it("expands a departure's route stops", async () => {
  await createDeparture();
  const app = await renderApp(getLaunchOptions());

  await app.press(/3 ghats/);

  expect(app.getByText('Mohonpur')).toBeOnTheScreen();
  expect(app.getByText('12:30 am')).toBeOnTheScreen();
});

describe('a Thursday 21:00 launch that calls at Mohonpur at 00:30', () => {
  beforeEach(async () => {
    const { id } = await createDeparture({ daysOfWeek: [THURSDAY] });
    await holdThursdaySeats(id, 7);
  });

  it("is listed on Friday for that stop, with Thursday's seats", async () => {
    const app = await renderApp(getLaunchOptions());

    await app.press('Tomorrow', 'radio');
    await selectOrigin(app, 'Mohonpur');

    expect(await app.findByText('12:30 am')).toBeOnTheScreen();
    expect(await app.findByText('3 seats left')).toBeOnTheScreen();
    expect(app.getByText('Fare for the full route')).toBeOnTheScreen();
  });

  it("ends Thursday's list for that stop, under its own heading", async () => {
    const app = await renderApp(getLaunchOptions());

    await selectOrigin(app, 'Mohonpur');

    expect(await app.findByText(/^After midnight/)).toBeOnTheScreen();
  });
});

it('opens the ticket request from Book', async () => {
  await createDeparture();
  const app = await renderApp(getLaunchOptions());

  await app.press('Book seats: MV Test, 9:00 pm');

  expect(
    await app.findByRole('button', { name: 'Add a seat' }),
  ).toBeOnTheScreen();
});

it('shows the reason for a closed date instead of Book', async () => {
  const { id } = await createDeparture();
  await writeRecord(`availability/departure_${id}_${nextThursday}`, {
    isClosed: true,
    closureReason: 'Dense fog',
  });

  const app = await renderApp(getLaunchOptions());

  expect(await app.findByText('Dense fog')).toBeOnTheScreen();
  expect(app.queryByText('Book seats')).not.toBeOnTheScreen();
});

it('dials the counter of a departure without seatsTotal', async () => {
  await createDeparture({ seatsTotal: null });
  const app = await renderApp(getLaunchOptions());

  await app.press('Call MV Test, 01000-000300');

  expect(app.device.dialledPhones).toEqual(['01000000300']);
});

it('offers the next running day', async () => {
  await createDeparture({ daysOfWeek: [getWeekday(nextFriday)] });
  const app = await renderApp(getLaunchOptions());

  await app.press('Next trip: Tomorrow');

  expect(await app.findByText('MV Test')).toBeOnTheScreen();
});

it('lists the trips of a date from the calendar', async () => {
  const pickedDate = addDays(nextThursday, 10);
  await createDeparture({ daysOfWeek: [getWeekday(pickedDate)] });
  const app = await renderApp({
    ...getLaunchOptions(),
    device: { pickedDates: [pickedDate] },
  });

  await app.press('Date');

  expect(await app.findByText('MV Test')).toBeOnTheScreen();
});

it('reports no direct service after swapping a one-way route', async () => {
  await createDeparture();
  const app = await renderApp(getLaunchOptions());

  await app.press('Swap the two stops');

  expect(await app.findByText('No direct service')).toBeOnTheScreen();
});

it('finds a stop by its name in the other language', async () => {
  await createDeparture();
  const app = await renderApp(getLaunchOptions());

  await app.press(/^From/);
  await app.fill('Search', 'মোহনপুর');

  expect(app.getByRole('radio', { name: 'Mohonpur' })).toBeOnTheScreen();
  expect(app.queryByRole('radio', { name: 'Sadarghat' })).not.toBeOnTheScreen();
});

it('shows the last route without seat counts after an offline restart', async () => {
  await createDeparture({ daysOfWeek: [THURSDAY] });
  const onlineApp = await renderApp(getLaunchOptions());
  await selectOrigin(onlineApp, 'Mohonpur');
  await onlineApp.findByText('10 seats left');

  const app = await restartApp(onlineApp, {
    ...getLaunchOptions(),
    device: { isConnected: false },
  });

  expect(
    await app.findByRole('button', { name: 'Book seats: MV Test, 12:30 am' }),
  ).toBeDisabled();
  expect(app.getByText(/booking need a connection/)).toBeOnTheScreen();
  expect(app.queryByText(/seats left/)).not.toBeOnTheScreen();
});

it('shows an empty state for a mode without departures', async () => {
  await createDeparture();
  const app = await renderApp(getLaunchOptions());

  await app.press('Bus', 'tab');

  expect(await app.findByText('No bus times yet')).toBeOnTheScreen();
});

it("ignores a link's unknown mode", async () => {
  await createDeparture();

  const app = await renderApp({
    ...getLaunchOptions(),
    link: 'schedules?mode=plane',
  });

  expect(await app.findByText('MV Test')).toBeOnTheScreen();
});
