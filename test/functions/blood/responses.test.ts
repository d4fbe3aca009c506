import { bloodFeature } from '../../../functions/src/blood/feature';
import { getBloodRequest } from '../../../functions/src/blood/requests';
import { withdrawBloodResponse } from '../../../functions/src/blood/responses';
import { DAY_MS } from '../../../src/domain/time/dhakaTime';
import {
  createDonor,
  getDonationTime,
  postBloodRequest,
  postBloodResponse,
} from '../../fixtures/blood';
import { readRecords, writeRecord } from '../../fixtures/documents';
import { createTestUser, type TestUser } from '../../fixtures/users';

const now = Date.now();
let requester: TestUser;
let donor: TestUser;
let requestId: string;

function readRequestAs(user: TestUser | null) {
  return getBloodRequest.run({ requestId }, user?.id ?? null, now);
}

beforeEach(async () => {
  requester = await createTestUser();
  requestId = await postBloodRequest(requester, { bloodGroup: 'B+' });
  donor = await createDonor({ bloodGroup: 'O-' });
  await postBloodResponse(donor, requestId);
});

describe('a response', () => {
  it("gives each side the other's number", async () => {
    expect((await readRequestAs(requester))?.responders).toMatchObject([
      { name: donor.name, phone: donor.phone },
    ]);
    expect((await readRequestAs(donor))?.requester).toEqual({
      name: requester.name,
      phone: requester.phone,
    });
  });

  it('gives no contact to a guest or another donor', async () => {
    for (const caller of [null, await createDonor()]) {
      expect(await readRequestAs(caller)).toMatchObject({
        responders: [],
        requester: null,
      });
    }
  });

  it('notifies the requester', async () => {
    expect(await readRecords('notifications')).toMatchObject([
      { recipientId: requester.id, type: 'bloodOffered', subjectId: requestId },
    ]);
  });

  it('counts once when it is repeated', async () => {
    await postBloodResponse(donor, requestId);

    expect(await readRequestAs(null)).toMatchObject({ responseCount: 1 });
  });

  it('stops giving the number once the donor is not listed', async () => {
    await writeRecord(`donorProfiles/${donor.id}`, {
      lastDonatedAt: getDonationTime(0),
    });

    expect((await readRequestAs(requester))?.responders).toMatchObject([
      { phone: null },
    ]);
  });

  it('gives neither number after it is withdrawn', async () => {
    await withdrawBloodResponse.run({ requestId }, donor.id, now);

    expect(await readRequestAs(requester)).toMatchObject({
      responders: [],
      responseCount: 0,
    });
    expect(await readRequestAs(donor)).toMatchObject({ requester: null });
  });
});

describe('respondToBloodRequest', () => {
  it.each([
    ['blood.incompatible', { bloodGroup: 'A+' }],
    ['blood.notEligible', { lastDonatedAt: getDonationTime(30) }],
    ['blood.unavailable', { available: false }],
  ] as const)('rejects a donor with %s', async (code, profile) => {
    await expect(
      postBloodResponse(await createDonor(profile), requestId),
    ).rejects.toMatchObject({ code });
  });

  it('rejects a request that has 30 responses', async () => {
    await writeRecord(`bloodRequests/${requestId}`, { responseCount: 30 });

    await expect(
      postBloodResponse(await createDonor(), requestId),
    ).rejects.toMatchObject({ code: 'blood.responseLimit' });
  });

  it('rejects an account without a donor profile', async () => {
    await expect(
      postBloodResponse(await createTestUser(), requestId),
    ).rejects.toMatchObject({ code: 'blood.profileRequired' });
  });

  it('rejects a request past neededBy before the scheduled job has run', async () => {
    await expect(
      postBloodResponse(await createDonor(), requestId, now + 2 * DAY_MS),
    ).rejects.toMatchObject({
      code: 'blood.requestClosed',
    });
  });
});

describe('account hooks', () => {
  const { hide, purge } = bloodFeature.accountHooks!;

  it("closes the account's open requests on hide", async () => {
    await hide!(requester.id, now);

    expect(await readRequestAs(null)).toMatchObject({ status: 'closed' });
  });

  it("deletes a donor's profile and responses on purge", async () => {
    await purge!(donor.id, now);

    expect(await readRecords('donorProfiles')).toEqual([]);
    expect(await readRecords('bloodResponses')).toEqual([]);
    expect(await readRequestAs(requester)).toMatchObject({ responseCount: 0 });
  });

  it("deletes a requester's requests with their responses and notifications on purge", async () => {
    await purge!(requester.id, now);

    expect(await readRecords('bloodRequests')).toEqual([]);
    expect(await readRecords('bloodResponses')).toEqual([]);
    expect(await readRecords('notifications')).toEqual([]);
  });
});
