import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { FakeMapView } from '../../../dev/fakes/FakeMapView';
import { loadStarterCategories } from '../../fixtures/directory';
import { readRecords } from '../../fixtures/documents';
import { createTestUser, type TestUser } from '../../fixtures/users';
import {
  advanceToSummary,
  completeLocationStep,
  submitListingThroughScreens,
} from '../../support/postingFlow';
import { renderApp, restartApp, type TestApp } from '../../support/renderApp';

const link = 'post?categoryId=pharmacy';
let user: TestUser;

beforeEach(async () => {
  [user] = await Promise.all([
    createTestUser({ area: 'hajiganj' }),
    loadStarterCategories(),
  ]);
});

async function submitSummary(app: TestApp) {
  await app.press('Submit');
  await app.findByText('Pending');
}

function waitForStoredText(app: TestApp, text: string) {
  return waitFor(() =>
    expect(app.device.storage.get('storedValues')).toContain(text),
  );
}

it('submits a listing with the phone and area of the account', async () => {
  const app = await renderApp({ user });

  await submitListingThroughScreens(app, { title: 'Meghna Pharmacy' });

  expect(await readRecords('listings')).toMatchObject([
    {
      title: 'Meghna Pharmacy',
      categoryId: 'pharmacy',
      phone: user.phone,
      area: 'hajiganj',
      ...app.device.position,
    },
  ]);
});

it('accepts a phone and a price in Bangla digits', async () => {
  const app = await renderApp({ user, link: 'post?categoryId=land' });
  await app.press('For sale', 'radio');
  await app.fill('Phone', '+৮৮০ ১০০০-০০০০০১');
  await app.fill('Price', '১২,৫০,০০০');
  await app.findByText('12 lakh 50 thousand taka');

  await advanceToSummary(app);
  await submitSummary(app);

  expect(await readRecords('listings')).toMatchObject([
    { phone: '01000000001', priceBDT: 1_250_000, priceUnit: 'fixed' },
  ]);
});

it('selects a monthly price for a property that is for rent', async () => {
  const app = await renderApp({ user, link: 'post?categoryId=apartment' });

  await app.press('For rent', 'radio');
  await app.fill('Rent', '9000');

  expect(await app.findByRole('radio', { name: 'Per month' })).toBeChecked();
});

it('clears an optional choice on a second tap', async () => {
  const app = await renderApp({ user, link: 'post?categoryId=apartment' });
  await app.press(/^Family/, 'radio');

  await app.press(/^Family/, 'radio');

  expect(
    app.queryByRole('radio', { name: /^Family/, checked: true }),
  ).not.toBeOnTheScreen();
});

it('goes back from a group of categories to all categories', async () => {
  const app = await renderApp({ user, link: 'post' });
  await app.findByText('What are you posting?');
  await app.press('Hospitals');
  await app.findByText('Pharmacy');

  await app.press('Back');

  expect(app.queryByText('Pharmacy')).not.toBeOnTheScreen();
  expect(app.getByText('What are you posting?')).toBeOnTheScreen();
});

it('requires visiting hours of a doctor until they are added', async () => {
  const app = await renderApp({ user, link: 'post?categoryId=dentist' });
  await app.press('Next: photos');
  await app.findByText(/^Add the visiting hours/);

  await app.press('Fridays only');

  await waitFor(() =>
    expect(app.queryByText(/^Add the visiting hours/)).not.toBeOnTheScreen(),
  );
});

it('stores separate hours for Friday and the other days', async () => {
  const app = await renderApp({
    user,
    link: 'post?categoryId=dentist',
    device: { pickedTimes: ['10:00'] },
  });
  await app.press('Every day but Friday');
  await app.press('Add other hours');
  await app.press('From: 5:00 pm');
  await app.findByText('10:00 am');

  await advanceToSummary(app);
  await submitSummary(app);

  expect(await readRecords('listings')).toMatchObject([
    {
      hours: [
        { days: [6, 0, 1, 2, 3, 4], open: '17:00', close: '21:00' },
        { days: [5], open: '10:00', close: '21:00' },
      ],
    },
  ]);
});

it('sets the pin where the map is tapped', async () => {
  const app = await renderApp({ user, link });
  await app.press('Next: photos');
  await app.findByText('Tap the map where it is.');

  await act(async () =>
    app.UNSAFE_getByType(FakeMapView).props.onPress({ lat: 23.25, lng: 90.85 }),
  );

  expect(app.getByText('Pin set at 23.2500, 90.8500')).toBeOnTheScreen();
});

it('sets the pin from coordinates without a map or location', async () => {
  const app = await renderApp({
    user,
    link,
    device: { hasMap: false, locationPermission: 'denied' },
  });
  await app.press('Next: photos');
  await app.press('Use my location');
  await app.findByText(/^Location is not allowed/);

  await app.press('Enter coordinates');
  await app.fill('Latitude and longitude', '23.25, 90.85');
  await app.press('Set pin');

  expect(await app.findByText('Pin set at 23.2500, 90.8500')).toBeOnTheScreen();
});

it('creates one listing when a submission is retried after a lost response', async () => {
  const app = await renderApp({ user, link });
  await advanceToSummary(app);
  app.dropNextCallableResponse();
  await app.press('Submit');

  await app.press('Try again');

  await app.findByText('Pending');
  expect(await readRecords('listings')).toMatchObject([
    { title: 'Pharmacy, Hajiganj' },
  ]);
});

it('saves one draft with the input when a lost response is retried', async () => {
  const app = await renderApp({ user, link });
  await app.fill('Title', 'Meghna Pharmacy');
  app.dropNextCallableResponse();
  await app.press('Save draft');
  await app.findByText('Check your connection and try again.');

  await app.press('Save draft');

  await app.findByText('Draft');
  expect(await readRecords('listings')).toMatchObject([
    { draftValues: { title: 'Meghna Pharmacy' } },
  ]);
});

it('signs a guest in on submit and keeps the input', async () => {
  const app = await renderApp({ link });
  await app.fill('Title', 'Meghna Pharmacy');
  await app.fill('Phone', '01000000021');
  await advanceToSummary(app);

  await app.press('Submit');
  await app.press('Use email instead');
  await app.fill('Email', user.email);
  await app.fill('Password', user.password);
  await app.press('Sign in');

  await app.findByText('Pending');
  expect(await readRecords('listings')).toMatchObject([
    { title: 'Meghna Pharmacy', ownerId: user.id },
  ]);
});

it('updates a suggested title when the area changes', async () => {
  const app = await renderApp({ user, link });
  await app.press('Next: photos');

  await app.press('Area: Hajiganj');
  await app.press('Kachua', 'radio');
  await completeLocationStep(app);

  expect(app.getByText('Pharmacy, Kachua')).toBeOnTheScreen();
});

it('keeps a typed title when the category changes', async () => {
  const app = await renderApp({ user, link });
  await app.fill('Title', 'Meghna Store');

  await app.press('Category: Pharmacy');
  await app.press('Shops');
  await app.press('Grocery');

  await app.findByRole('button', { name: 'Category: Grocery' });
  expect(app.getByDisplayValue('Meghna Store')).toBeOnTheScreen();
});

it('keeps the remaining hours when the first period is removed', async () => {
  const app = await renderApp({ user, link });
  await app.press('Every day but Friday');
  await app.press('Add other hours');
  await app.press('24 hours', 'switch');

  fireEvent.press(
    app.getAllByRole('button', { name: 'Remove these hours' })[0],
  );
  await advanceToSummary(app);
  await submitSummary(app);

  expect(await readRecords('listings')).toMatchObject([
    { hours: [{ days: [5], open: '00:00', close: '00:00' }] },
  ]);
});

it('restores unsent input after the app is killed', async () => {
  let app = await renderApp({ user, link });
  await app.fill('Title', 'Meghna Pharmacy');
  await waitForStoredText(app, 'Meghna Pharmacy');

  app = await restartApp(app, { link: 'post' });

  expect(await app.findByDisplayValue('Meghna Pharmacy')).toBeOnTheScreen();
});

it('starts blank after a submission', async () => {
  const app = await renderApp({ user, link });
  await advanceToSummary(app);
  await waitForStoredText(app, 'Station Road');
  await submitSummary(app);

  await app.press('Post a listing');

  expect(await app.findByText('What are you posting?')).toBeOnTheScreen();
});

it('goes back through the steps, then asks before discarding the input', async () => {
  const app = await renderApp({ user, link });
  await app.press('Next: photos');
  await app.fill('Address', 'Station Road');
  await waitForStoredText(app, 'Station Road');

  await app.press('Back');
  await app.findByText('Tell people about it');
  await app.press('Back');
  await app.press('Discard');

  await waitFor(() =>
    expect(app.queryByText('Tell people about it')).not.toBeOnTheScreen(),
  );
  expect(app.device.storage.get('storedValues')).not.toContain('Station Road');
});

it('disables posting offline and says why', async () => {
  const app = await renderApp({ user, link });
  await advanceToSummary(app);

  app.setOnline(false);

  expect(await app.findByText(/Posting needs internet/)).toBeOnTheScreen();
  expect(app.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

it('reopens an incomplete draft as it was typed', async () => {
  const app = await renderApp({ user, link });
  await app.fill('Phone', '0100');
  await app.press('Save draft');
  await app.findByText('Draft');

  await app.press('Edit: Pharmacy, Hajiganj');

  expect(await app.findByDisplayValue('0100')).toBeOnTheScreen();
});
