import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';
import {
  getDonorPhoneContract,
  type DonorSummary,
} from '../../../src/domain/blood/contracts';
import {
  donorProfileSchema,
  isDonorListed,
  type DonorProfile,
} from '../../../src/domain/blood/donor';
import { AppError, hasErrorCode } from '../../../src/domain/callables/AppError';
import { readUser, type UserWithPhone } from '../core/access';
import { db } from '../core/admin';
import { defineCallable } from '../core/callable';
import { toRecord } from '../core/documents';
import { createTokenCodec } from '../core/opaqueTokens';
import { consumeQuota, SHARED_SUBJECT_ID, type Quota } from '../core/quotas';
import { donorCollection } from './collections';

export const ACCOUNT_PHONE_QUOTA: Quota = {
  name: 'bloodPhones',
  limit: 60,
  window: 'day',
};
const GUEST_PHONE_QUOTA: Quota = {
  name: 'guestBloodPhones',
  limit: 60,
  window: 'hour',
};

const donorIdCodec = createTokenCodec('donorId', z.string());

export interface Donor {
  profile: DonorProfile;
  user: UserWithPhone;
}

/** Returns null unless the account is active and has a confirmed phone. */
export async function readContactableUser(
  uid: string,
): Promise<UserWithPhone | null> {
  const user = await readUser(uid);
  return user?.accountState === 'active' && user.phone
    ? { ...user, phone: user.phone }
    : null;
}

/**
 * Returns null for an inactive account, and for a missing or malformed profile:
 * its owner writes it, and the security rules cannot check `area`.
 */
export async function joinDonorAccount(
  profileSnapshot: DocumentSnapshot,
): Promise<Donor | null> {
  const profile = donorProfileSchema.safeParse(toRecord(profileSnapshot)).data;
  const user = profile && (await readContactableUser(profileSnapshot.id));
  return user ? { profile, user } : null;
}

export async function readDonor(uid: string): Promise<Donor | null> {
  return joinDonorAccount(await donorCollection.doc(uid).get());
}

export function toDonorSummary({ profile, user }: Donor): DonorSummary {
  return {
    id: donorIdCodec.encode(user.id),
    name: user.name,
    bloodGroup: profile.bloodGroup,
    area: profile.area,
    lastDonatedAt: profile.lastDonatedAt,
  };
}

async function consumeGuestQuota(now: number): Promise<void> {
  try {
    await db.runTransaction(transaction =>
      consumeQuota(transaction, GUEST_PHONE_QUOTA, SHARED_SUBJECT_ID, now),
    );
  } catch (error) {
    throw hasErrorCode(error, 'common.hourlyLimit')
      ? new AppError(
          'blood.guestLimit',
          `quota ${GUEST_PHONE_QUOTA.name} is exhausted`,
        )
      : error;
  }
}

export const getDonorPhone = defineCallable(
  getDonorPhoneContract,
  'anyone',
  async ({ donorId }, { caller, now }) => {
    const donor = await readDonor(donorIdCodec.decode(donorId));
    if (!donor || !isDonorListed(donor.profile, now)) {
      throw new AppError(
        'blood.donorNotListed',
        'donorId is not a listed donor',
      );
    }
    if (caller?.phone) {
      await db.runTransaction(transaction =>
        consumeQuota(transaction, ACCOUNT_PHONE_QUOTA, caller.id, now),
      );
    } else if (donor.profile.allowedCallers === 'anyone') {
      await consumeGuestQuota(now);
    } else {
      throw new AppError(
        'blood.confirmedCallersOnly',
        'allowedCallers requires a confirmed phone',
      );
    }
    return { phone: donor.user.phone };
  },
);
