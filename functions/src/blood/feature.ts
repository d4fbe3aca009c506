import { deleteDocuments, readPages } from '../core/documents';
import type { ServerFeature } from '../core/feature';
import { deleteNotificationsAbout } from '../notifications/records';
import {
  donorCollection,
  requestCollection,
  responseCollection,
} from './collections';
import { createBloodRequest } from './createRequest';
import { getDonorPhone } from './donors';
import { searchDonors } from './donorSearch';
import {
  closeBloodRequest,
  closeOpenRequests,
  getBloodRequest,
  listBloodRequests,
  openRequestQuery,
} from './requests';
import {
  deleteResponse,
  respondToBloodRequest,
  withdrawBloodResponse,
} from './responses';

async function purgeBloodData(uid: string): Promise<void> {
  await donorCollection.doc(uid).delete();
  for await (const page of readPages(
    responseCollection.where('donorId', '==', uid),
  )) {
    await Promise.all(
      page.map(response => deleteResponse(response.get('requestId'), uid)),
    );
  }
  for await (const page of readPages(
    requestCollection.where('requesterId', '==', uid),
  )) {
    for (const request of page) {
      await deleteDocuments(
        responseCollection.where('requestId', '==', request.id),
      );
      await deleteNotificationsAbout(request.id);
      await request.ref.delete();
    }
  }
}

export const bloodFeature: ServerFeature = {
  callables: [
    searchDonors,
    getDonorPhone,
    listBloodRequests,
    getBloodRequest,
    createBloodRequest,
    closeBloodRequest,
    respondToBloodRequest,
    withdrawBloodResponse,
  ],
  maintenanceSteps: {
    closeOverdueBloodRequests: now =>
      closeOpenRequests(
        openRequestQuery.where('neededBy', '<=', new Date(now)),
      ),
  },
  // A donor profile needs no `hide` or `restore`, because every read checks its `accountState`.
  accountHooks: {
    hide: uid =>
      closeOpenRequests(openRequestQuery.where('requesterId', '==', uid)),
    purge: purgeBloodData,
  },
};
