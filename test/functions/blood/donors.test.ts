import { measureFirestoreUsage } from '../../../dev/bench/server/firestoreUsage';
import { getDonorPhone } from '../../../functions/src/blood/donors';
import { searchDonors } from '../../../functions/src/blood/donorSearch';
import { BLOOD_GROUPS } from '../../../src/domain/blood/bloodGroups';
import { searchDonorsContract } from '../../../src/domain/blood/contracts';
import { AREAS } from '../../../src/domain/geo/areas';
import { DAY_MS } from '../../../src/domain/time/dhakaTime';
import { getDonationTime, seedDonors } from '../../fixtures/blood';
import { callAs } from '../../fixtures/callables';
import { writeRecord } from '../../fixtures/documents';
import { createTestUser } from '../../fixtures/users';

const now = Date.now();

function readPage(filter: object = {}, time = now) {
  return searchDonors.run(
    { bloodGroup: 'B+', area: null, ...filter },
    null,
    time,
  );
}

async function readNames(filter: object = {}, time = now): Promise<string[]> {
  return (await readPage(filter, time)).items.map(donor => donor.name);
}

describe('searchDonors', () => {
  it('omits a donor on day 89 and lists them on day 90 with no write', async () => {
    await seedDonors([
      { name: 'Rakib', lastDonatedAt: getDonationTime(89, now) },
    ]);

    expect(await readNames()).toEqual([]);
    expect(await readNames({}, now + DAY_MS)).toEqual(['Rakib']);
  });

  it('lists a donor who has never donated', async () => {
    await seedDonors([{ name: 'Rakib', lastDonatedAt: null }]);

    expect(await readNames()).toEqual(['Rakib']);
  });

  it.each([
    { available: false },
    { accountState: 'suspended' },
    { accountState: 'deleting' },
    { area: 'unknown-area' },
  ])('omits a donor with %j', async fields => {
    await seedDonors([fields as object, { name: 'Listed' }]);

    expect(await readNames()).toEqual(['Listed']);
  });

  it('orders the exact group by distance from the area, then the compatible groups', async () => {
    await seedDonors([
      { name: 'Compatible', bloodGroup: 'O-', area: 'hajiganj' },
      { name: 'Incompatible', bloodGroup: 'A+', area: 'hajiganj' },
      { name: 'Distant area', area: 'haimchar' },
      { name: 'Adjacent area', area: 'shahrasti' },
      { name: 'Same area', area: 'hajiganj' },
    ]);

    expect(await readNames({ area: 'hajiganj' })).toEqual([
      'Same area',
      'Adjacent area',
      'Distant area',
      'Compatible',
    ]);
  });

  it('lists only O- donors for O-, which has no other compatible group', async () => {
    await seedDonors([
      { name: 'Exact', bloodGroup: 'O-' },
      { bloodGroup: 'O+' },
    ]);

    expect(await readNames({ bloodGroup: 'O-' })).toEqual(['Exact']);
  });

  it.each([null, 'kachua'])(
    'pages once through every group and area for AB+ with area %s',
    async area => {
      const donors = BLOOD_GROUPS.flatMap(bloodGroup =>
        AREAS.map(({ id }, index) => ({
          name: `${bloodGroup} ${id}`,
          bloodGroup,
          area: id,
          lastDonatedAt: index % 2 === 0 ? null : getDonationTime(100, now),
        })),
      );
      await seedDonors(donors);

      const names: string[] = [];
      let cursor: string | null = null;
      do {
        const page = await readPage({ bloodGroup: 'AB+', area, cursor });
        names.push(...page.items.map(donor => donor.name));
        cursor = page.nextCursor;
      } while (cursor);

      expect(names.sort()).toEqual(donors.map(donor => donor.name).sort());
    },
  );

  it('gives a guest no uid or phone', async () => {
    const [uid] = await seedDonors([{ phone: '01088800001' }]);

    const { items } = await callAs(null, searchDonorsContract, {
      bloodGroup: 'B+',
      area: null,
    });

    expect(JSON.stringify(items)).not.toMatch(new RegExp(`${uid}|01088800001`));
    expect(Buffer.from(items[0].id, 'base64url').toString()).not.toContain(uid);
  });

  it('reads at most 100 documents for a page of 5,000 donors', async () => {
    await seedDonors(
      Array.from({ length: 5000 }, (_, index) => ({
        bloodGroup: BLOOD_GROUPS[index % BLOOD_GROUPS.length],
        area: AREAS[Math.floor(index / BLOOD_GROUPS.length) % AREAS.length].id,
        lastDonatedAt: getDonationTime(index % 97, now),
      })),
    );
    const filter = { bloodGroup: 'AB+', area: 'kachua' };
    const { nextCursor } = await readPage(filter);

    for (const cursor of [null, nextCursor]) {
      const { result, readCount } = await measureFirestoreUsage(() =>
        readPage({ ...filter, cursor }),
      );

      expect(result.items).toHaveLength(20);
      expect(readCount).toBeGreaterThanOrEqual(20);
      expect(readCount).toBeLessThanOrEqual(100);
    }
  });
});

describe('getDonorPhone', () => {
  const phone = '01088800001';

  async function seedSearchResult(fields: object = {}) {
    const [uid] = await seedDonors([{ phone, ...fields }]);
    return { uid, donorId: (await readPage()).items[0].id };
  }

  function fetchPhone(donorId: string, callerId: string | null = null) {
    return getDonorPhone.run({ donorId }, callerId, now);
  }

  async function exhaustQuota(donorId: string, callerId: string | null) {
    for (let callCount = 0; callCount < 60; callCount += 1) {
      await fetchPhone(donorId, callerId);
    }
  }

  it.each([
    ['unavailable', 'donorProfiles', { available: false }],
    [
      'within 90 days of a donation',
      'donorProfiles',
      { lastDonatedAt: getDonationTime(89, now) },
    ],
    ['suspended', 'users', { accountState: 'suspended' }],
  ])(
    'rejects an earlier result once the donor is %s',
    async (_description, collectionName, fields) => {
      const { uid, donorId } = await seedSearchResult();
      await writeRecord(`${collectionName}/${uid}`, fields);

      await expect(fetchPhone(donorId)).rejects.toMatchObject({
        code: 'blood.donorNotListed',
      });
    },
  );

  it('rejects a uid as donorId', async () => {
    const { uid } = await seedSearchResult();

    await expect(fetchPhone(uid)).rejects.toMatchObject({
      code: 'common.invalidRequest',
    });
  });

  it('requires a confirmed phone when allowedCallers is confirmed', async () => {
    const { donorId } = await seedSearchResult({ allowedCallers: 'confirmed' });
    const unconfirmedUser = await createTestUser({ phone: null });
    const confirmedUser = await createTestUser();

    await expect(fetchPhone(donorId, unconfirmedUser.id)).rejects.toMatchObject(
      { code: 'blood.confirmedCallersOnly' },
    );
    expect(await fetchPhone(donorId, confirmedUser.id)).toEqual({ phone });
  });

  it('limits guests to 60 numbers an hour without limiting a confirmed account', async () => {
    const { donorId } = await seedSearchResult();
    const confirmedUser = await createTestUser();
    await exhaustQuota(donorId, null);

    await expect(fetchPhone(donorId)).rejects.toMatchObject({
      code: 'blood.guestLimit',
    });
    expect(await fetchPhone(donorId, confirmedUser.id)).toEqual({ phone });
  });

  it('limits a confirmed account to 60 numbers a day', async () => {
    const { donorId } = await seedSearchResult();
    const user = await createTestUser();
    await exhaustQuota(donorId, user.id);

    await expect(fetchPhone(donorId, user.id)).rejects.toMatchObject({
      code: 'common.dailyLimit',
    });
  });
});
