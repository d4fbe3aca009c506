import { getStateFromPath } from '@react-navigation/native';
import { fireEvent, waitFor } from '@testing-library/react-native';
import { getNotificationPath } from '../../../src/domain/notifications/notification';
import { createLinking } from '../../../src/navigation/linking';
import { readRecord } from '../../fixtures/documents';
import {
  createNotification,
  readNotifications,
} from '../../fixtures/notifications';
import { createTestUser, type TestUser } from '../../fixtures/users';
import { renderApp, restartApp, type TestApp } from '../../support/renderApp';

const LISTING_APPROVAL = {
  type: 'listingApproved',
  subjectId: 'listing-1',
  subjectTitle: 'Meghna Pharmacy',
} as const;

let user: TestUser;

function waitForAlerts({ device }: TestApp, expectedBodies: string[]) {
  return waitFor(() =>
    expect(device.shownNotifications.map(({ body }) => body)).toEqual(
      expectedBodies,
    ),
  );
}

function waitForUnseenCount(expectedCount: number) {
  return waitFor(async () => {
    const notifications = await readNotifications();
    expect(notifications.filter(({ seenAt }) => seenAt === null)).toHaveLength(
      expectedCount,
    );
  });
}

/** Presses a control before the phone notices that its network is gone, then reconnects. */
async function pressDuringOutage(app: TestApp, label: string) {
  const control = await app.findByLabelText(label);
  app.setBackendReachable(false);
  fireEvent.press(control);
  app.setOnline(false);
  await app.findByText(/You are offline/);
  app.setOnline(true);
}

beforeEach(async () => {
  user = await createTestUser();
});

describe('the list', () => {
  beforeEach(async () => {
    await createNotification(user);
    await createNotification(user, LISTING_APPROVAL);
  });

  it('opens from the bell, which counts the unseen notifications', async () => {
    const app = await renderApp({ user });

    await app.press('Notifications, 2 new');

    expect(await app.findByText('Your booking was accepted')).toBeOnTheScreen();
  });

  it("opens a notification's subject and marks only that one as seen", async () => {
    const app = await renderApp({ user, link: 'notifications' });

    await app.press(/Meghna Pharmacy/);

    expect(
      await app.findByRole('heading', { name: /^My listings$/i }),
    ).toBeOnTheScreen();
    await waitForUnseenCount(1);
  });

  it('marks every notification as seen', async () => {
    const app = await renderApp({ user, link: 'notifications' });

    await app.press('Mark all as read');

    await waitForUnseenCount(0);
    expect(app.queryByText('New')).not.toBeOnTheScreen();
  });

  it('marks every notification as seen once a cut connection returns', async () => {
    const app = await renderApp({ user, link: 'notifications' });

    await pressDuringOutage(app, 'Mark all as read');

    await waitForUnseenCount(0);
  });

  it('asks a guest to sign in', async () => {
    const app = await renderApp();

    await app.press('Notifications');

    expect(await app.findByText('Sign in to continue')).toBeOnTheScreen();
  });
});

describe('a local notification', () => {
  it('is shown with the link to its booking', async () => {
    const app = await renderApp({ user });

    await createNotification(user);

    await waitFor(() =>
      expect(app.device.shownNotifications).toMatchObject([
        {
          title: 'Your booking was accepted',
          url: 'mohona://bookings/booking-1',
        },
      ]),
    );
  });

  it('is not shown again after a restart', async () => {
    await createNotification(user);
    const firstApp = await renderApp({ user });
    await waitForAlerts(firstApp, ['Dr. Rahman']);

    const app = await restartApp(firstApp);
    await createNotification(user, LISTING_APPROVAL);

    await waitForAlerts(app, ['Dr. Rahman', 'Meghna Pharmacy']);
  });

  it('is shown again when a newer notification replaces it', async () => {
    await createNotification(user);
    const app = await renderApp({ user });
    await waitForAlerts(app, ['Dr. Rahman']);

    await createNotification(user);

    await waitForAlerts(app, ['Dr. Rahman', 'Dr. Rahman']);
  });

  it('is not shown for a muted topic', async () => {
    const mutedUser = await createTestUser({ mutedTopics: ['bookings'] });
    const app = await renderApp({ user: mutedUser });

    await createNotification(mutedUser);
    await createNotification(mutedUser, LISTING_APPROVAL);

    await waitForAlerts(app, ['Meghna Pharmacy']);
  });

  it('is not shown while its subject is on screen', async () => {
    const app = await renderApp({ user, link: 'my-listings' });
    await createNotification(user, LISTING_APPROVAL);
    await waitForUnseenCount(0);

    await createNotification(user);

    await waitForAlerts(app, ['Dr. Rahman']);
  });

  it('links to a registered screen for every topic', async () => {
    const { adapters } = await renderApp();
    const { config } = createLinking(adapters.notifications);
    const types = [
      'bookingAccepted',
      'listingApproved',
      'messageReceived',
      'interestReceived',
      'bloodRequested',
    ] as const;

    const routes = types.map(type =>
      getStateFromPath(
        getNotificationPath({ type, subjectId: 'id-1' }),
        config,
      )?.routes.at(-1),
    );

    expect(routes).toMatchObject([
      { params: { bookingId: 'id-1' } },
      { name: 'MyListings' },
      { params: { threadId: 'id-1' } },
      { name: 'Matrimony', params: { tab: 'interests' } },
      { params: { requestId: 'id-1' } },
    ]);
  });
});

describe('the settings', () => {
  it.each([
    { label: 'Messages', expectedTopics: ['blood', 'messages'] },
    { label: 'Blood', expectedTopics: [] },
  ])(
    'write mutedTopics $expectedTopics when $label is toggled',
    async ({ label, expectedTopics }) => {
      const mutedUser = await createTestUser({ mutedTopics: ['blood'] });
      const app = await renderApp({
        user: mutedUser,
        link: 'notifications/settings',
      });

      await app.press(label, 'switch');

      await waitFor(async () =>
        expect(await readRecord(`users/${mutedUser.id}`)).toMatchObject({
          mutedTopics: expectedTopics,
        }),
      );
    },
  );

  it('write a toggled topic once a cut connection returns', async () => {
    const app = await renderApp({ user, link: 'notifications/settings' });

    await pressDuringOutage(app, 'Messages');

    await waitFor(async () =>
      expect(await readRecord(`users/${user.id}`)).toMatchObject({
        mutedTopics: ['messages'],
      }),
    );
  });

  it('open the system settings when the permission is blocked', async () => {
    const app = await renderApp({
      user,
      link: 'notifications/settings',
      device: { notificationPermission: 'blocked' },
    });

    await app.press('Settings');

    expect(app.device.openedUrls).toEqual(['app-settings:']);
  });

  it('hide the prompt once the permission is granted', async () => {
    const app = await renderApp({
      user,
      link: 'notifications/settings',
      device: { notificationPermission: 'denied' },
    });
    await app.findByText(/turned off on this phone/);
    app.device.notificationPermission = 'granted';

    await app.press('Turn on');

    await waitFor(() =>
      expect(app.queryByText(/turned off on this phone/)).not.toBeOnTheScreen(),
    );
  });
});
