import { randomUUID } from 'node:crypto';
import { AppError } from '../../../src/domain/callables/AppError';
import { toDocumentData } from '../../../src/domain/documents/timestamps';
import {
  findBirthDateError,
  getPublishedAge,
} from '../../../src/domain/matrimony/age';
import {
  deleteMatrimonyProfileContract,
  saveMatrimonyProfileContract,
  setMatrimonyVisibilityContract,
} from '../../../src/domain/matrimony/contracts';
import { getMatchingFilterKeys } from '../../../src/domain/matrimony/memberFilter';
import {
  getPhotoIds,
  type MatrimonyProfile,
  type ProfileContent,
} from '../../../src/domain/matrimony/profile';
import { db } from '../core/admin';
import { defineCallable } from '../core/callable';
import { deleteDocuments, toRecord } from '../core/documents';
import { deleteNotificationsAbout } from '../notifications/records';
import {
  assertPhotosOwned,
  markPhotosAttached,
  markPhotosUnattached,
} from '../photos/storage';
import {
  createInterestQuery,
  profileCollection,
  readProfile,
  requireOwnProfile,
} from './records';

/** Returns a new profile with its derived fields. */
export function buildProfile(
  userId: string,
  { photoIds, ...fields }: ProfileContent,
  now: number,
): MatrimonyProfile {
  return {
    ...fields,
    ...getPublishedAge(fields.birthDate, now),
    userId,
    publicId: randomUUID(),
    photo: photoIds[0] ?? null,
    isListed: fields.visible,
    filterKeys: getMatchingFilterKeys(fields),
    createdAt: now,
  };
}

export const saveMatrimonyProfile = defineCallable(
  saveMatrimonyProfileContract,
  'confirmedPhone',
  async (content, { caller, now }) => {
    const errorCode = findBirthDateError(content.birthDate, now);
    if (errorCode) {
      throw new AppError(
        errorCode,
        'birthDate is outside the allowed age range',
      );
    }
    const reference = profileCollection.doc(caller.id);

    await db.runTransaction(async transaction => {
      const previous = await readProfile(transaction, caller.id);
      await assertPhotosOwned(transaction, content.photoIds, caller.id);
      const profile: MatrimonyProfile = {
        ...buildProfile(caller.id, content, now),
        ...(previous && {
          publicId: previous.publicId,
          createdAt: previous.createdAt,
        }),
      };
      const removedPhotoIds = getPhotoIds(previous).filter(
        photoId => photoId !== profile.photo,
      );
      transaction.set(reference, toDocumentData(profile));
      markPhotosAttached(transaction, content.photoIds, reference.path);
      markPhotosUnattached(transaction, removedPhotoIds, reference.path, now);
    });
    return null;
  },
);

export const setMatrimonyVisibility = defineCallable(
  setMatrimonyVisibilityContract,
  'account',
  ({ visible }, { caller }) =>
    db.runTransaction(async transaction => {
      await requireOwnProfile(transaction, caller.id);
      transaction.update(profileCollection.doc(caller.id), {
        visible,
        isListed: visible,
      });
      return null;
    }),
);

/** Keeps the account's declined interests. The profile goes last, so that a retry finishes the rest. */
export async function deleteProfile(uid: string, now: number): Promise<void> {
  const reference = profileCollection.doc(uid);
  const profile = toRecord<MatrimonyProfile>(await reference.get());
  if (!profile) {
    return;
  }
  // An unlisted profile receives no interest while the others are deleted.
  await reference.update({ visible: false, isListed: false });
  await deleteDocuments(
    createInterestQuery(uid).where('status', 'in', ['sent', 'accepted']),
  );
  await deleteNotificationsAbout(profile.publicId);
  const batch = db.batch().delete(reference);
  markPhotosUnattached(batch, getPhotoIds(profile), reference.path, now);
  await batch.commit();
}

export const deleteMatrimonyProfile = defineCallable(
  deleteMatrimonyProfileContract,
  'account',
  async (_request, { caller, now }) => {
    await deleteProfile(caller.id, now);
    return null;
  },
);
