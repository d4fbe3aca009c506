import { measureFirestoreUsage } from '../../../dev/bench/server/firestoreUsage';
import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { collection, getDocs, limit, query, where } from 'firebase/firestore';
import { createEmulatorClients } from '../../../dev/emulators/clients';
import { browseMembers } from '../../../functions/src/matrimony/browse';
import { setMatrimonyVisibility } from '../../../functions/src/matrimony/profiles';
import { blockMember } from '../../../functions/src/matrimony/safety';
import {
  browseMembersContract,
  getMemberContract,
  INTEREST_LISTS,
  listInterestsContract,
} from '../../../src/domain/matrimony/contracts';
import { EMPTY_FILTER } from '../../../src/domain/matrimony/memberFilter';
import { invokeCallable } from '../../../src/services/callables';
import type { FirebaseClients } from '../../../src/services/firebaseClients';
import { EMULATOR_HOST, ports } from '../../fixtures/emulators';
import {
  createAcceptedInterest,
  createGroom,
  getBirthDateForAge,
  performInterestAction,
  saveProfile,
  seedProfiles,
  type TestMember,
} from '../../fixtures/matrimony';
import { createPhoto } from '../../fixtures/photos';
import { createTestUser } from '../../fixtures/users';

const now = Date.now();
const brideFilter = { ...EMPTY_FILTER, gender: 'female' } as const;
let groom: TestMember;

beforeEach(async () => {
  groom = await createGroom();
});

describe('browseMembers', () => {
  function readPage(filter: object = {}) {
    return browseMembers.run({ ...brideFilter, ...filter }, groom.id, now);
  }

  it('rejects an account without a profile', async () => {
    const user = await createTestUser();

    await expect(
      browseMembers.run(brideFilter, user.id, now),
    ).rejects.toMatchObject({ code: 'matrimony.profileRequired' });
  });

  it("omits the caller's own profile", async () => {
    expect((await readPage({ gender: 'male' })).items).toEqual([]);
  });

  it('applies every filter together', async () => {
    const [matchingId] = await seedProfiles([
      {},
      { gender: 'male' },
      { religion: 'hinduism' },
      { education: 'diploma' },
      { area: 'haimchar' },
      { birthDate: getBirthDateForAge(25) },
      { birthDate: getBirthDateForAge(27) },
    ]);

    const { items } = await readPage({
      religion: 'islam',
      education: 'master',
      area: 'kachua',
      ageRange: { min: 26, max: 26 },
    });

    expect(items).toMatchObject([{ id: matchingId }]);
  });

  it('rejects a fractional age', async () => {
    await expect(
      readPage({ ageRange: { min: 26.5, max: null } }),
    ).rejects.toMatchObject({ code: 'common.invalidRequest' });
  });

  it('pages newest first through an age range of more than 30 years', async () => {
    const expectedIds = await seedProfiles(
      Array.from({ length: 15 }, (_, index) => ({
        birthDate: getBirthDateForAge(20 + ((index * 31) % 70)),
      })),
    );
    const ageRange = { min: 18, max: null };

    const firstPage = await readPage({ ageRange });
    const secondPage = await readPage({
      ageRange,
      cursor: firstPage.nextCursor,
    });

    expect(
      [...firstPage.items, ...secondPage.items].map(({ id }) => id),
    ).toEqual(expectedIds);
    expect(secondPage.nextCursor).toBeNull();
  });

  // The emulator scans the collection once for each age of a range, so the widest range has fewer members.
  it.each([
    [5000, { min: 25, max: 27 }],
    [200, { min: 18, max: 100 }],
  ])(
    'reads at most 100 documents for a page of %i members with ageRange %j',
    async (memberCount, ageRange) => {
      await seedProfiles(
        Array.from({ length: memberCount }, (_, index) => ({
          birthDate: getBirthDateForAge(18 + (index % 80)),
        })),
      );

      const firstPage = await measureFirestoreUsage(() => readPage());
      const filteredPage = await measureFirestoreUsage(() =>
        readPage({ ageRange, cursor: firstPage.result.nextCursor }),
      );

      for (const { result, readCount } of [firstPage, filteredPage]) {
        expect(result.items).toHaveLength(10);
        expect(readCount).toBeGreaterThanOrEqual(10);
        expect(readCount).toBeLessThanOrEqual(100);
      }
    },
  );
});

describe('what the client SDK gives a member about another', () => {
  const birthDate = '1999-03-17';
  let bride: TestMember;
  let photoId: string;
  let clients: FirebaseClients;

  /** Returns the JSON of every callable result and readable document that can concern the bride. */
  async function fetchObtainableText(): Promise<string> {
    const notifications = await getDocs(
      query(
        collection(clients.firestore, 'notifications'),
        where('recipientId', '==', groom.id),
        limit(10),
      ),
    );
    // In sequence, because the emulator starts a process for each parallel call.
    const results: unknown[] = [
      await invokeCallable(clients, browseMembersContract, brideFilter),
      await invokeCallable(clients, getMemberContract, {
        memberId: bride.memberId,
      }),
    ];
    for (const list of INTEREST_LISTS) {
      results.push(
        await invokeCallable(clients, listInterestsContract, { list }),
      );
    }
    return JSON.stringify([
      results,
      notifications.docs.map(document => [document.id, document.data()]),
    ]);
  }

  beforeEach(async () => {
    const user = await createTestUser();
    photoId = await createPhoto(user.id);
    bride = await saveProfile(user, { birthDate, photoIds: [photoId] });
    clients = createEmulatorClients({
      host: EMULATOR_HOST,
      ports,
      appName: randomUUID(),
      authPersistence: inMemoryPersistence,
    });
    await signInWithEmailAndPassword(clients.auth, groom.email, groom.password);
  });

  afterEach(() => deleteApp(clients.app));

  it.each<[string, () => Promise<unknown>]>([
    ['sent', () => performInterestAction(groom, 'send', bride)],
    ['received', () => performInterestAction(bride, 'send', groom)],
    [
      'withdrawn after acceptance',
      async () => {
        await createAcceptedInterest(groom, bride);
        await performInterestAction(bride, 'withdraw', groom);
      },
    ],
  ])(
    'has no private value when the interest is %s',
    async (_state, setUpInterest) => {
      await setUpInterest();

      const text = await fetchObtainableText();

      expect(text).toContain('Sadia');
      expect(text).not.toMatch(
        new RegExp(
          [bride.id, bride.name, birthDate, bride.phone, photoId].join('|'),
        ),
      );
    },
  );

  it('adds only the phone and photo after acceptance', async () => {
    await createAcceptedInterest(groom, bride);

    const text = await fetchObtainableText();

    expect(text).toContain(bride.phone);
    expect(text).toContain(photoId);
    expect(text).not.toMatch(
      new RegExp([bride.id, bride.name, birthDate].join('|')),
    );
  });

  it('has no phone or photo after acceptance while the caller is hidden', async () => {
    await createAcceptedInterest(groom, bride);
    await setMatrimonyVisibility.run({ visible: false }, groom.id, now);

    const text = await fetchObtainableText();

    expect(text).toContain('Sadia');
    expect(text).not.toMatch(new RegExp(`${bride.phone}|${photoId}`));
  });

  it('includes a photo that its owner has made public', async () => {
    await saveProfile(bride, { photoIds: [photoId], isPhotoPublic: true });

    expect(await fetchObtainableText()).toContain(photoId);
  });

  it('has no uid in the cursor of a page that ends with that member', async () => {
    await seedProfiles(Array(9).fill({}));
    await saveProfile(await createTestUser(), {}, now - 1);

    const { items, nextCursor } = await invokeCallable(
      clients,
      browseMembersContract,
      brideFilter,
    );

    expect(items.at(-1)?.id).toBe(bride.memberId);
    expect(
      `${nextCursor} ${Buffer.from(nextCursor!, 'base64url')}`,
    ).not.toContain(bride.id);
  });

  it.each<[string, () => Promise<unknown>]>([
    [
      'has hidden the profile',
      () => setMatrimonyVisibility.run({ visible: false }, bride.id, now),
    ],
    [
      'has blocked the caller',
      () => blockMember.run({ memberId: groom.memberId }, bride.id, now),
    ],
  ])(
    'has no result for an accepted member who %s',
    async (_description, hideBride) => {
      await createAcceptedInterest(groom, bride);
      await hideBride();

      expect(await fetchObtainableText()).not.toMatch(
        new RegExp(`Sadia|${bride.phone}`),
      );
    },
  );
});
