/** Actions without a form. Each form's cut connection is tested with its feature. */
import { fireEvent, waitFor } from '@testing-library/react-native';
import { createDonor } from '../../fixtures/blood';
import { createListing, loadStarterCategories } from '../../fixtures/directory';
import { readRecords } from '../../fixtures/documents';
import {
  createAcceptedInterest,
  createBride,
  createGroom,
  performInterestAction,
} from '../../fixtures/matrimony';
import { createBlock, createThread } from '../../fixtures/messages';
import {
  addReports,
  createModerator,
  createOwnedListing,
  createSuspendedUser,
} from '../../fixtures/moderation';
import { createTestUser } from '../../fixtures/users';
import { renderApp, type TestApp } from '../../support/renderApp';

const title = 'Meghna Pharmacy';

async function pressWithLostResponse(
  app: TestApp,
  callableName: string,
  name: string,
  role = 'button',
) {
  app.dropNextCallableResponse(callableName);
  await app.press(name, role);
  await app.findByText('Check your connection and try again.');
}

/** Presses the topmost control called `name` before the app can detect the cut. */
async function pressWhileDisconnected(
  app: TestApp,
  name: string,
  role = 'button',
) {
  const controls = await app.findAllByRole(role, { name, disabled: false });
  app.setBackendReachable(false);
  fireEvent.press(controls.at(-1)!);
  app.setBackendReachable(true);
}

describe('after a lost response', () => {
  it('shows a withdrawn listing as a draft', async () => {
    const user = await createTestUser();
    await createListing({ title, ownerId: user.id, status: 'pending' });
    const app = await renderApp({ user, link: 'my-listings' });
    await app.press(`Withdraw: ${title}`);

    await pressWithLostResponse(app, 'saveListingDraft', 'Make it a draft');

    expect(await app.findByText('Draft')).toBeOnTheScreen();
  });

  it('removes a deleted unclaimed listing from its list', async () => {
    await createListing({ title, ownerId: null });
    const app = await renderApp({
      user: await createModerator(),
      link: 'unclaimed-listings',
    });
    await app.press(`Delete: ${title}`);

    await pressWithLostResponse(
      app,
      'deleteUnclaimedListing',
      'Delete listing',
    );

    expect(await app.findByText('No unclaimed listings')).toBeOnTheScreen();
  });

  it.each([
    { action: 'Dismiss', callableName: 'dismissReports', reportCount: 1 },
    { action: 'Restore', callableName: 'restoreListing', reportCount: 3 },
  ])(
    'records a retried "$action" of a reported listing once',
    async ({ action, callableName, reportCount }) => {
      await loadStarterCategories();
      await createOwnedListing({ id: 'shop', title });
      await addReports('shop', reportCount);
      const app = await renderApp({
        user: await createModerator(),
        link: 'moderation/reports',
      });
      await app.press(new RegExp(title));
      await pressWithLostResponse(app, callableName, action);

      await app.press(action);

      await app.findByText('No listings are reported');
      expect(await readRecords('auditLog')).toHaveLength(1);
    },
  );

  it('removes a restored account from the suspended accounts', async () => {
    await createSuspendedUser();
    const app = await renderApp({
      user: await createModerator(),
      link: 'moderation/suspended',
    });
    await app.press('Restore account');

    await pressWithLostResponse(app, 'restoreAccount', 'Yes, restore');

    expect(await app.findByText('No accounts are suspended')).toBeOnTheScreen();
  });

  it.each([
    ['Accept: Tanvir', 'Yes, accept'],
    ['Decline: Tanvir', 'Yes, decline'],
  ])('no longer offers "%s"', async (answer, confirmation) => {
    const [bride, groom] = await Promise.all([createBride(), createGroom()]);
    await performInterestAction(groom, 'send', bride);
    const app = await renderApp({
      user: bride,
      link: 'matrimony?tab=interests',
    });
    await app.press(answer);

    await pressWithLostResponse(app, 'updateInterest', confirmation);

    expect(
      await app.findByText('No interest is waiting for your answer'),
    ).toBeOnTheScreen();
  });

  it('hides the phone of a withdrawn interest', async () => {
    const [bride, groom] = await Promise.all([createBride(), createGroom()]);
    await createAcceptedInterest(groom, bride);
    const app = await renderApp({
      user: groom,
      link: `matrimony/members/${bride.memberId}`,
    });
    await app.press('Withdraw: Sadia');

    await pressWithLostResponse(app, 'updateInterest', 'Yes, withdraw');

    expect(await app.findByText('Phone shown once accepted')).toBeOnTheScreen();
  });

  it('hides a blocked member', async () => {
    const [bride, groom] = await Promise.all([createBride(), createGroom()]);
    const app = await renderApp({
      user: groom,
      link: `matrimony/members/${bride.memberId}`,
    });
    await app.findByText('20 of 20 interests left today');
    await app.press('Block');

    await pressWithLostResponse(app, 'blockMember', 'Yes, block');

    expect(
      await app.findByText('This profile is not available'),
    ).toBeOnTheScreen();
  });

  it('shows a hidden matrimony profile as hidden', async () => {
    const app = await renderApp({
      user: await createBride(),
      link: 'matrimony?tab=profile',
    });

    await pressWithLostResponse(
      app,
      'setMatrimonyVisibility',
      'Show my profile',
      'switch',
    );

    expect(
      await app.findByRole('switch', { checked: false }),
    ).toBeOnTheScreen();
  });

  it('shows the introduction in place of a deleted matrimony profile', async () => {
    const app = await renderApp({
      user: await createBride(),
      link: 'matrimony?tab=profile',
    });
    await app.press('Delete matrimony profile');

    await pressWithLostResponse(app, 'deleteMatrimonyProfile', 'Delete');

    expect(await app.findByText('Create my profile')).toBeOnTheScreen();
  });

  it('removes an unblocked person from the blocked people', async () => {
    const user = await createTestUser();
    await createBlock({
      scope: 'chat',
      blockerId: user.id,
      blockedId: 'karim',
      label: 'Karim',
    });
    const app = await renderApp({ user, link: 'blocked-people' });
    await app.press('Unblock Karim');
    await app.findByText('They will be able to message you again.');

    await pressWithLostResponse(app, 'deleteBlock', 'Unblock');

    expect(
      await app.findByText('You have not blocked anyone'),
    ).toBeOnTheScreen();
  });

  it('shows a resolved support thread as resolved', async () => {
    const [resident, agent] = await Promise.all([
      createTestUser(),
      createTestUser({ role: 'support' }),
    ]);
    const thread = await createThread({
      resident,
      messages: [[agent, 'Is it fixed?']],
    });
    const app = await renderApp({ user: agent, link: `threads/${thread.id}` });

    await pressWithLostResponse(app, 'resolveSupportThread', 'Mark resolved');

    expect(await app.findByText('Resolved')).toBeOnTheScreen();
  });
});

describe('once a cut connection returns', () => {
  it('resumes a paused listing', async () => {
    const user = await createTestUser();
    await createListing({
      title,
      ownerId: user.id,
      status: 'paused',
      pausedBy: 'owner',
    });
    const app = await renderApp({ user, link: 'my-listings' });

    await pressWhileDisconnected(app, `Resume: ${title}`);

    await app.findByText('The listing is public again');
    expect(await readRecords('listings')).toMatchObject([
      { status: 'approved' },
    ]);
  });

  it('records a donation', async () => {
    const app = await renderApp({
      user: await createDonor(),
      link: 'blood?tab=profile',
    });
    await app.press('I donated today');

    await pressWhileDisconnected(app, 'Yes, I donated');

    await app.findByText('Thank you for donating');
    expect(await readRecords('donorProfiles')).toMatchObject([
      { lastDonatedAt: expect.any(Number) },
    ]);
  });

  it('stores a change of donor availability', async () => {
    const app = await renderApp({
      user: await createDonor(),
      link: 'blood?tab=profile',
    });

    await pressWhileDisconnected(app, 'Available to donate', 'switch');

    await waitFor(async () =>
      expect(await readRecords('donorProfiles')).toMatchObject([
        { available: false },
      ]),
    );
  });

  it('deletes a donor profile', async () => {
    const app = await renderApp({
      user: await createDonor(),
      link: 'blood?tab=profile',
    });
    await app.press('Delete donor profile');

    await pressWhileDisconnected(app, 'Delete');

    await app.findByText('Deleted');
    expect(await readRecords('donorProfiles')).toEqual([]);
  });
});
