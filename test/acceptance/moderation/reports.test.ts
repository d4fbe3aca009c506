import { waitFor } from '@testing-library/react-native';
import { loadStarterCategories } from '../../fixtures/directory';
import { readRecord, readRecords } from '../../fixtures/documents';
import {
  addReports,
  createModerator,
  createOwnedListing,
  reportPerson,
} from '../../fixtures/moderation';
import { createTestUser } from '../../fixtures/users';
import { renderApp, renderApps } from '../../support/renderApp';

const title = 'Shapla Medicine Corner';
const REPORT_LINK = 'listings/shop/report';

describe('a reported listing', () => {
  beforeEach(async () => {
    await loadStarterCategories();
    await createOwnedListing({ id: 'shop', title });
  });

  it('acceptance 11: is paused by the third report and leaves an open Search', async () => {
    await addReports('shop', 2);
    const [reporterApp, guestApp] = await renderApps(
      { user: await createTestUser(), link: 'listings/shop' },
      { link: 'search' },
    );
    await guestApp.fill('Search', 'Shapla');
    await guestApp.findByText(title);

    await reporterApp.press('Report');
    await reporterApp.press('The phone number is wrong', 'radio');
    await reporterApp.press('Send report');

    await waitFor(() => expect(guestApp.queryAllByText(title).length).toBe(0));
    expect(await readRecord('listings/shop')).toMatchObject({
      status: 'paused',
    });
  });

  it('gets one report when the reporter retries after a lost response', async () => {
    const app = await renderApp({
      user: await createTestUser(),
      link: REPORT_LINK,
    });
    await app.fill('In your own words', 'It moved last year');
    app.dropNextCallableResponse();
    await app.press('Send report');
    await app.findByText('Check your connection and try again.');

    await app.press('Try again');

    await app.findByText(/Thank you/);
    expect(await readRecords('reports')).toMatchObject([
      { reason: 'It moved last year' },
    ]);
  });

  it("gets a guest's report once the guest has signed in", async () => {
    const { email, password } = await createTestUser();
    const app = await renderApp({ link: REPORT_LINK });
    await app.fill('In your own words', 'It moved last year');
    await app.press('Send report');

    await app.press('Use email instead');
    await app.fill('Email', email);
    await app.fill('Password', password);
    await app.press('Sign in');

    await app.findByText(/Thank you/);
    expect(await readRecords('reports')).toMatchObject([
      { reason: 'It moved last year' },
    ]);
  });

  it('is paused once with the typed reason when a lost response is retried', async () => {
    await addReports('shop', 1);
    const app = await renderApp({
      user: await createModerator(),
      link: 'moderation/listings/shop',
    });
    await app.press('Pause');
    await app.fill('In your own words', 'The shop has closed');
    app.dropNextCallableResponse();
    await app.press('Pause listing');
    await app.findByText('Check your connection and try again.');

    await app.press('Pause listing');

    await app.findByText('Listing paused');
    expect(await readRecord('listings/shop')).toMatchObject({
      rejectReason: 'The shop has closed',
    });
    expect(await readRecords('auditLog')).toHaveLength(1);
  });

  it('is restored by a moderator from its group of reports', async () => {
    await addReports('shop', 3);
    const app = await renderApp({
      user: await createModerator(),
      link: 'moderation/reports',
    });

    await app.press(new RegExp(title));
    await app.press('Restore');

    await app.findByText('No listings are reported');
    expect(await readRecord('listings/shop')).toMatchObject({
      status: 'approved',
    });
  });
});

describe('a reported person', () => {
  async function openPersonReport() {
    const reportedUser = await createTestUser();
    await reportPerson(await createTestUser(), reportedUser, [
      'Send the fee first',
    ]);
    const app = await renderApp({
      user: await createModerator(),
      link: 'moderation',
    });
    await app.press(/Reported/);
    await app.findByText('Send the fee first');
    return { app, userPath: `users/${reportedUser.id}` };
  }

  it('stays active when the report is dismissed on a retry after a failed request', async () => {
    const { app, userPath } = await openPersonReport();
    app.setFunctionsReachable(false);
    await app.press('Dismiss');
    await app.findByText('Check your connection and try again.');

    app.setFunctionsReachable(true);
    await app.press('Dismiss');

    await app.findByText('Nobody is reported');
    expect(await readRecord(userPath)).toMatchObject({
      accountState: 'active',
    });
  });

  it('is suspended with the typed reason on a retry after a failed request', async () => {
    const { app } = await openPersonReport();
    await app.press('Suspend');
    await app.fill('In your own words', 'Asked for a fee');
    app.setFunctionsReachable(false);
    await app.press('Suspend account');
    await app.findByText('Check your connection and try again.');

    app.setFunctionsReachable(true);
    await app.press('Suspend account');

    await app.findByText('Account suspended');
    expect(await readRecords('suspensions')).toMatchObject([
      { reason: 'Asked for a fee' },
    ]);
  });

  it('is suspended from the report and restored from the suspended accounts', async () => {
    const { app, userPath } = await openPersonReport();
    await app.press('Suspend');
    await app.press('Fraud', 'radio');
    await app.press('Suspend account');
    await app.findByText('Account suspended');
    expect(await readRecord(userPath)).toMatchObject({
      accountState: 'suspended',
    });

    await app.press('Back');
    await app.press(/Suspended accounts/);
    await app.press('Restore account');
    await app.press('Yes, restore');

    await app.findByText('No accounts are suspended');
    expect(await readRecord(userPath)).toMatchObject({
      accountState: 'active',
    });
  });
});

it('offers no report form for a listing that does not exist', async () => {
  const app = await renderApp({ link: 'listings/missing/report' });

  expect(
    await app.findByText('This listing is no longer available'),
  ).toBeOnTheScreen();
});
