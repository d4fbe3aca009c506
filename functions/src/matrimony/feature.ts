import { toDocumentData } from '../../../src/domain/documents/timestamps';
import { getPublishedAge } from '../../../src/domain/matrimony/age';
import type { MatrimonyProfile } from '../../../src/domain/matrimony/profile';
import { db } from '../core/admin';
import { deleteDocuments, readPages } from '../core/documents';
import type { ServerFeature } from '../core/feature';
import { browseMembers, getMember } from './browse';
import { listInterests } from './listInterests';
import {
  deleteMatrimonyProfile,
  deleteProfile,
  saveMatrimonyProfile,
  setMatrimonyVisibility,
} from './profiles';
import { createInterestQuery, profileCollection, readProfile } from './records';
import { blockMember, reportMember } from './safety';
import { getInterestQuota, updateInterest } from './updateInterest';

/** Does nothing when the account has no profile. */
function updateProfile(
  uid: string,
  getChanges: (profile: MatrimonyProfile) => Partial<MatrimonyProfile>,
): Promise<void> {
  return db.runTransaction(async transaction => {
    const profile = await readProfile(transaction, uid);
    if (profile) {
      transaction.update(
        profileCollection.doc(uid),
        toDocumentData(getChanges(profile)),
      );
    }
  });
}

async function refreshPublishedAges(now: number): Promise<void> {
  for await (const page of readPages(
    profileCollection.where('ageRefreshAt', '<=', new Date(now)),
  )) {
    await Promise.all(
      page.map(({ id }) =>
        updateProfile(id, ({ birthDate }) => getPublishedAge(birthDate, now)),
      ),
    );
  }
}

export const matrimonyFeature: ServerFeature = {
  callables: [
    saveMatrimonyProfile,
    setMatrimonyVisibility,
    deleteMatrimonyProfile,
    browseMembers,
    getMember,
    listInterests,
    updateInterest,
    getInterestQuota,
    blockMember,
    reportMember,
  ],
  maintenanceSteps: { refreshPublishedAges },
  accountHooks: {
    hide: uid => updateProfile(uid, () => ({ isListed: false })),
    restore: uid =>
      updateProfile(uid, ({ visible }) => ({ isListed: visible })),
    async purge(uid, now) {
      await deleteProfile(uid, now);
      await deleteDocuments(createInterestQuery(uid));
    },
  },
};
