import { within } from '@testing-library/react-native';
import { getListingContent } from '../../../src/domain/listings/listing';
import { HOUR_MS } from '../../../src/domain/time/dhakaTime';
import { bn } from '../../../src/i18n/bn';
import {
  buildListing,
  createListing,
  loadStarterCategories,
} from '../../fixtures/directory';
import { readRecord, readRecords, writeRecord } from '../../fixtures/documents';
import {
  addReports,
  createModerator,
  createPendingListing,
} from '../../fixtures/moderation';
import { createTestUser, type TestUser } from '../../fixtures/users';
import { submitListingThroughScreens } from '../../support/postingFlow';
import { renderApp, renderApps } from '../../support/renderApp';

const title = 'Shapla Medicine Corner';
const REVIEW_LINK = 'moderation/listings/shop';

let moderator: TestUser;

beforeEach(async () => {
  await loadStarterCategories();
  moderator = await createModerator();
});

it('acceptance 2: a submitted listing is pending and reaches an open Search only after approval', async () => {
  const providerApp = await renderApp({ user: await createTestUser() });
  await submitListingThroughScreens(providerApp, { title });
  expect(await providerApp.findByText('Pending')).toBeOnTheScreen();

  await createListing({ title: 'Shapla Pharmacy' });
  const [moderatorApp, guestApp] = await renderApps(
    { user: moderator, link: 'moderation' },
    { link: 'search' },
  );
  await guestApp.fill('Search', 'Shapla');
  await guestApp.findByText('Shapla Pharmacy');
  expect(guestApp.queryByText(title)).not.toBeOnTheScreen();

  await moderatorApp.press('Review');
  await moderatorApp.press('Approve');

  expect(await guestApp.findByText(title)).toBeOnTheScreen();
});

it('shows the changes of the listing that has waited longest', async () => {
  await createPendingListing({ title: 'Newer Listing' });
  await createPendingListing({
    phone: '01000000007',
    submittedAt: Date.now() - HOUR_MS,
    approvedContent: getListingContent(buildListing({ phone: '01000000006' })),
  });

  const app = await renderApp({ user: moderator, link: 'moderation' });

  for (const text of ['Phone changed', '01000-000006', '01000-000007']) {
    expect(await app.findByText(text)).toBeOnTheScreen();
  }
});

it('approves an edit from the dashboard', async () => {
  await createPendingListing({
    id: 'shop',
    title,
    approvedContent: getListingContent(buildListing()),
  });
  const app = await renderApp({ user: moderator, link: 'moderation' });

  await app.press('Approve');

  await app.findByText('No listings are waiting');
  expect(await readRecord('listings/shop')).toMatchObject({
    status: 'approved',
  });
});

it("counts pending and reported listings on Profile's Moderation row", async () => {
  await createPendingListing();
  await createListing({ id: 'reported' });
  await addReports('reported', 2);

  const app = await renderApp({ user: moderator, link: 'profile' });

  const row = await app.findByRole('button', { name: /Moderation/ });
  expect(await within(row).findByText('2')).toBeOnTheScreen();
});

it('keeps a typed reason when the moderator declines to discard it', async () => {
  await createPendingListing({ id: 'shop' });
  const app = await renderApp({ user: moderator, link: REVIEW_LINK });
  await app.press('Reject');
  await app.fill('In your own words', 'Add the road name');

  await app.press('Close');
  await app.press('Keep editing');

  expect(app.getByDisplayValue('Add the road name')).toBeOnTheScreen();
});

it('refuses an approval and shows the new version when the owner edited during the review', async () => {
  await createPendingListing({ id: 'shop', title });
  const app = await renderApp({ user: moderator, link: REVIEW_LINK });
  await app.findByText(title);
  await writeRecord('listings/shop', {
    title: 'Edited Title',
    updatedAt: Date.now(),
  });

  await app.press('Approve');

  expect(await app.findByText(/changed after you opened it/)).toBeOnTheScreen();
  expect(await app.findByText('Edited Title')).toBeOnTheScreen();
});

it('keeps the review on screen after a lost response and approves once on retry', async () => {
  await createPendingListing({ id: 'shop', title });
  const app = await renderApp({ user: moderator, link: REVIEW_LINK });
  await app.findByText(title);
  app.dropNextCallableResponse();
  await app.press('Approve');
  await app.findByText('Check your connection and try again.');

  await app.press('Approve');

  await app.findByText('Listing approved');
  expect(await readRecords('auditLog')).toHaveLength(1);
});

it("dials the listing's phone from its review", async () => {
  await createPendingListing({ id: 'shop', title, phone: '01000000021' });
  const app = await renderApp({ user: moderator, link: REVIEW_LINK });

  await app.press(`Call ${title}`);

  expect(app.device.dialledPhones).toEqual(['01000000021']);
});

it('keeps the rejection reason after a lost response and rejects once on retry', async () => {
  await createPendingListing({ id: 'shop' });
  const app = await renderApp({ user: moderator, link: REVIEW_LINK });
  await app.press('Reject');
  await app.press('It is already listed', 'radio');
  app.dropNextCallableResponse();
  await app.press('Reject listing');
  await app.findByText('Check your connection and try again.');

  await app.press('Reject listing');

  await app.findByText('Listing rejected');
  expect(await readRecord('listings/shop')).toMatchObject({
    rejectReason: 'It is already listed',
  });
  expect(await readRecords('auditLog')).toHaveLength(1);
});

it('replaces Moderation with a Bangla refusal when the moderator is demoted', async () => {
  const app = await renderApp({
    user: moderator,
    link: 'moderation',
    language: 'bn',
  });
  await app.findByText('জেলার তথ্য');

  await writeRecord(`users/${moderator.id}`, { role: 'resident' });

  expect(
    await app.findByText(bn.errors.common.permissionDenied),
  ).toBeOnTheScreen();
  expect(app.queryByText('জেলার তথ্য')).not.toBeOnTheScreen();
});
