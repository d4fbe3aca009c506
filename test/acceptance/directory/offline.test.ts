import { waitFor } from '@testing-library/react-native';
import { HOUR_MS, toTimestamp } from '../../../src/domain/time/dhakaTime';
import {
  createListing,
  deleteReferenceRecord,
  loadStarterCategories,
  saveReferenceRecords,
} from '../../fixtures/directory';
import { deleteRecord } from '../../fixtures/documents';
import { pullToRefresh } from '../../support/listQueries';
import { renderApp, restartApp, type TestApp } from '../../support/renderApp';

const OFFLINE_BANNER = 'You are offline. Last updated: Today, 8:12 am';

let now: number;
let app: TestApp;
const adapters = { clock: { now: () => now } };

function restartOffline(link: string) {
  return restartApp(app, { link, adapters, device: { isConnected: false } });
}

beforeEach(async () => {
  await loadStarterCategories();
  await saveReferenceRecords('emergencyContacts', [
    {
      id: 'police',
      type: 'police',
      name: 'Sadar Police',
      phone: '01000000013',
    },
    {
      id: 'fire',
      type: 'fire',
      name: 'Sadar Fire Station',
      phone: '01000000014',
    },
  ]);
  await createListing({
    id: 'meghna',
    title: 'Meghna Pharmacy',
    phone: '01000000015',
  });
  now = toTimestamp('2027-03-01', '08:12');
  app = await renderApp({ link: 'emergency', adapters });
  await waitFor(() =>
    expect(app.device.storage.has('cache:listingIndex')).toBe(true),
  );
  now += 2 * HOUR_MS;
});

it('acceptance 9: lists the contacts with their saved time after a restart in airplane mode', async () => {
  app = await restartOffline('emergency');

  expect(await app.findByText('Sadar Police')).toBeOnTheScreen();
  expect(await app.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
});

it('keeps the contacts and their cachedAt after a refresh while offline', async () => {
  app.setOnline(false);

  await pullToRefresh(app);

  expect(app.getByText('Sadar Police')).toBeOnTheScreen();
  expect(app.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
});

it('shows the offline banner on a network that carries no traffic', async () => {
  app.setBackendReachable(false);

  expect(
    await app.findByText(OFFLINE_BANNER, {}, { timeout: 60_000 }),
  ).toBeOnTheScreen();
});

it('browses a category and calls after a restart without a network', async () => {
  app = await restartOffline('categories/health');

  await app.press(/^Meghna Pharmacy/);
  await app.press('Call now');

  expect(app.device.dialledPhones).toEqual(['01000000015']);
});

it('searches after a restart without a network', async () => {
  app = await restartOffline('search');

  await app.fill('Search', 'meghna');

  expect(await app.findByText('Meghna Pharmacy')).toBeOnTheScreen();
});

it('removes a contact from the cache when the server deletes it', async () => {
  await deleteReferenceRecord('emergencyContacts', 'police');
  await waitFor(() =>
    expect(app.queryByText('Sadar Police')).not.toBeOnTheScreen(),
  );

  app = await restartOffline('emergency');

  await app.findByText('Sadar Fire Station');
  expect(app.queryByText('Sadar Police')).not.toBeOnTheScreen();
});

it('removes a listing from the cache when the server deletes it', async () => {
  await deleteRecord('listings/meghna');

  await waitFor(() =>
    expect([...app.device.storage.values()].join()).not.toContain(
      'Meghna Pharmacy',
    ),
  );
});

it('downloads the changes that were made while the phone was offline', async () => {
  app.setOnline(false);
  await saveReferenceRecords('emergencyContacts', [
    {
      id: 'hospital',
      type: 'hospital',
      name: 'New Hospital',
      phone: '01000000016',
    },
  ]);

  app.setOnline(true);

  expect(await app.findByText('New Hospital')).toBeOnTheScreen();
});

it.each([
  ['truncated', (value: string) => value.slice(0, -5)],
  ['of another shape', (value: string) => value.replace(/\n.*/s, '\n[null,7]')],
  ['not JSON', () => '\u0000corrupt'],
])(
  'downloads a cached piece again when it is %s',
  async (_description, corruptValue) => {
    const { storage } = app.device;
    for (const [key, value] of storage) {
      if (/^cache:\w+:/.test(key)) {
        storage.set(key, corruptValue(value));
      }
    }

    app = await restartApp(app, { link: 'categories/health' });

    expect(await app.findByText('Meghna Pharmacy')).toBeOnTheScreen();
  },
);

it('shows downloaded data when the storage is full', async () => {
  const storage = {
    getItem: async () => null,
    setItem: () => Promise.reject(new Error('database or disk is full')),
    removeItem: async () => {},
  };

  app = await renderApp({ link: 'emergency', adapters: { storage } });

  expect(await app.findByText('Sadar Police')).toBeOnTheScreen();
});
