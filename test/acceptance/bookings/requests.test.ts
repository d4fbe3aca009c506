import { fireEvent, waitFor } from '@testing-library/react-native';
import type { Booking } from '../../../src/domain/bookings/booking';
import { SLOT_DURATION_MS } from '../../../src/domain/bookings/slots';
import {
  addDays,
  DAY_MS,
  getDhakaDate,
  getDhakaTime,
  HOUR_MS,
  MINUTE_MS,
  toTimestamp,
} from '../../../src/domain/time/dhakaTime';
import { createLanguageFormatter } from '../../../src/i18n/formatter';
import {
  closeDateAs,
  requestListingAs,
  requestTicketAs,
} from '../../fixtures/bookings';
import { createListing } from '../../fixtures/directory';
import { readRecords } from '../../fixtures/documents';
import { createDeparture } from '../../fixtures/schedules';
import { createTestUser, type TestUser } from '../../fixtures/users';
import { renderApp, type TestApp } from '../../support/renderApp';
import { setUpSmsInbox } from '../../support/smsInbox';

const { formatDayMonth, formatTime } = createLanguageFormatter('en');
const date = getDhakaDate(Date.now() + 3 * DAY_MS);
const NOTE_LABEL = 'Note for the doctor';
const NETWORK_ERROR = 'Check your connection and try again.';
const smsInbox = setUpSmsInbox();

let provider: TestUser;
let resident: TestUser;

/** Opens a date or time field and waits until it shows the queued value. */
async function pickValue(app: TestApp, label: string) {
  await app.press(`${label}: Choose`);
  await app.findByLabelText(new RegExp(`^${label}: (?!Choose)`));
}

beforeEach(async () => {
  [provider, resident] = await Promise.all([
    createTestUser(),
    createTestUser(),
  ]);
});

describe('a doctor', () => {
  const link = 'listings/doctor/book';
  const startAt = Date.parse(`${date}T10:15:00+06:00`);

  /** Presses the day, then the earliest slot that shows the time of `slotAt`. */
  async function chooseSlot(app: TestApp, slotAt: number) {
    const day = formatDayMonth(getDhakaDate(slotAt), 'long');
    const [time] = formatTime(getDhakaTime(slotAt)).split(' ');
    fireEvent.press(await app.findByLabelText(new RegExp(` ${day}$`)));
    fireEvent.press((await app.findAllByText(time))[0]);
  }

  async function fillForm(app: TestApp, slotAt = startAt) {
    await chooseSlot(app, slotAt);
    await app.fill('Patient’s name', 'Rafi Islam');
    await app.fill('Patient’s age in years', '৪');
    await app.fill(NOTE_LABEL, 'Fever for 3 days');
  }

  it('acceptance 3: rejects a slot 30 minutes ahead and shows a slot 2 hours ahead as pending', async () => {
    await createListing({
      id: 'doctor',
      categoryId: 'doctor',
      ownerId: provider.id,
    });
    const app = await renderApp({ link, user: resident });
    const nextSlotAt =
      Math.ceil(Date.now() / SLOT_DURATION_MS) * SLOT_DURATION_MS;

    await fillForm(app, nextSlotAt + 30 * MINUTE_MS);
    await app.press('Send request');
    expect(
      await app.findByText('Choose a time at least 1 hour from now.'),
    ).toBeOnTheScreen();

    await chooseSlot(app, nextSlotAt + 2 * HOUR_MS);
    await app.press('Send request');
    expect(await app.findByText('Pending')).toBeOnTheScreen();
  });

  describe('with morning hours', () => {
    beforeEach(() =>
      createListing({
        id: 'doctor',
        categoryId: 'doctor',
        ownerId: provider.id,
        hours: [{ days: [0, 1, 2, 3, 4, 5, 6], open: '10:00', close: '11:00' }],
      }),
    );

    it('books the Dhaka slot from a phone in another time zone', async () => {
      const app = await renderApp({ link, user: resident });
      expect(new Date(startAt).getHours()).not.toBe(10);

      await fillForm(app);
      await app.press('Send request');

      await app.findByText('Pending');
      expect(await readRecords<Booking>('bookings')).toMatchObject([
        { startAt, patient: { name: 'Rafi Islam', age: 4 } },
      ]);
    });

    it('says that the slot was just taken, disables it and keeps the note', async () => {
      const app = await renderApp({ link, user: resident });
      await fillForm(app);
      await requestListingAs(await createTestUser(), {
        listingId: 'doctor',
        startAt,
      });

      await app.press('Send request');

      expect(
        await app.findByText(/This slot was just taken/),
      ).toBeOnTheScreen();
      await waitFor(() =>
        expect(app.getByLabelText('Morning 10:15')).toBeDisabled(),
      );
      expect(app.getByDisplayValue('Fever for 3 days')).toBeOnTheScreen();
    });

    it('keeps the input after a lost response, and the retry makes one booking', async () => {
      const app = await renderApp({ link, user: resident });
      await fillForm(app);
      app.dropNextCallableResponse();

      await app.press('Send request');
      await app.findByText(NETWORK_ERROR);
      await app.press('Try again');

      await app.findByText('Pending');
      expect(await readRecords('bookings')).toMatchObject([
        { note: 'Fever for 3 days' },
      ]);
    });

    it('sends a guest’s request after sign-in', async () => {
      const app = await renderApp({ link });
      await fillForm(app);

      await app.press('Send request');
      await app.fill('Mobile number', resident.phone!);
      await app.press('Send code');
      await app.fill(
        '6-digit code',
        await smsInbox.waitForCode(resident.phone!),
      );

      await app.findByText('Pending');
      expect(await readRecords('bookings')).toMatchObject([
        { requesterId: resident.id, note: 'Fever for 3 days' },
      ]);
    });

    it('disables the request offline and says why', async () => {
      const app = await renderApp({ link, user: resident });
      await chooseSlot(app, startAt);

      app.setOnline(false);

      expect(
        await app.findByText(/Booking needs a connection/),
      ).toBeOnTheScreen();
      expect(app.getByLabelText('Send request')).toBeDisabled();
    });
  });
});

describe('a stay', () => {
  const checkOutDate = addDays(date, 2);
  const expectedPeriod = {
    startAt: toTimestamp(date, '14:00'),
    endAt: toTimestamp(checkOutDate, '11:00'),
  };
  let app: TestApp;

  beforeEach(async () => {
    await createListing({
      id: 'hotel',
      categoryId: 'hotel',
      ownerId: provider.id,
      attrs: { checkInTime: '14:00', checkOutTime: '11:00' },
    });
    app = await renderApp({
      link: 'listings/hotel/book',
      user: resident,
      device: { pickedDates: [date, checkOutDate] },
    });
    await pickValue(app, 'Check-in date');
    await pickValue(app, 'Check-out date');
  });

  it('lasts from the hotel’s check-in time to its check-out time', async () => {
    await app.press('Send request');

    await app.findByText('Pending');
    expect(await readRecords('bookings')).toMatchObject([expectedPeriod]);
  });

  it('keeps its dates after a lost response, and the retry makes one booking', async () => {
    app.dropNextCallableResponse();

    await app.press('Send request');
    await app.findByText(NETWORK_ERROR);
    await app.press('Try again');

    await app.findByText('Pending');
    expect(await readRecords('bookings')).toMatchObject([expectedPeriod]);
  });
});

it('rejects a rental that ends before it starts', async () => {
  await createListing({
    id: 'car',
    categoryId: 'car-rental',
    ownerId: provider.id,
  });
  const app = await renderApp({
    link: 'listings/car/book',
    device: { pickedDates: [date, date], pickedTimes: ['15:00', '09:00'] },
  });

  for (const label of [
    'Start date',
    'Start time',
    'Return date',
    'Return time',
  ]) {
    await pickValue(app, label);
  }
  await app.press('Send request');

  expect(
    await app.findByText('The end must come after the start.'),
  ).toBeOnTheScreen();
});

describe('a ticket', () => {
  const link = `tickets/launch/${date}/chandpur/sadarghat`;

  it('acceptance 6: shows "no seats" when a pending request holds both seats', async () => {
    await createDeparture({ id: 'launch', seatsTotal: 2 });
    await requestTicketAs(await createTestUser(), {
      departureId: 'launch',
      serviceDate: date,
      seats: 2,
    });
    const app = await renderApp({ link, user: resident });

    await app.press('Send request');

    expect(
      await app.findByText('No seats are left on this date.'),
    ).toBeOnTheScreen();
  });

  it('keeps the class and seats after a lost response, and the retry makes one booking', async () => {
    await createDeparture({
      id: 'launch',
      seatsTotal: 2,
      fareClasses: [
        { name: 'Deck', nameEn: '', fareBDT: 200 },
        { name: 'Cabin', nameEn: '', fareBDT: 900 },
      ],
    });
    const app = await renderApp({ link, user: resident });
    await app.press(/^Cabin/, 'radio');
    await app.press('Add a seat');
    app.dropNextCallableResponse();

    await app.press('Send request');
    await app.findByText(NETWORK_ERROR);
    await app.press('Try again');

    await app.findByText('Pending');
    expect(await readRecords('bookings')).toMatchObject([
      { seats: 2, priceBDT: 1800 },
    ]);
  });

  it('shows no seat count on a closed date', async () => {
    await createDeparture({ id: 'launch', managerId: provider.id });
    const app = await renderApp({ link });
    await app.findByText('10 seats left');

    await closeDateAs(provider, { departureId: 'launch' }, date);

    await waitFor(() =>
      expect(app.queryByText('10 seats left')).not.toBeOnTheScreen(),
    );
  });

  it('is requested without a class once the departure has none', async () => {
    await createDeparture({
      id: 'launch',
      fareClasses: [{ name: 'Deck', nameEn: '', fareBDT: 200 }],
    });
    const app = await renderApp({ link, user: resident });
    await app.findByText('Total ৳200');
    await createDeparture({ id: 'launch', fareBDT: 250 });
    await app.findByText('Total ৳250');

    await app.press('Send request');

    expect(await app.findByText('Pending')).toBeOnTheScreen();
  });

  it('asks for notification permission only after the request is sent', async () => {
    await createDeparture({ id: 'launch' });
    const app = await renderApp({ link, user: resident });
    const requestPermission = jest.spyOn(
      app.adapters.notifications,
      'requestPermission',
    );
    await app.findByText('10 seats left');
    expect(requestPermission).not.toHaveBeenCalled();

    await app.press('Send request');

    await app.findByText('Pending');
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });
});
