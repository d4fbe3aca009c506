import { getMember } from '../../../functions/src/matrimony/browse';
import { matrimonyFeature } from '../../../functions/src/matrimony/feature';
import { deleteMatrimonyProfile } from '../../../functions/src/matrimony/profiles';
import { reportMember } from '../../../functions/src/matrimony/safety';
import { DAY_MS, toTimestamp } from '../../../src/domain/time/dhakaTime';
import { readRecords } from '../../fixtures/documents';
import { runMaintenance } from '../../fixtures/maintenance';
import {
  createAcceptedInterest,
  createBride,
  createGroom,
  performInterestAction,
  saveProfile,
  type TestMember,
} from '../../fixtures/matrimony';
import { createPhoto } from '../../fixtures/photos';

const now = Date.now();
let bride: TestMember;
let groom: TestMember;

const readBrideAsGroom = () =>
  getMember.run({ memberId: bride.memberId }, groom.id, now);

beforeEach(async () => {
  [bride, groom] = await Promise.all([createBride(), createGroom()]);
});

describe('saveMatrimonyProfile', () => {
  const birthDate = '2009-06-15';
  const eighteenthBirthday = toTimestamp('2027-06-15');

  it('rejects the day before the 18th birthday', async () => {
    await expect(
      saveProfile(bride, { birthDate }, eighteenthBirthday - 1),
    ).rejects.toMatchObject({ code: 'matrimony.underage' });
  });

  it('accepts the 18th birthday', async () => {
    await saveProfile(bride, { birthDate }, eighteenthBirthday);

    expect(await readBrideAsGroom()).toMatchObject({ age: 18 });
  });

  it.each(['about', 'displayName'])(
    'rejects a phone number in %s',
    async field => {
      await expect(
        saveProfile(bride, { [field]: 'Sadia ০১০০০-০০০০০১' }),
      ).rejects.toMatchObject({ code: 'common.invalidRequest' });
    },
  );

  it("rejects another account's photo", async () => {
    const photoIds = [await createPhoto(groom.id)];

    await expect(saveProfile(bride, { photoIds })).rejects.toMatchObject({
      code: 'common.notFound',
    });
  });

  it('lets the scheduled job delete only the replaced photo', async () => {
    const currentPhotoId = await createPhoto(bride.id);
    await saveProfile(bride, { photoIds: [await createPhoto(bride.id)] });
    await saveProfile(bride, { photoIds: [currentPhotoId] });

    await runMaintenance(now + 2 * DAY_MS);

    expect(await readRecords('photos')).toMatchObject([{ id: currentPhotoId }]);
  });
});

it('raises the published age after the birth month, and not on the birthday', async () => {
  await saveProfile(
    bride,
    { birthDate: '2000-06-15' },
    toTimestamp('2027-06-01'),
  );

  await runMaintenance(toTimestamp('2027-06-30', '23:59'));
  expect(await readBrideAsGroom()).toMatchObject({ age: 26 });
  await runMaintenance(toTimestamp('2027-07-01'));
  expect(await readBrideAsGroom()).toMatchObject({ age: 27 });
});

it('does not carry an acceptance over to a recreated profile', async () => {
  await createAcceptedInterest(groom, bride);

  await deleteMatrimonyProfile.run({}, bride.id, now);
  bride = await saveProfile(bride);

  expect(await readBrideAsGroom()).toMatchObject({
    relationship: 'none',
    phone: null,
  });
});

it("stores a report with the profile's content, even after the profile is hidden", async () => {
  await saveProfile(bride, { about: 'Send money first.', visible: false });

  await reportMember.run(
    { memberId: bride.memberId, reason: 'Fraud' },
    groom.id,
    now,
  );

  expect(await readRecords('personReports')).toMatchObject([
    {
      reportedUserId: bride.id,
      source: 'matrimony',
      content: ['Sadia', 'Send money first.'],
    },
  ]);
});

describe('account hooks', () => {
  const { hide, restore, purge } = matrimonyFeature.accountHooks!;

  it('hides the profile until it is restored', async () => {
    await hide!(bride.id, now);
    expect(await readBrideAsGroom()).toBeNull();

    await restore!(bride.id, now);
    expect(await readBrideAsGroom()).toMatchObject({ displayName: 'Sadia' });
  });

  it('does not restore a profile that its owner had hidden', async () => {
    await saveProfile(bride, { visible: false });

    await hide!(bride.id, now);
    await restore!(bride.id, now);

    expect(await readBrideAsGroom()).toBeNull();
  });

  it('purges the profile, its interests in both directions and its notifications', async () => {
    await performInterestAction(groom, 'send', bride);
    await performInterestAction(bride, 'decline', groom);
    await performInterestAction(bride, 'send', groom);

    await purge!(bride.id, now);

    expect(await readRecords('matrimonyProfiles')).toMatchObject([
      { userId: groom.id },
    ]);
    expect(await readRecords('interests')).toEqual([]);
    expect(await readRecords('notifications')).not.toContainEqual(
      expect.objectContaining({ recipientId: groom.id }),
    );
  });
});
