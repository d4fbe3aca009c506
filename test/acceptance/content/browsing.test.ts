import { waitFor } from '@testing-library/react-native';
import { STARTER_GUIDES } from '../../../src/domain/guides/starterGuides';
import { toTimestamp } from '../../../src/domain/time/dhakaTime';
import {
  createListing,
  deleteReferenceRecord,
  loadStarterCategories,
  saveReferenceRecords,
} from '../../fixtures/directory';
import { getCallTargets, sortByListOrder } from '../../support/listQueries';
import { renderApp, restartApp, type TestApp } from '../../support/renderApp';

async function openOffline(link: string): Promise<TestApp> {
  const app = await renderApp();
  await waitFor(() =>
    expect(app.device.storage.has('cache:listingIndex')).toBe(true),
  );
  return restartApp(app, { link, device: { isConnected: false } });
}

describe('places', () => {
  beforeEach(() =>
    saveReferenceRecords('places', [
      {
        id: 'tower',
        name: 'Old Tower',
        area: 'kachua',
        history: 'Built in 1770.',
        lat: 23.32,
        lng: 90.9,
      },
    ]),
  );

  it('shows the history offline with the time of the last update', async () => {
    const app = await openOffline('places');

    await app.press(/Old Tower/);

    expect(await app.findByText('Built in 1770.')).toBeOnTheScreen();
    expect(app.getByText(/You are offline. Last updated/)).toBeOnTheScreen();
  });

  it('lists restaurants and hotels by their distance from the place', async () => {
    await loadStarterCategories();
    await createListing({ categoryId: 'restaurant', title: 'Town Kitchen' });
    await createListing({
      categoryId: 'restaurant',
      title: 'Tower Kitchen',
      area: 'kachua',
      lat: 23.321,
      lng: 90.9,
    });
    await createListing({ categoryId: 'hotel', title: 'Town Inn' });

    const app = await renderApp({ link: 'places/tower' });

    await app.findByText('Restaurant · Kachua · 110 m');
    expect(getCallTargets(app)).toEqual([
      'Tower Kitchen',
      'Town Kitchen',
      'Town Inn',
    ]);
  });
});

describe('events', () => {
  const clock = { now: () => toTimestamp('2027-01-11', '10:00') };
  const fair = {
    id: 'fair',
    type: 'event',
    title: 'Show: fair',
    venue: 'Stadium',
    startsAt: toTimestamp('2027-01-13', '16:00'),
  } as const;
  let app: TestApp;

  function getTitles(): string[] {
    return sortByListOrder(app.getAllByText(/^Show: /)).map(
      title => title.props.children,
    );
  }

  async function setFairReminder() {
    await app.press(/Show: fair/);
    await app.press('Remind me');
    await app.findByText('Cancel reminder');
  }

  beforeEach(async () => {
    await saveReferenceRecords('events', [
      fair,
      {
        ...fair,
        id: 'concert',
        type: 'concert',
        title: 'Show: concert',
        startsAt: toTimestamp('2027-01-10', '19:00'),
      },
      {
        ...fair,
        id: 'film',
        type: 'cinema',
        title: 'Show: film',
        startsAt: toTimestamp('2027-01-20', '18:00'),
      },
    ]);
    app = await renderApp({ link: 'events', adapters: { clock } });
    await app.findByText('Show: fair');
  });

  it('lists the newest first and marks the ended one', () => {
    expect(getTitles()).toEqual(['Show: film', 'Show: fair', 'Show: concert']);
    expect(app.getByRole('button', { name: 'Ended' })).toHaveTextContent(
      /Show: concert/,
    );
  });

  it.each([
    ['Cinema', 'radio', ['Show: film']],
    ['This week', 'checkbox', ['Show: fair', 'Show: concert']],
  ])('filters by the %s chip', async (label, role, expectedTitles) => {
    await app.press(label, role);

    await waitFor(() => expect(getTitles()).toEqual(expectedTitles));
  });

  it('shares the title, time and venue', async () => {
    await app.press(/Show: fair/);
    await app.press('Share');

    expect(app.device.sharedTexts).toEqual([
      'Show: fair\n13 January 2027 · Wednesday · 4:00 pm\nStadium',
    ]);
  });

  it('schedules a reminder an hour before the start', async () => {
    await setFairReminder();

    expect(app.device.scheduledNotifications.get('event:fair')).toMatchObject({
      showAt: toTimestamp('2027-01-13', '15:00'),
      url: 'mohona://events/fair',
    });
  });

  it('moves the reminder when the event is rescheduled', async () => {
    await setFairReminder();

    await saveReferenceRecords('events', [
      { ...fair, startsAt: toTimestamp('2027-01-14', '16:00') },
    ]);

    await waitFor(() =>
      expect(app.device.scheduledNotifications.get('event:fair')?.showAt).toBe(
        toTimestamp('2027-01-14', '15:00'),
      ),
    );
  });

  it('cancels the reminder when the event is moved into the past', async () => {
    await setFairReminder();

    await saveReferenceRecords('events', [
      { ...fair, startsAt: toTimestamp('2027-01-01', '16:00') },
    ]);

    await waitFor(() => expect(app.device.scheduledNotifications.size).toBe(0));
  });

  it('cancels the reminder when the event is deleted', async () => {
    await setFairReminder();

    await deleteReferenceRecord('events', 'fair');

    await waitFor(() => expect(app.device.scheduledNotifications.size).toBe(0));
  });
});

it('opens a guide offline from the top of its category', async () => {
  await loadStarterCategories();
  await saveReferenceRecords('guides', STARTER_GUIDES);
  const app = await openOffline('categories/business-support');

  await app.press(/Get a trade licence/);

  expect(
    await app.findByText('Decide the name, type and address of the business.'),
  ).toBeOnTheScreen();
});

it("lists the administration's contacts with the user's area first", async () => {
  const phone = '01000000031';
  await saveReferenceRecords('emergencyContacts', [
    {
      id: 'a',
      type: 'admin',
      name: 'Faridganj Office',
      phone,
      area: 'faridganj',
    },
    { id: 'b', type: 'admin', name: 'District Office', phone },
    { id: 'c', type: 'admin', name: 'Kachua Office', phone, area: 'kachua' },
    { id: 'd', type: 'police', name: 'Kachua Police', phone, area: 'kachua' },
  ]);
  const app = await renderApp({
    link: 'services',
    device: { position: { lat: 23.35, lng: 90.89 } },
  });

  await app.press('Local government');

  await waitFor(() =>
    expect(getCallTargets(app)).toEqual([
      'Kachua Office',
      'District Office',
      'Faridganj Office',
    ]),
  );
});
