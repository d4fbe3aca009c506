import { randomUUID } from 'node:crypto';
import {
  claimListing,
  requestClaimCode,
} from '../../../functions/src/claims/claimListing';
import { createWrongCode } from '../../fixtures/accounts';
import { createListing } from '../../fixtures/directory';
import { readRecord, writeRecord } from '../../fixtures/documents';
import { createTestUser, type TestUser } from '../../fixtures/users';
import { setUpSmsInbox } from '../../support/smsInbox';

const listingId = 'shop';
const listingPath = `listings/${listingId}`;
const phone = '01000000021';
const now = Date.now();
const inbox = setUpSmsInbox();
let claimant: TestUser;

async function receiveClaimCode() {
  await requestClaimCode.run({ listingId }, claimant.id, now);
  return {
    listingId,
    code: await inbox.waitForCode(phone),
    requestId: randomUUID(),
  };
}

beforeEach(async () => {
  claimant = await createTestUser();
  await createListing({ id: listingId, ownerId: null, phone });
});

it('gives the listing to the account that enters the code, and keeps it public', async () => {
  await claimListing.run(await receiveClaimCode(), claimant.id, now);

  expect(await readRecord(listingPath)).toMatchObject({
    ownerId: claimant.id,
    status: 'approved',
    updatedAt: now,
  });
});

it('leaves the listing unowned after a wrong code', async () => {
  const submission = await receiveClaimCode();

  await expect(
    claimListing.run(
      { ...submission, code: createWrongCode(submission.code) },
      claimant.id,
      now,
    ),
  ).rejects.toMatchObject({ code: 'accounts.wrongCode' });
  expect(await readRecord(listingPath)).toMatchObject({ ownerId: null });
});

it('rejects a code that another account requested', async () => {
  const otherUser = await createTestUser();

  await expect(
    claimListing.run(await receiveClaimCode(), otherUser.id, now),
  ).rejects.toMatchObject({ code: 'accounts.wrongCode' });
});

it('rejects a code that was sent to a number that the listing no longer has', async () => {
  const submission = await receiveClaimCode();
  await writeRecord(listingPath, { phone: '01000000022' });

  await expect(
    claimListing.run(submission, claimant.id, now),
  ).rejects.toMatchObject({ code: 'accounts.codeExpired' });
});

it('rejects a valid code once the listing has another owner', async () => {
  const submission = await receiveClaimCode();
  await writeRecord(listingPath, { ownerId: 'other' });

  await expect(
    claimListing.run(submission, claimant.id, now),
  ).rejects.toMatchObject({ code: 'claims.notClaimable' });
});

it.each([{ ownerId: 'other' }, { status: 'paused' }])(
  'sends no code for a listing with %j',
  async fields => {
    await writeRecord(listingPath, fields);

    await expect(receiveClaimCode()).rejects.toMatchObject({
      code: 'claims.notClaimable',
    });
    expect(inbox.getTexts(phone)).toEqual([]);
  },
);
