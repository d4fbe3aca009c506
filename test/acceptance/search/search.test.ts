import { fireEvent, waitFor } from '@testing-library/react-native';
import { WEEKDAYS } from '../../../src/domain/time/dhakaTime';
import {
  createListing,
  loadStarterCategories,
  saveReferenceRecords,
} from '../../fixtures/directory';
import { getCallTargets } from '../../support/listQueries';
import { renderApp, restartApp, type TestApp } from '../../support/renderApp';

const PHARMACY = 'মায়ের দোয়া ফার্মেসি';
const TRANSPORT = 'মায়ের দোয়া পরিবহন';

beforeEach(async () => {
  await loadStarterCategories();
  await createListing({
    title: PHARMACY,
    area: 'hajiganj',
    lat: 23.25,
    lng: 90.85,
    hours: [{ days: [...WEEKDAYS], open: '00:00', close: '00:00' }],
  });
  await createListing({ title: TRANSPORT, categoryId: 'truck-rental' });
});

async function searchFor(text: string, link = 'search'): Promise<TestApp> {
  const app = await renderApp({ link });
  await app.fill('Search', text);
  return app;
}

function expectListings(app: TestApp, expectedTitles: string[]) {
  return waitFor(() => expect(getCallTargets(app)).toEqual(expectedTitles));
}

describe('results', () => {
  it('lists Bangla titles for a Latin query, nearest first', async () => {
    const app = await searchFor('mayer doa');

    await expectListings(app, [TRANSPORT, PHARMACY]);
  });

  it('adds a listing that is approved while the results are open', async () => {
    const app = await searchFor('oxygen');
    await app.findByText('Nothing found for “oxygen”');

    await createListing({
      title: 'জীবন ফার্মা',
      description: 'অক্সিজেন পাওয়া যায়',
    });

    await expectListings(app, ['জীবন ফার্মা']);
  });

  it('labels results that lack a query word', async () => {
    const app = await searchFor('mayer doa tailors');

    expect(await app.findByText(/These are the closest/)).toBeVisible();
  });

  it('opens Services from the no-result state', async () => {
    const app = await searchFor('helicopter');

    await app.press('Browse services');

    expect(await app.findByText('In the district')).toBeVisible();
  });
});

describe('filters', () => {
  it('filters by category', async () => {
    const app = await searchFor('mayer doa');

    await app.press('All services');
    await app.press('Vehicle hire', 'radio');

    await expectListings(app, [TRANSPORT]);
  });

  it('filters by area', async () => {
    const app = await searchFor('mayer doa');

    await app.press('Area');
    await app.press('Hajiganj', 'radio');

    await expectListings(app, [PHARMACY]);
  });

  it('filters by open now', async () => {
    const app = await searchFor('mayer doa');

    await app.press('Open now', 'checkbox');

    await expectListings(app, [PHARMACY]);
  });

  it("clears the link's category when it excludes every match", async () => {
    const app = await searchFor('mayer doa', 'search?categoryId=doctor');
    await app.findByText('2 listings match without the filters.');

    await app.press('Clear filters');

    await expectListings(app, [TRANSPORT, PHARMACY]);
  });
});

describe('shortcuts', () => {
  it('opens a matching category', async () => {
    const app = await searchFor('daktar');
    await app.findAllByText('See all');

    await app.press('Doctors');

    expect(await app.findByRole('radio', { name: 'Dentist' })).toBeVisible();
  });

  it('opens Schedules with the mode that the query names', async () => {
    const app = await searchFor('ট্রেন');

    await app.press('Train schedule');

    expect(
      await app.findByRole('tab', { name: 'Train', selected: true }),
    ).toBeVisible();
  });

  it('opens a matching place', async () => {
    await saveReferenceRecords('places', [
      {
        id: 'rupsha',
        name: 'রূপসা জমিদার বাড়ি',
        area: 'faridganj',
        history: 'An old estate.',
      },
    ]);
    const app = await searchFor('jomidar bari');

    await app.press('রূপসা জমিদার বাড়ি');

    expect(await app.findByText('An old estate.')).toBeVisible();
  });

  it('calls a matching contact', async () => {
    await saveReferenceRecords('emergencyContacts', [
      { id: 'kachua', type: 'police', name: 'কচুয়া থানা', phone: '01000000001' },
    ]);
    const app = await searchFor('kachua thana');

    await app.press('Call কচুয়া থানা');

    await waitFor(() =>
      expect(app.device.dialledPhones).toEqual(['01000000001']),
    );
  });

  it('finds a helpline on a first launch without a network', async () => {
    const app = await renderApp({
      link: 'search',
      device: { isConnected: false },
    });

    await app.fill('Search', 'agun');

    expect(await app.findByText('Fire Service hotline')).toBeVisible();
  });
});

describe('recent searches', () => {
  it('repeats a search whose result was opened before a restart', async () => {
    const firstApp = await searchFor('hajiganj pharmacy');
    await firstApp.press(new RegExp(`^${PHARMACY}`));
    await firstApp.findByText(/Station Road/);
    const app = await restartApp(firstApp, { link: 'search' });

    await app.press('hajiganj pharmacy');

    await expectListings(app, [PHARMACY]);
  });

  it('clears the submitted searches', async () => {
    const app = await searchFor('mayer doa');
    fireEvent(app.getByRole('searchbox'), 'submitEditing');
    await app.fill('Search', '');

    await app.press('Clear all');

    expect(app.queryByText('Recent searches')).not.toBeOnTheScreen();
  });
});
