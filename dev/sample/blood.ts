import {
  donorCollection,
  getResponseReference,
  requestCollection,
  type BloodResponse,
} from '../../functions/src/blood/collections';
import type { BloodGroup } from '../../src/domain/blood/bloodGroups';
import type { BloodRequest } from '../../src/domain/blood/bloodRequest';
import type { DonorProfile } from '../../src/domain/blood/donor';
import { toDocumentData } from '../../src/domain/documents/timestamps';
import type { AreaId } from '../../src/domain/geo/areas';
import {
  addDays,
  getDhakaDate,
  HOUR_MS,
  toTimestamp,
} from '../../src/domain/time/dhakaTime';
import type { SampleContext } from './context';
import { createAccount } from './createAccount';

type ProfileRow = [
  bloodGroup: BloodGroup,
  area: AreaId,
  daysSinceDonation: number | null,
  allowedCallers?: 'confirmed',
];

const DONORS: [name: string, ...profile: ProfileRow][] = [
  ['সুমন দাস', 'B+', 'chandpur-sadar', 245],
  ['ফারহানা আক্তার', 'B+', 'chandpur-sadar', null, 'confirmed'],
  ['ইমরান খান', 'B+', 'faridganj', 125],
  ['মেহেদী হাসান', 'A+', 'chandpur-sadar', 110],
  ['শাহাদাত পাটওয়ারী', 'A+', 'kachua', 400],
  ['তাসলিমা বেগম', 'A+', 'matlab-south', null, 'confirmed'],
  ['জাহিদুল ইসলাম', 'O+', 'chandpur-sadar', 95],
  ['অপু সাহা', 'O+', 'shahrasti', 190],
  ['নাঈম গাজী', 'O+', 'haimchar', 30],
  ['সাইফুল মিজি', 'AB+', 'matlab-north', 160],
  ['রুবেল প্রধান', 'A-', 'hajiganj', 210],
  ['কামরুল হক', 'B-', 'faridganj', 135],
];

interface SampleRequest extends Omit<
  BloodRequest,
  'neededBy' | 'responseCount' | 'createdAt'
> {
  hoursAhead: number;
  responderIds: string[];
}

const REQUESTS: SampleRequest[] = [
  {
    id: 'resident-open',
    requesterId: 'sample-resident',
    bloodGroup: 'B+',
    units: 2,
    hospital: 'চাঁদপুর জেনারেল হাসপাতাল',
    area: 'chandpur-sadar',
    status: 'open',
    hoursAhead: 8,
    notifiedCount: 4,
    responderIds: ['sample-donor-0'],
  },
  {
    id: 'resident-fulfilled',
    requesterId: 'sample-resident',
    bloodGroup: 'O+',
    units: 1,
    hospital: 'হাইমচর উপজেলা স্বাস্থ্য কমপ্লেক্স',
    area: 'haimchar',
    status: 'fulfilled',
    hoursAhead: -30 * 24,
    notifiedCount: 3,
    responderIds: ['sample-donor-8'],
  },
  {
    id: 'answered-by-donor',
    requesterId: 'sample-owner',
    bloodGroup: 'AB+',
    units: 1,
    hospital: 'হাজীগঞ্জ উপজেলা স্বাস্থ্য কমপ্লেক্স',
    area: 'hajiganj',
    status: 'open',
    hoursAhead: 28,
    notifiedCount: 1,
    responderIds: ['sample-donor', 'sample-donor-9'],
  },
  {
    id: 'unanswered',
    requesterId: 'sample-provider',
    bloodGroup: 'A-',
    units: 3,
    hospital: 'ফরিদগঞ্জ উপজেলা স্বাস্থ্য কমপ্লেক্স',
    area: 'faridganj',
    status: 'open',
    hoursAhead: 70,
    notifiedCount: 1,
    responderIds: [],
  },
];

async function saveProfile(
  userId: string,
  [bloodGroup, area, daysSinceDonation, allowedCallers]: ProfileRow,
  now: number,
): Promise<void> {
  const profile: DonorProfile = {
    userId,
    bloodGroup,
    area,
    lastDonatedAt:
      daysSinceDonation === null
        ? null
        : toTimestamp(addDays(getDhakaDate(now), -daysSinceDonation)),
    available: true,
    allowedCallers: allowedCallers ?? 'anyone',
    acceptsSms: true,
  };
  await donorCollection.doc(userId).set(toDocumentData(profile));
}

async function saveRequest(
  { hoursAhead, responderIds, ...fields }: SampleRequest,
  now: number,
): Promise<void> {
  const neededBy = now - (now % HOUR_MS) + hoursAhead * HOUR_MS;
  const createdAt = Math.min(now, neededBy) - 2 * HOUR_MS;
  const request: BloodRequest = {
    ...fields,
    neededBy,
    createdAt,
    responseCount: responderIds.length,
  };
  await requestCollection.doc(request.id).set(toDocumentData(request));
  for (const donorId of responderIds) {
    const response: BloodResponse = {
      requestId: request.id,
      donorId,
      createdAt: createdAt + HOUR_MS,
    };
    await getResponseReference(request.id, donorId).set(
      toDocumentData(response),
    );
  }
}

export async function loadSampleBlood({ now }: SampleContext): Promise<void> {
  await Promise.all([
    saveProfile('sample-donor', ['B+', 'hajiganj', 155], now),
    saveProfile('sample-owner', ['O-', 'chandpur-sadar', 30, 'confirmed'], now),
    ...DONORS.map(async ([name, ...profile], index) => {
      const { id } = await createAccount({
        id: `sample-donor-${index}`,
        name,
        phone: `010007600${String(index).padStart(2, '0')}`,
      });
      await saveProfile(id, profile, now);
    }),
    ...REQUESTS.map(request => saveRequest(request, now)),
  ]);
}
