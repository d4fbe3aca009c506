import { createListing, loadStarterCategories } from '../../fixtures/directory';
import { renderApp, restartApp } from '../../support/renderApp';

const link = 'listings/doctor';

beforeEach(async () => {
  await loadStarterCategories();
  await createListing({
    id: 'doctor',
    categoryId: 'doctor',
    title: 'Dr. Nusrat Jahan',
    description: 'Newborn care and vaccination.',
    phone: '01000000021',
    address: '14 Stadium Road',
    lat: 23.23,
    lng: 90.66,
    priceBDT: 700,
    photos: ['first', 'second'],
    hours: [{ days: [6, 0, 1, 2, 3, 4], open: '17:00', close: '20:00' }],
    attrs: { degrees: 'MBBS, FCPS' },
  });
});

it('shows the description, price, hours, address and the fields of the kind', async () => {
  const app = await renderApp({ link });

  for (const text of [
    'Newborn care and vaccination.',
    '৳700',
    'Sat to Thu',
    '5:00 pm – 8:00 pm',
    '14 Stadium Road',
    'MBBS, FCPS',
  ]) {
    expect(await app.findByText(text)).toBeOnTheScreen();
  }
});

it('opens directions to the pin', async () => {
  const app = await renderApp({ link });

  await app.press('Directions');

  expect(app.device.openedDestinations).toEqual([{ lat: 23.23, lng: 90.66 }]);
});

it('shares the title, phone and address as text', async () => {
  const app = await renderApp({ link });
  await app.findByText('14 Stadium Road');

  await app.press('Share');

  expect(app.device.sharedTexts[0]).toContain(
    'Dr. Nusrat Jahan\n01000000021\n14 Stadium Road, Chandpur Sadar, Chandpur',
  );
});

it('opens a photo in the full-screen viewer', async () => {
  const app = await renderApp({ link });

  await app.press('Photo 1 of 2');

  expect(await app.findByRole('button', { name: 'Close' })).toBeOnTheScreen();
  expect(app.getByLabelText('Photo 1 of 2').props.source.uri).toMatch(
    /first\/display$/,
  );
});

it('opens a bookmark from Services after a restart', async () => {
  let app = await renderApp({ link });
  await app.press('Save');

  app = await restartApp(app, { link: 'services' });
  await app.press('Saved');

  expect(await app.findByText('Dr. Nusrat Jahan')).toBeOnTheScreen();
});

it('says that a paused listing is no longer available', async () => {
  await createListing({ id: 'paused', status: 'paused' });

  const app = await renderApp({ link: 'listings/paused' });

  expect(
    await app.findByText('This listing is no longer available'),
  ).toBeOnTheScreen();
});
