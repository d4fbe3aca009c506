import { waitFor } from '@testing-library/react-native';
import { toTimestamp } from '../../../src/domain/time/dhakaTime';
import { createListing, loadStarterCategories } from '../../fixtures/directory';
import { getCallTargets } from '../../support/listQueries';
import { renderApp } from '../../support/renderApp';

const link = 'categories/health';
const positionInKachua = { lat: 23.35, lng: 90.89 };

beforeEach(async () => {
  await loadStarterCategories();
  await createListing({
    title: 'Kachua Store',
    area: 'kachua',
    lat: 23.354,
    lng: 90.89,
  });
  await createListing({
    title: 'Sadar Store',
    area: 'chandpur-sadar',
    hours: [{ days: [4], open: '18:00', close: '02:00' }],
  });
  await createListing({
    title: 'Hajiganj Centre',
    categoryId: 'hospital',
    area: 'hajiganj',
    lat: 23.25,
    lng: 90.85,
  });
});

describe('location', () => {
  it('sorts by distance and shows the distance when permission is granted', async () => {
    const app = await renderApp({
      link,
      device: { position: positionInKachua },
    });

    await app.findByText('Kachua · 440 m');

    expect(getCallTargets(app)).toEqual([
      'Kachua Store',
      'Hajiganj Centre',
      'Sadar Store',
    ]);
  });

  it('acceptance 10: sorts by area name and disables "near me" when location is denied', async () => {
    const app = await renderApp({
      link,
      device: { locationPermission: 'denied', position: positionInKachua },
    });

    await app.findByText(/Sorted by area/);

    expect(getCallTargets(app)).toEqual([
      'Sadar Store',
      'Hajiganj Centre',
      'Kachua Store',
    ]);
    expect(app.getByRole('checkbox', { name: 'Near me' })).toBeDisabled();
  });

  it('shows distances once the user grants permission from the prompt', async () => {
    const app = await renderApp({
      link,
      device: { locationPermission: 'denied', position: positionInKachua },
    });
    await app.findByText(/Sorted by area/);
    app.device.locationAnswer = 'granted';

    await app.press('Allow');

    expect(await app.findByText('Kachua · 440 m')).toBeOnTheScreen();
  });

  it('opens the system settings when permission is blocked', async () => {
    const app = await renderApp({
      link,
      device: { locationPermission: 'blocked' },
    });

    await app.press('Settings');

    expect(app.device.openedUrls).toEqual(['app-settings:']);
  });

  it('sorts from a picked area when location is unavailable', async () => {
    const app = await renderApp({ link, device: { position: null } });

    await app.press('Choose area');
    await app.press('Hajiganj', 'radio');

    expect(getCallTargets(app)).toEqual([
      'Hajiganj Centre',
      'Kachua Store',
      'Sadar Store',
    ]);
  });
});

describe('filters', () => {
  it('filters by sub-category', async () => {
    const app = await renderApp({ link });

    await app.press(/^Hospital/, 'radio');

    await waitFor(() =>
      expect(getCallTargets(app)).toEqual(['Hajiganj Centre']),
    );
  });

  it('filters by area', async () => {
    const app = await renderApp({ link });

    await app.press('Area');
    await app.press('Kachua', 'radio');

    await waitFor(() => expect(getCallTargets(app)).toEqual(['Kachua Store']));
  });

  it('lists Thursday 18:00–02:00 as open on Friday at 01:00 in Dhaka, on a phone in another zone', async () => {
    const clock = { now: () => toTimestamp('2027-01-15', '01:00') };
    const app = await renderApp({ link, adapters: { clock } });

    await app.press('Open now', 'checkbox');

    await waitFor(() => expect(getCallTargets(app)).toEqual(['Sadar Store']));
  });

  it('restores every row when filters without a match are cleared', async () => {
    const app = await renderApp({ link });
    await app.press('Area');
    await app.press('Haimchar', 'radio');

    await app.press('Clear filters');

    await waitFor(() => expect(getCallTargets(app)).toHaveLength(3));
  });
});

describe('map', () => {
  it('shows the card of a tapped pin', async () => {
    const app = await renderApp({ link });

    await app.press('Map');
    await app.press('Kachua Store');

    expect(getCallTargets(app)).toEqual(['Kachua Store']);
  });

  it('opens listings at one coordinate as a list', async () => {
    await createListing({
      title: 'Upstairs Store',
      area: 'kachua',
      lat: 23.354,
      lng: 90.89,
    });
    const app = await renderApp({ link });

    await app.press('Map');
    await app.press('2 places here');

    expect(getCallTargets(app).sort()).toEqual([
      'Kachua Store',
      'Upstairs Store',
    ]);
  });

  it('offers no map in a build without a Maps key', async () => {
    const app = await renderApp({ link, device: { hasMap: false } });

    await app.findByText('Sadar Store');

    expect(app.queryByRole('button', { name: 'Map' })).not.toBeOnTheScreen();
  });
});
