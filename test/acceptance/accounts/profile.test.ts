import { fireEvent } from '@testing-library/react-native';
import type { User } from '../../../src/domain/accounts/user';
import { deleteAccountContract } from '../../../src/domain/deletion/contracts';
import { callAs } from '../../fixtures/callables';
import { readRecord } from '../../fixtures/documents';
import { createTestUser } from '../../fixtures/users';
import { sendChatMessage } from '../../support/chatActions';
import { renderApp } from '../../support/renderApp';
import { setUpSmsInbox } from '../../support/smsInbox';
import { waitUntil } from '../../support/waitUntil';

const inbox = setUpSmsInbox();

async function openProfile(overrides: Partial<User> = {}) {
  const user = await createTestUser(overrides);
  const app = await renderApp({ link: 'profile', user });
  await app.findByText(user.name);
  return { app, user, readUser: () => readRecord<User>(`users/${user.id}`) };
}

it('saves a new name', async () => {
  const { app, readUser } = await openProfile();
  await app.press('Edit profile');

  await app.fill('Your name', ' Mitu Akter ');
  await app.press('Save');

  expect(await app.findByText('Mitu Akter')).toBeOnTheScreen();
  expect(await readUser()).toMatchObject({ name: 'Mitu Akter' });
});

it('keeps a new name while the connection is cut, and saves it on reconnection', async () => {
  const user = await createTestUser();
  const app = await renderApp({ link: 'profile/edit', user });
  await app.fill('Your name', 'Mitu Akter');

  app.setBackendReachable(false);
  fireEvent.press(app.getByRole('button', { name: 'Save' }));
  await app.findByRole('button', { name: 'Save', busy: true });
  expect(app.getByDisplayValue('Mitu Akter')).toBeOnTheScreen();
  app.setBackendReachable(true);

  expect(await app.findByText('Your profile is saved')).toBeOnTheScreen();
});

it.each([
  { description: 'adds a first number', phone: null },
  { description: 'changes the number', phone: '01000000002' },
])('$description with a code', async ({ phone }) => {
  const { app } = await openProfile({ phone });
  await app.press(/Mobile number/);

  await app.fill('Mobile number', '01000000001');
  await app.press('Send code');
  await app.fill('6-digit code', await inbox.waitForCode('01000000001'));

  expect(await app.findByText('01000-000001')).toBeOnTheScreen();
});

it('shows the new number when the response to its code is lost', async () => {
  const { app } = await openProfile({ phone: null });
  await app.press(/Mobile number/);
  await app.fill('Mobile number', '01000000001');
  await app.press('Send code');
  await app.findByText('Enter the code');

  app.dropNextCallableResponse();
  await app.fill('6-digit code', await inbox.waitForCode('01000000001'));

  expect(await app.findByText('Verified number')).toBeOnTheScreen();
});

it('switches the language of the app and of the account', async () => {
  const { app, readUser } = await openProfile();

  await app.press(/Language/);
  await app.press('বাংলা', 'radio');

  expect(await app.findByText('আমার পোস্ট')).toBeOnTheScreen();
  await waitUntil(async () =>
    expect(await readUser()).toMatchObject({ language: 'bn' }),
  );
});

it('saves the language of the phone to the account at sign-in', async () => {
  const { readUser } = await openProfile({ language: 'bn' });

  await waitUntil(async () =>
    expect(await readUser()).toMatchObject({ language: 'en' }),
  );
});

it.each([
  { role: 'resident', expectedRows: [] },
  { role: 'moderator', expectedRows: ['Moderation'] },
  { role: 'support', expectedRows: ['Support queue'] },
] as const)(
  'shows the role $role the staff rows $expectedRows',
  async ({ role, expectedRows }) => {
    const { app } = await openProfile({ role });

    expect(
      ['Moderation', 'Support queue'].filter(name =>
        app.queryByRole('button', { name }),
      ),
    ).toEqual(expectedRows);
  },
);

it('lets a suspended account appeal to Support', async () => {
  const { app } = await openProfile({ accountState: 'suspended' });
  expect(app.getByText(/Your account is suspended/)).toBeOnTheScreen();

  await app.press('Appeal to Support');
  await sendChatMessage(app, 'This is a mistake');

  expect(await app.findByLabelText('Sent')).toBeOnTheScreen();
});

it('removes the account from the phone at sign-out', async () => {
  const { app, user } = await openProfile();

  await app.press('Sign out');
  await app.press('Yes, sign out');

  await app.findByRole('button', { name: 'Sign in' });
  const { storage, secureStorage } = app.device;
  expect([...storage.values(), ...secureStorage.values()].join()).not.toContain(
    user.id,
  );
});

describe('Delete my account', () => {
  it('deletes the account after a confirmation and signs out', async () => {
    const { app, readUser } = await openProfile();
    await app.press('Delete my account');

    await app.press('Delete account');
    await app.press('Delete permanently');
    await app.findByText('Your account is closed');
    await app.press('Back');

    expect(
      await app.findByRole('button', { name: 'Sign in' }),
    ).toBeOnTheScreen();
    expect(await readUser()).toMatchObject({ accountState: 'deleting' });
  });

  it('shows a failed request and succeeds on a retry', async () => {
    const { app } = await openProfile();
    await app.press('Delete my account');
    app.setFunctionsReachable(false);
    await app.press('Delete account');
    await app.press('Delete permanently');
    await app.findByText('Check your connection and try again.');

    app.setFunctionsReachable(true);
    await app.press('Delete account');
    await app.press('Delete permanently');

    expect(await app.findByText('Your account is closed')).toBeOnTheScreen();
  });

  it('confirms the deletion when the response is lost', async () => {
    const app = await renderApp({
      link: 'profile/delete',
      user: await createTestUser(),
    });
    await app.press('Delete account');

    app.dropNextCallableResponse();
    await app.press('Delete permanently');

    expect(await app.findByText('Your account is closed')).toBeOnTheScreen();
  });

  it('signs out when the account is deleted on another device', async () => {
    const { app, user } = await openProfile();

    await callAs(user, deleteAccountContract, {});

    expect(
      await app.findByRole('button', { name: 'Sign in' }),
    ).toBeOnTheScreen();
  });
});
