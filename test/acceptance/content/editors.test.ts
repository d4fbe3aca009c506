import { waitFor } from '@testing-library/react-native';
import { DAY_MS, toTimestamp } from '../../../src/domain/time/dhakaTime';
import {
  loadStarterCategories,
  saveReferenceRecords,
} from '../../fixtures/directory';
import { readRecords } from '../../fixtures/documents';
import { createTestUser, type TestUser } from '../../fixtures/users';
import { renderApp, renderApps } from '../../support/renderApp';

let user: TestUser;

beforeEach(async () => {
  user = await createTestUser({ role: 'moderator' });
});

it('shows a new contact on an open Emergency screen without a refresh', async () => {
  const [moderatorApp, guestApp] = await renderApps(
    { user, link: 'moderation/contacts/edit' },
    { link: 'emergency' },
  );

  await moderatorApp.press('Hospital', 'radio');
  await moderatorApp.fill('Name', 'River Hospital');
  await moderatorApp.fill('Phone', '০৮৪১-৬৩০০০');
  await moderatorApp.press('Save');

  expect(
    await guestApp.findByText('084163000 · Whole district'),
  ).toBeOnTheScreen();
});

it('lists a contact confirmed over a year ago until the moderator confirms it', async () => {
  const contact = { type: 'police', phone: '01000000031' } as const;
  await saveReferenceRecords('emergencyContacts', [
    {
      ...contact,
      id: 'old',
      name: 'Old Station',
      confirmedAt: Date.now() - 366 * DAY_MS,
    },
    {
      ...contact,
      id: 'recent',
      name: 'Recent Station',
      confirmedAt: Date.now() - 364 * DAY_MS,
    },
  ]);
  const app = await renderApp({ user, link: 'moderation/contacts' });
  await app.press('Needs checking', 'radio');

  await app.press(/Old Station/);
  await app.press(/I checked this number today/, 'switch');
  await app.press('Save');

  await app.findByText('Needs checking');
  await waitFor(() => expect(app.queryAllByText(/Station/).length).toBe(0));
});

it('marks a confirmed contact as unconfirmed when its phone changes', async () => {
  await saveReferenceRecords('emergencyContacts', [
    {
      id: 'station',
      type: 'police',
      name: 'River Station',
      phone: '01000000031',
      confirmedAt: Date.now() - DAY_MS,
    },
  ]);
  const app = await renderApp({
    user,
    link: 'moderation/contacts/edit?recordId=station',
  });

  await app.fill('Phone', '01000000032');
  await app.press('Save');

  await app.findByText('Saved');
  expect(await readRecords('emergencyContacts')).toMatchObject([
    { phone: '01000000032', confirmedAt: null },
  ]);
});

it('saves one event at its Dhaka time when a lost response is retried', async () => {
  const app = await renderApp({
    user,
    link: 'moderation/events/edit',
    device: { pickedDates: ['2027-03-26'], pickedTimes: ['16:30'] },
  });
  await app.fill('Title', 'Independence Fair');
  await app.fill('Venue', 'Stadium');
  await app.press('Date: Choose');
  await app.press('Time: Choose');
  await app.findByText('4:30 pm');
  app.dropNextCallableResponse();

  await app.press('Save');
  await app.press('Try again');

  await app.findByText('Saved');
  expect(await readRecords('events')).toMatchObject([
    {
      title: 'Independence Fair',
      startsAt: toTimestamp('2027-03-26', '16:30'),
    },
  ]);
});

it('saves one contact when a lost response is retried', async () => {
  const app = await renderApp({ user, link: 'moderation/contacts/edit' });
  await app.press('Hospital', 'radio');
  await app.fill('Name', 'River Hospital');
  await app.fill('Phone', '01000000033');
  app.dropNextCallableResponse();

  await app.press('Save');
  await app.press('Try again');

  await app.findByText('Saved');
  expect(await readRecords('emergencyContacts')).toMatchObject([
    { name: 'River Hospital' },
  ]);
});

it('saves a guide with several steps', async () => {
  await loadStarterCategories();
  const app = await renderApp({ user, link: 'moderation/guides/edit' });

  await app.fill('Name', 'Open a shop');
  await app.press('Shown in: Choose');
  await app.press('Business', 'radio');
  await app.fill('Step 1', 'Find a room.');
  await app.press('Add a step');
  await app.fill('Step 2', 'Buy stock.');
  await app.press('Save');

  await app.findByText('Saved');
  expect(await readRecords('guides')).toMatchObject([
    {
      categoryId: 'business-support',
      steps: [{ text: 'Find a room.' }, { text: 'Buy stock.' }],
    },
  ]);
});

it('saves one guide when a lost response is retried', async () => {
  await loadStarterCategories();
  const app = await renderApp({ user, link: 'moderation/guides/edit' });
  await app.fill('Name', 'Open a shop');
  await app.press('Shown in: Choose');
  await app.press('Business', 'radio');
  await app.fill('Step 1', 'Find a room.');
  app.dropNextCallableResponse();

  await app.press('Save');
  await app.press('Try again');

  await app.findByText('Saved');
  expect(await readRecords('guides')).toMatchObject([{ name: 'Open a shop' }]);
});

it('saves one place when a lost response is retried', async () => {
  const app = await renderApp({ user, link: 'moderation/places/edit' });
  await app.fill('Name', 'Old Tower');
  await app.press('Area: Choose');
  await app.press('Kachua', 'radio');
  app.dropNextCallableResponse();

  await app.press('Save');
  await app.press('Try again');

  await app.findByText('Saved');
  expect(await readRecords('places')).toMatchObject([{ name: 'Old Tower' }]);
});

it('edits the history of a place', async () => {
  await saveReferenceRecords('places', [
    { id: 'tower', name: 'Old Tower', area: 'kachua' },
  ]);
  const app = await renderApp({ user, link: 'moderation/places' });

  await app.press(/Old Tower/);
  await app.fill('History', 'Built in 1770.');
  await app.press('Save');

  await app.findByText('Saved');
  expect(await readRecords('places')).toMatchObject([
    { id: 'tower', history: 'Built in 1770.' },
  ]);
});
