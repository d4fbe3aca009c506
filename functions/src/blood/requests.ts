import type { Query } from 'firebase-admin/firestore';
import type { BloodRequest } from '../../../src/domain/blood/bloodRequest';
import {
  closeBloodRequestContract,
  getBloodRequestContract,
  listBloodRequestsContract,
} from '../../../src/domain/blood/contracts';
import { AppError } from '../../../src/domain/callables/AppError';
import { db } from '../core/admin';
import { defineCallable } from '../core/callable';
import { readPages, requireRecord, toRecord } from '../core/documents';
import { readResultPage } from '../core/paging';
import { requestCollection } from './collections';
import { readRequesterContact, readResponders } from './responses';

const PAGE_SIZE = 20;

/** Includes the requests past `neededBy` that the scheduled job has not closed yet. */
export const openRequestQuery = requestCollection.where('status', '==', 'open');

export const listBloodRequests = defineCallable(
  listBloodRequestsContract,
  'anyone',
  async ({ scope, cursor }, { caller, now }) => {
    const callerId = caller?.id ?? null;
    const query =
      scope === 'open'
        ? openRequestQuery.where('neededBy', '>', new Date(now))
        : requestCollection.where('requesterId', '==', callerId);
    const page = await readResultPage<BloodRequest>([query], {
      orderField: 'neededBy',
      direction: scope === 'open' ? 'asc' : 'desc',
      pageSize: PAGE_SIZE,
      cursor,
    });
    return {
      ...page,
      items: page.items.map(request => ({
        ...request,
        isOwn: request.requesterId === callerId,
      })),
    };
  },
);

export const getBloodRequest = defineCallable(
  getBloodRequestContract,
  'anyone',
  async ({ requestId }, { caller, now }) => {
    const request = toRecord<BloodRequest>(
      await requestCollection.doc(requestId).get(),
    );
    if (!request) {
      return null;
    }
    const isOwn = request.requesterId === caller?.id;
    return {
      ...request,
      isOwn,
      responders: isOwn ? await readResponders(requestId, now) : [],
      requester: caller && (await readRequesterContact(request, caller.id)),
    };
  },
);

export const closeBloodRequest = defineCallable(
  closeBloodRequestContract,
  'account',
  async ({ requestId, status }, { caller }) => {
    const reference = requestCollection.doc(requestId);
    const request = requireRecord<BloodRequest>(await reference.get());
    if (request.requesterId !== caller.id) {
      throw new AppError(
        'common.permissionDenied',
        'caller is not the requester',
      );
    }
    await reference.update({ status });
    return null;
  },
);

/** Rereads each request, because its requester may have marked it fulfilled since the query. */
export async function closeOpenRequests(query: Query): Promise<void> {
  for await (const page of readPages(query)) {
    await db.runTransaction(async transaction => {
      const snapshots = await transaction.getAll(...page.map(({ ref }) => ref));
      snapshots
        .filter(snapshot => snapshot.get('status') === 'open')
        .forEach(({ ref }) => transaction.update(ref, { status: 'closed' }));
    });
  }
}
