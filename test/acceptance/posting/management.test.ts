import { waitFor } from '@testing-library/react-native';
import {
  createListing,
  loadStarterCategories,
  type ListingOverrides,
} from '../../fixtures/directory';
import { readRecords, writeRecord } from '../../fixtures/documents';
import { readPublishedIds } from '../../fixtures/listingIndex';
import { readListing } from '../../fixtures/posting';
import { createTestUser } from '../../fixtures/users';
import { renderApp, type TestApp } from '../../support/renderApp';

const listingFields = { id: 'listing', title: 'Meghna Pharmacy' };

beforeEach(() => loadStarterCategories());

async function changeTitle(app: TestApp, title: string) {
  await app.fill('Title', title);
  await app.press('Next: photos');
  await app.press('Next: check');
}

describe('My Listings', () => {
  async function openMyListings(
    overrides: ListingOverrides = {},
    language: 'en' | 'bn' = 'en',
  ) {
    const user = await createTestUser({ id: 'owner', language });
    await createListing({ ...listingFields, ownerId: user.id, ...overrides });
    return renderApp({ user, language, link: 'my-listings' });
  }

  it('shows the reason for a rejection', async () => {
    const app = await openMyListings({
      status: 'rejected',
      rejectReason: 'The number does not answer',
    });

    expect(
      await app.findByText('Reason: The number does not answer'),
    ).toBeOnTheScreen();
  });

  it('says on the detail screen that a pending listing is not public', async () => {
    const app = await openMyListings({ status: 'pending' });

    await app.press(/^Meghna Pharmacy/);

    expect(
      await app.findByText(/^Residents cannot see this listing/),
    ).toBeOnTheScreen();
  });

  it('unpublishes a listing on pause', async () => {
    const app = await openMyListings();

    await app.press('Pause: Meghna Pharmacy');

    await waitFor(async () => expect(await readPublishedIds()).toEqual([]));
  });

  it('completes a pause once a cut connection returns', async () => {
    const app = await openMyListings();
    await app.findByText('Approved');
    app.setBackendReachable(false);
    await app.press('Pause: Meghna Pharmacy');

    app.setBackendReachable(true);

    await app.findByText('The listing is hidden now');
    expect(await readListing('listing')).toMatchObject({ status: 'paused' });
  });

  it('publishes a listing on resume', async () => {
    const app = await openMyListings({ status: 'paused', pausedBy: 'owner' });

    await app.press('Resume: Meghna Pharmacy');

    await waitFor(async () =>
      expect(await readPublishedIds()).toEqual(['listing']),
    );
  });

  it('does not offer to resume a listing that reports paused', async () => {
    const app = await openMyListings({ status: 'paused', pausedBy: 'reports' });

    await app.findByText(/^It was paused after reports/);

    expect(app.queryByText('Resume')).not.toBeOnTheScreen();
  });

  it('shows a refusal by the rules in Bangla', async () => {
    const app = await openMyListings({}, 'bn');
    await writeRecord('users/owner', { accountState: 'suspended' });

    await app.press('বন্ধ রাখুন: Meghna Pharmacy');

    expect(await app.findByText(/অনুমতি.* নেই/)).toBeOnTheScreen();
  });

  it('withdraws a pending listing to a draft', async () => {
    const app = await openMyListings({ status: 'pending' });

    await app.press('Withdraw: Meghna Pharmacy');
    await app.press('Make it a draft');

    expect(await app.findByText('Draft')).toBeOnTheScreen();
  });

  it('deletes a listing after confirmation', async () => {
    const app = await openMyListings();

    await app.press('Delete: Meghna Pharmacy');
    await app.press('Delete listing');

    expect(await app.findByText('No listings yet')).toBeOnTheScreen();
  });

  it('deletes a listing on a retry after a failed request', async () => {
    const app = await openMyListings();
    app.setFunctionsReachable(false);
    await app.press('Delete: Meghna Pharmacy');
    await app.press('Delete listing');
    await app.findByText('Check your connection and try again.');

    app.setFunctionsReachable(true);
    await app.press('Delete: Meghna Pharmacy');
    await app.press('Delete listing');

    expect(await app.findByText('No listings yet')).toBeOnTheScreen();
  });

  it('warns that an edit needs review, then makes the listing pending', async () => {
    const app = await openMyListings();
    await app.press('Edit: Meghna Pharmacy');
    await app.findByText(/hidden until a moderator approves it again/);

    await changeTitle(app, 'Padma Pharmacy');
    await app.press('Submit');

    expect(await app.findByText('Pending')).toBeOnTheScreen();
  });

  it('disables Submit for an unchanged approved listing', async () => {
    const app = await openMyListings({ categoryId: 'dentist', priceBDT: 1500 });
    await app.press('Edit: Meghna Pharmacy');

    await changeTitle(app, listingFields.title);

    expect(await app.findByRole('button', { name: 'Submit' })).toBeDisabled();
  });
});

describe('Unclaimed Listings', () => {
  async function openUnclaimedListings() {
    return renderApp({
      user: await createTestUser({ role: 'moderator' }),
      link: 'unclaimed-listings',
    });
  }

  it('finds a listing by its phone', async () => {
    await createListing({
      ...listingFields,
      ownerId: null,
      phone: '01000000021',
    });
    await createListing({ title: 'Padma Pharmacy', ownerId: null });
    const app = await openUnclaimedListings();
    await app.findByText('Padma Pharmacy');

    await app.fill('Search', '01000-000021');

    await waitFor(() =>
      expect(app.queryByText('Padma Pharmacy')).not.toBeOnTheScreen(),
    );
    expect(await app.findByText('Meghna Pharmacy')).toBeOnTheScreen();
  });

  it('keeps an edited listing approved', async () => {
    await createListing({ ...listingFields, ownerId: null });
    const app = await openUnclaimedListings();
    await app.press(/^Meghna Pharmacy/);

    await changeTitle(app, 'Padma Pharmacy');
    await app.press('Save listing');

    await app.findByText('Saved');
    expect(await readListing('listing')).toMatchObject({
      title: 'Padma Pharmacy',
      status: 'approved',
      ownerId: null,
    });
  });

  it('adds one listing when a save is retried after a lost response', async () => {
    const app = await openUnclaimedListings();
    await app.press('Add a listing');
    await app.findByText('What are you posting?');
    await app.fill('Search', 'mosque');
    await app.press('Mosque');
    await app.fill('Phone', '01000000021');
    await changeTitle(app, 'Central Mosque');
    app.dropNextCallableResponse();

    await app.press('Save listing');
    await app.press('Try again');

    await app.findByText('Saved');
    expect(await readRecords('listings')).toMatchObject([
      { title: 'Central Mosque', ownerId: null },
    ]);
  });

  it('deletes a listing after confirmation', async () => {
    await createListing({ ...listingFields, ownerId: null });
    const app = await openUnclaimedListings();

    await app.press('Delete: Meghna Pharmacy');
    await app.press('Delete listing');

    expect(await app.findByText('No unclaimed listings')).toBeOnTheScreen();
  });
});
