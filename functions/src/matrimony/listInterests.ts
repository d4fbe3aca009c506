import type { Query } from 'firebase-admin/firestore';
import {
  listInterestsContract,
  type InterestList,
} from '../../../src/domain/matrimony/contracts';
import type { Interest } from '../../../src/domain/matrimony/interest';
import { defineCallable } from '../core/callable';
import { readResultPage } from '../core/paging';
import { MEMBER_PAGE_SIZE, readAsMember, toVisibleMembers } from './members';
import {
  createInterestQuery,
  interestCollection,
  readProfile,
} from './records';

function createListQuery(list: InterestList, uid: string): Query {
  switch (list) {
    case 'received':
      return interestCollection
        .where('toId', '==', uid)
        .where('status', '==', 'sent');
    case 'sent':
      return interestCollection
        .where('fromId', '==', uid)
        .where('status', 'in', ['sent', 'declined']);
    case 'accepted':
      return createInterestQuery(uid).where('status', '==', 'accepted');
  }
}

export const listInterests = defineCallable(
  listInterestsContract,
  'account',
  ({ list, cursor }, { caller }) =>
    readAsMember(caller.id, async (transaction, viewer) => {
      const page = await readResultPage<Interest>(
        [createListQuery(list, caller.id)],
        {
          orderField: 'updatedAt',
          direction: 'desc',
          pageSize: MEMBER_PAGE_SIZE,
          cursor,
        },
      );
      const profiles = await Promise.all(
        page.items.map(({ fromId, toId }) =>
          readProfile(transaction, fromId === caller.id ? toId : fromId),
        ),
      );
      return {
        ...page,
        items: await toVisibleMembers(transaction, profiles, viewer),
      };
    }),
);
