import { auth } from '../../../functions/src/core/admin';
import { MINUTE_MS } from '../../../src/domain/time/dhakaTime';
import { createWrongCode, readResetRecipients } from '../../fixtures/accounts';
import { readRecords } from '../../fixtures/documents';
import { createTestUser } from '../../fixtures/users';
import { renderApp, restartApp, type TestApp } from '../../support/renderApp';
import { setUpSmsInbox } from '../../support/smsInbox';

const phone = '01000000001';
const NETWORK_ERROR = 'Check your connection and try again.';
const inbox = setUpSmsInbox();

async function openSignIn(): Promise<TestApp> {
  const app = await renderApp({ link: 'profile' });
  await app.press('Sign in');
  return app;
}

async function requestCode(app: TestApp, typedPhone = phone) {
  await app.fill('Mobile number', typedPhone);
  await app.press('Send code');
}

async function enterCode(app: TestApp) {
  await app.fill('6-digit code', await inbox.waitForCode(phone));
}

async function enterCredentials(app: TestApp, email: string, password: string) {
  await app.press('Use email instead');
  await app.fill('Email', email);
  await app.fill('Password', password);
}

async function fillRegistration(app: TestApp) {
  await app.fill('Your name', 'Mitu Akter');
  await app.press(/^Area:/);
  await app.press('Kachua', 'radio');
  await app.press(/^I accept/, 'checkbox');
}

describe('by phone', () => {
  it('opens an account and returns to the screen that asked for it', async () => {
    const app = await openSignIn();

    await requestCode(app, '+৮৮০ ১০০০-০০০০০১');
    await enterCode(app);
    await fillRegistration(app);
    await app.press('Create account');

    expect(await app.findByText('Verified number')).toBeOnTheScreen();
    expect(await readRecords('users')).toMatchObject([
      { name: 'Mitu Akter', area: 'kachua', phone },
    ]);
  });

  it('keeps the session after a restart', async () => {
    const user = await createTestUser({ phone });
    let app = await openSignIn();
    await requestCode(app);
    await enterCode(app);
    await app.findByText(user.name);

    app = await restartApp(app, { link: 'profile' });

    expect(await app.findByText(user.name)).toBeOnTheScreen();
  });

  it('shows the error and keeps the number when the function is unreachable', async () => {
    const app = await openSignIn();
    app.setFunctionsReachable(false);

    await requestCode(app);

    expect(await app.findByText(NETWORK_ERROR)).toBeOnTheScreen();
    expect(app.getByDisplayValue(phone)).toBeOnTheScreen();
  });

  it('sends one SMS when the request is retried after a lost response', async () => {
    const app = await renderApp({ link: 'sign-in' });
    app.dropNextCallableResponse();
    await requestCode(app);
    await app.findByText(NETWORK_ERROR);

    await app.press('Send code');

    await app.findByText('Enter the code');
    expect(inbox.getTexts(phone)).toHaveLength(1);
  });

  it('shows the error and keeps the number when the SMS cannot be sent', async () => {
    const app = await openSignIn();
    await inbox.stopGateway();

    await requestCode(app);

    expect(await app.findByText(/The SMS could not be sent/)).toBeOnTheScreen();
    expect(app.getByDisplayValue(phone)).toBeOnTheScreen();
  });

  it('goes back from the code to the entered number', async () => {
    const app = await openSignIn();
    await requestCode(app);
    await app.findByText('Enter the code');

    await app.press('Back');

    expect(await app.findByDisplayValue(phone)).toBeOnTheScreen();
  });

  it('replaces the typed digits with a pasted code', async () => {
    const user = await createTestUser({ phone });
    const app = await openSignIn();
    await requestCode(app);
    await app.fill('6-digit code', '48');

    await app.fill('6-digit code', `48${await inbox.waitForCode(phone)}`);

    expect(await app.findByText(user.name)).toBeOnTheScreen();
  });

  it('says how many tries are left after a wrong code', async () => {
    const app = await openSignIn();
    await requestCode(app);

    await app.fill(
      '6-digit code',
      createWrongCode(await inbox.waitForCode(phone)),
    );

    expect(
      await app.findByText('That code is wrong. You have 4 tries left.'),
    ).toBeOnTheScreen();
  });

  it('offers a new code after 60 s', async () => {
    const app = await openSignIn();
    await requestCode(app);
    await app.findByText(/You can ask for a new code in/);

    app.device.clockOffsetMs = MINUTE_MS;
    await app.press('Send a new code');

    expect(await app.findByText('A new code is on its way')).toBeOnTheScreen();
  });

  it('signs in on a retry after the response to a correct code was lost', async () => {
    const user = await createTestUser({ phone });
    const app = await openSignIn();
    await requestCode(app);
    await app.findByText('Enter the code');
    app.dropNextCallableResponse();
    await enterCode(app);
    await app.findByText(NETWORK_ERROR);

    await app.press('Continue');

    expect(await app.findByText(user.name)).toBeOnTheScreen();
  });
});

describe('by email', () => {
  const NEW_EMAIL = 'mitu@mohona.test';
  const NEW_PASSWORD = 'long-password';

  async function submitSignUp(): Promise<TestApp> {
    const app = await openSignIn();
    await enterCredentials(app, NEW_EMAIL, NEW_PASSWORD);
    await app.press('Open an account');
    await app.press('Continue');
    return app;
  }

  async function openRegistration(): Promise<TestApp> {
    const app = await submitSignUp();
    await app.findByText('Tell us about you');
    return app;
  }

  it('signs in after a wrong password without retyping the email', async () => {
    const user = await createTestUser();
    const app = await openSignIn();
    await enterCredentials(app, user.email, 'wrong-password');
    await app.press('Sign in');
    await app.findByText('The email or password is wrong.');

    await app.fill('Password', user.password);
    await app.press('Sign in');

    expect(await app.findByText(user.name)).toBeOnTheScreen();
  });

  it('keeps the credentials while the connection is cut, and signs in on a retry', async () => {
    const user = await createTestUser();
    const app = await openSignIn();
    await enterCredentials(app, user.email, user.password);
    app.setBackendReachable(false);
    await app.press('Sign in');
    await app.findByText(NETWORK_ERROR);

    app.setBackendReachable(true);
    await app.press('Sign in');

    expect(await app.findByText(user.name)).toBeOnTheScreen();
  });

  it('keeps the email while the connection is cut, and sends a reset link on a retry', async () => {
    const user = await createTestUser();
    const app = await openSignIn();
    await enterCredentials(app, user.email, '');
    await app.press('Forgot password?');
    app.setBackendReachable(false);
    await app.press('Send link');
    await app.findByText(NETWORK_ERROR);

    app.setBackendReachable(true);
    await app.press('Send link');

    await app.findByText(/a link is on its way/);
    expect(await readResetRecipients()).toContain(user.email);
  });

  it('sends a password reset link', async () => {
    const user = await createTestUser();
    const app = await openSignIn();
    await enterCredentials(app, user.email, '');

    await app.press('Forgot password?');
    await app.press('Send link');

    await app.findByText(/a link is on its way/);
    expect(await readResetRecipients()).toContain(user.email);
  });

  it('continues a sign-up whose first attempt reached the server', async () => {
    await auth.createUser({ email: NEW_EMAIL, password: NEW_PASSWORD });

    const app = await submitSignUp();

    expect(await app.findByText('Tell us about you')).toBeOnTheScreen();
  });

  it('rejects a sign-up with the email of another account', async () => {
    await auth.createUser({ email: NEW_EMAIL, password: 'other-password' });

    const app = await submitSignUp();

    expect(await app.findByText(/already has an account/)).toBeOnTheScreen();
  });

  it('requires acceptance of the terms', async () => {
    const app = await openRegistration();
    await app.fill('Your name', 'Mitu Akter');

    await app.press('Create account');

    expect(
      await app.findByText('Accept the terms to open an account.'),
    ).toBeOnTheScreen();
  });

  it('opens one account when the response to the registration is lost', async () => {
    const app = await openRegistration();
    await fillRegistration(app);
    app.dropNextCallableResponse();

    await app.press('Create account');

    expect(await app.findByText(NEW_EMAIL)).toBeOnTheScreen();
    expect(await readRecords('users')).toMatchObject([
      { name: 'Mitu Akter', phone: null },
    ]);
  });

  it('resumes an unfinished sign-up after a restart', async () => {
    const app = await restartApp(await openRegistration(), { link: 'profile' });

    await app.press('Finish signing up');

    expect(await app.findByText('Tell us about you')).toBeOnTheScreen();
  });
});
