import { db } from '../../../functions/src/core/admin';
import { buildProfile } from '../../../functions/src/matrimony/profiles';
import {
  getInterestReference,
  profileCollection,
} from '../../../functions/src/matrimony/records';
import {
  markPhotosAttached,
  storePhoto,
} from '../../../functions/src/photos/storage';
import { toDocumentData } from '../../../src/domain/documents/timestamps';
import {
  getDateParts,
  getDhakaDate,
  HOUR_MS,
} from '../../../src/domain/time/dhakaTime';
import type { SampleContext } from '../context';
import { createAccount } from '../createAccount';
import {
  HIDDEN_MEMBER,
  LOGIN_MEMBER,
  OTHER_MEMBERS,
  type SampleMember,
} from './members';
import { renderPortrait } from './portrait';

const LOGIN_UID = 'sample-member';

async function saveMember(
  uid: string,
  { publicId, age, photo, interests, ...fields }: SampleMember,
  now: number,
): Promise<void> {
  const photoIds = photo
    ? [
        await storePhoto(await renderPortrait(photo.scarfColor), {
          ownerId: uid,
          now,
        }),
      ]
    : [];
  const content = {
    ...fields,
    birthDate: `${getDateParts(getDhakaDate(now)).year - age}-01-01`,
    photoIds,
    isPhotoPublic: photo?.isPublic ?? false,
    visible: fields.visible ?? true,
  };
  const reference = profileCollection.doc(uid);
  const batch = db.batch();
  batch.set(
    reference,
    toDocumentData({ ...buildProfile(uid, content, now), publicId }),
  );
  markPhotosAttached(batch, photoIds, reference.path);

  for (const interest of [
    { fromId: LOGIN_UID, toId: uid, status: interests?.outgoing },
    { fromId: uid, toId: LOGIN_UID, status: interests?.incoming },
  ]) {
    if (interest.status) {
      batch.set(
        getInterestReference(interest.fromId, interest.toId),
        toDocumentData({ ...interest, updatedAt: now }),
      );
    }
  }
  await batch.commit();
}

export async function loadSampleMatrimony({
  now,
}: SampleContext): Promise<void> {
  await Promise.all([
    saveMember(LOGIN_UID, LOGIN_MEMBER, now),
    saveMember('sample-provider', HIDDEN_MEMBER, now),
    ...OTHER_MEMBERS.map(async (member, index) => {
      const { id } = await createAccount({
        id: `sample-member-${index}`,
        name: member.displayName,
        phone: `010007610${String(index).padStart(2, '0')}`,
      });
      await saveMember(id, member, now - (index + 1) * HOUR_MS);
    }),
  ]);
}
