/** The only module that decides what one member sees of another. */
import type { Transaction } from 'firebase-admin/firestore';
import type { Member } from '../../../src/domain/matrimony/contracts';
import {
  getRelationship,
  type InterestPair,
} from '../../../src/domain/matrimony/interest';
import type { MatrimonyProfile } from '../../../src/domain/matrimony/profile';
import { hasBlockBetween } from '../blocks/records';
import { readUser } from '../core/access';
import { db } from '../core/admin';
import { getInterestReference, requireOwnProfile } from './records';

/** Each member of a page costs up to five further reads: two blocks, two interests and a phone. */
export const MEMBER_PAGE_SIZE = 10;

export async function isVisibleTo(
  transaction: Transaction,
  profile: MatrimonyProfile,
  viewerId: string,
): Promise<boolean> {
  return (
    profile.isListed &&
    profile.userId !== viewerId &&
    !(await hasBlockBetween(transaction, 'matrimony', viewerId, profile.userId))
  );
}

export async function readInterestPair(
  transaction: Transaction,
  viewerId: string,
  otherId: string,
): Promise<InterestPair> {
  const [outgoing, incoming] = await transaction.getAll(
    getInterestReference(viewerId, otherId),
    getInterestReference(otherId, viewerId),
  );
  return {
    outgoing: outgoing?.get('status') ?? null,
    incoming: incoming?.get('status') ?? null,
  };
}

export async function toMember(
  profile: MatrimonyProfile,
  viewer: MatrimonyProfile,
  pair: InterestPair,
): Promise<Member> {
  const relationship = getRelationship(pair);
  // The other member cannot see a hidden viewer, and so could not withdraw or block.
  const isContactShared = relationship === 'accepted' && viewer.isListed;
  const isPhotoWithheld =
    profile.photo !== null && !profile.isPhotoPublic && !isContactShared;
  const user = isContactShared ? await readUser(profile.userId) : null;
  return {
    id: profile.publicId,
    displayName: profile.displayName,
    gender: profile.gender,
    age: profile.age,
    religion: profile.religion,
    education: profile.education,
    area: profile.area,
    about: profile.about,
    relationship,
    photo: isPhotoWithheld ? null : profile.photo,
    isPhotoWithheld,
    phone: user?.phone ?? null,
  };
}

/** Omits the profiles that the viewer may not see. */
export async function toVisibleMembers(
  transaction: Transaction,
  profiles: (MatrimonyProfile | null)[],
  viewer: MatrimonyProfile,
): Promise<Member[]> {
  const members = await Promise.all(
    profiles.map(async profile =>
      profile && (await isVisibleTo(transaction, profile, viewer.userId))
        ? toMember(
            profile,
            viewer,
            await readInterestPair(transaction, viewer.userId, profile.userId),
          )
        : null,
    ),
  );
  return members.filter(member => member !== null);
}

/** Runs `read` in a read-only transaction, or throws when the viewer has no profile. */
export function readAsMember<Result>(
  viewerId: string,
  read: (transaction: Transaction, viewer: MatrimonyProfile) => Promise<Result>,
): Promise<Result> {
  return db.runTransaction(
    async transaction =>
      read(transaction, await requireOwnProfile(transaction, viewerId)),
    { readOnly: true },
  );
}
