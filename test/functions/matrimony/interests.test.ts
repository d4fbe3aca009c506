import { listInterests } from '../../../functions/src/matrimony/listInterests';
import { deleteMatrimonyProfile } from '../../../functions/src/matrimony/profiles';
import { blockMember } from '../../../functions/src/matrimony/safety';
import { getInterestQuota } from '../../../functions/src/matrimony/updateInterest';
import {
  updateInterestContract,
  type InterestList,
} from '../../../src/domain/matrimony/contracts';
import { toTimestamp } from '../../../src/domain/time/dhakaTime';
import { callAs } from '../../fixtures/callables';
import { readRecords } from '../../fixtures/documents';
import {
  createAcceptedInterest,
  createBride,
  createGroom,
  performInterestAction,
  saveProfile,
  seedProfiles,
  type TestMember,
} from '../../fixtures/matrimony';

const now = Date.now();
let bride: TestMember;
let groom: TestMember;

async function recreateProfile(member: TestMember): Promise<TestMember> {
  await deleteMatrimonyProfile.run({}, member.id, now);
  return saveProfile(member);
}

beforeEach(async () => {
  [bride, groom] = await Promise.all([createBride(), createGroom()]);
});

it('does not let a sender accept their own interest', async () => {
  await performInterestAction(groom, 'send', bride);

  await expect(
    performInterestAction(groom, 'accept', bride),
  ).rejects.toMatchObject({ code: 'matrimony.noReceivedInterest' });
  await expect(
    performInterestAction(groom, 'accept', groom),
  ).rejects.toMatchObject({ code: 'matrimony.memberUnavailable' });
});

it('turns two parallel crossing interests into one acceptance', async () => {
  await Promise.all([
    performInterestAction(groom, 'send', bride),
    performInterestAction(bride, 'send', groom),
  ]);

  expect(await readRecords('interests')).toMatchObject([
    { status: 'accepted' },
  ]);
});

it('notifies the recipient of an interest and the sender of its acceptance', async () => {
  await createAcceptedInterest(groom, bride);

  expect(await readRecords('notifications')).toEqual(
    expect.arrayContaining([
      expect.objectContaining({
        recipientId: bride.id,
        type: 'interestReceived',
      }),
      expect.objectContaining({
        recipientId: groom.id,
        type: 'interestAccepted',
      }),
    ]),
  );
});

it('keeps a decline after both profiles are recreated', async () => {
  await performInterestAction(groom, 'send', bride);
  await performInterestAction(bride, 'decline', groom);

  await recreateProfile(groom);
  const recreatedBride = await recreateProfile(bride);

  await expect(
    performInterestAction(groom, 'send', recreatedBride),
  ).rejects.toMatchObject({ code: 'matrimony.interestDeclined' });
});

it('rejects an acceptance by a hidden member', async () => {
  await performInterestAction(groom, 'send', bride);
  await saveProfile(bride, { visible: false });

  await expect(
    performInterestAction(bride, 'accept', groom),
  ).rejects.toMatchObject({ code: 'matrimony.profileHidden' });
});

it('rejects an interest in either direction after a block', async () => {
  await blockMember.run({ memberId: groom.memberId }, bride.id, now);

  const expectedError = { code: 'matrimony.memberUnavailable' };
  await expect(
    performInterestAction(groom, 'send', bride),
  ).rejects.toMatchObject(expectedError);
  await expect(
    performInterestAction(bride, 'send', groom),
  ).rejects.toMatchObject(expectedError);
});

it('lists each interest as received, sent or accepted', async () => {
  const [sender, acceptedSender] = await Promise.all([
    createBride(),
    createBride(),
  ]);
  await performInterestAction(groom, 'send', bride);
  await performInterestAction(sender, 'send', groom);
  await createAcceptedInterest(acceptedSender, groom);
  const readList = async (list: InterestList) =>
    (await listInterests.run({ list }, groom.id, now)).items;

  expect(await readList('received')).toMatchObject([{ id: sender.memberId }]);
  expect(await readList('sent')).toMatchObject([{ id: bride.memberId }]);
  expect(await readList('accepted')).toMatchObject([
    { id: acceptedSender.memberId },
  ]);
});

describe('the daily limit', () => {
  it('creates exactly 20 of 25 parallel interests', async () => {
    const memberIds = await seedProfiles(Array(25).fill({}));

    const results = await Promise.allSettled(
      memberIds.map(memberId =>
        callAs(groom, updateInterestContract, { memberId, action: 'send' }),
      ),
    );

    const errorCodes = results.flatMap(result =>
      result.status === 'rejected' ? result.reason.code : [],
    );
    expect(errorCodes).toEqual(Array(5).fill('common.dailyLimit'));
    expect(await readRecords('interests')).toHaveLength(20);
  });

  it('resets at midnight in Dhaka', async () => {
    const midnight = toTimestamp('2027-06-15');
    await performInterestAction(groom, 'send', bride, midnight - 1);

    expect(await getInterestQuota.run({}, groom.id, midnight - 1)).toEqual({
      remainingCount: 19,
    });
    expect(await getInterestQuota.run({}, groom.id, midnight)).toEqual({
      remainingCount: 20,
    });
  });

  it('is not reset by recreating the profile', async () => {
    await performInterestAction(groom, 'send', bride, now);

    await recreateProfile(groom);

    expect(await getInterestQuota.run({}, groom.id, now)).toEqual({
      remainingCount: 19,
    });
  });
});
