import { createListing } from '../../fixtures/directory';
import { readRecord } from '../../fixtures/documents';
import { createTestUser } from '../../fixtures/users';
import { renderApp } from '../../support/renderApp';
import { setUpSmsInbox } from '../../support/smsInbox';

const listingPhone = '01000000021';
const inbox = setUpSmsInbox();

beforeEach(() =>
  createListing({ id: 'shop', ownerId: null, phone: listingPhone }),
);

it('lets a guest sign in and then claim a listing with the code sent to its phone', async () => {
  await createTestUser({ phone: '01000000001' });
  const app = await renderApp({ link: 'listings/shop' });
  await app.press('Claim this listing');
  await app.press('Send code');
  await app.fill('Mobile number', '01000000001');
  await app.press('Send code');
  await app.fill('6-digit code', await inbox.waitForCode('01000000001'));

  await app.findByText('We sent a 6-digit code to 01000-000021.');
  await app.fill('6-digit code', await inbox.waitForCode(listingPhone));
  await app.findByText('This listing is yours');
  await app.press('Back');

  expect(
    await app.findByRole('button', { name: 'Edit listing' }),
  ).toBeOnTheScreen();
});

it('sends one code when its request is retried after a lost response', async () => {
  const user = await createTestUser();
  const app = await renderApp({ link: 'listings/shop/claim', user });
  app.dropNextCallableResponse();
  await app.press('Send code');
  await app.findByText('Check your connection and try again.');

  await app.press('Send code');

  await app.findByText('Enter the code');
  expect(inbox.getTexts(listingPhone)).toHaveLength(1);
});

it('completes a claim on a retry after a lost response', async () => {
  const user = await createTestUser();
  const app = await renderApp({ link: 'listings/shop/claim', user });
  await app.press('Send code');
  await app.findByText('Enter the code');
  app.dropNextCallableResponse();
  await app.fill('6-digit code', await inbox.waitForCode(listingPhone));
  await app.findByText('Check your connection and try again.');

  await app.press('Continue');

  expect(await app.findByText('This listing is yours')).toBeOnTheScreen();
  expect(await readRecord('listings/shop')).toMatchObject({ ownerId: user.id });
});

it('says that a listing with an owner cannot be claimed', async () => {
  await createListing({ id: 'owned' });

  const app = await renderApp({ link: 'listings/owned/claim' });

  expect(
    await app.findByText('This listing cannot be claimed'),
  ).toBeOnTheScreen();
});
