import type { Query } from 'firebase-admin/firestore';
import { MAX_AGE, MIN_AGE } from '../../../src/domain/matrimony/age';
import {
  browseMembersContract,
  getMemberContract,
} from '../../../src/domain/matrimony/contracts';
import {
  getFilterKey,
  type MemberFilter,
} from '../../../src/domain/matrimony/memberFilter';
import type { MatrimonyProfile } from '../../../src/domain/matrimony/profile';
import { defineCallable } from '../core/callable';
import { splitIntoChunks } from '../core/chunks';
import { readResultPage } from '../core/paging';
import { MEMBER_PAGE_SIZE, readAsMember, toVisibleMembers } from './members';
import { findProfileByPublicId, profileCollection } from './records';

const MAX_DISJUNCTION_COUNT = 30;

/** Lists the ages of a range, because a range filter would force the results into age order. */
function createProfileQueries({
  ageRange,
  ...attributes
}: MemberFilter): Query[] {
  const query = profileCollection
    .where('isListed', '==', true)
    .where('filterKeys', 'array-contains', getFilterKey(attributes));
  if (ageRange.min === null && ageRange.max === null) {
    return [query];
  }
  const minAge = ageRange.min ?? MIN_AGE;
  const maxAge = ageRange.max ?? MAX_AGE;
  const ages = Array.from(
    { length: maxAge - minAge + 1 },
    (_, index) => minAge + index,
  );
  return splitIntoChunks(ages, MAX_DISJUNCTION_COUNT).map(chunk =>
    query.where('age', 'in', chunk),
  );
}

export const browseMembers = defineCallable(
  browseMembersContract,
  'account',
  ({ cursor, ...filter }, { caller }) =>
    readAsMember(caller.id, async (transaction, viewer) => {
      const page = await readResultPage<MatrimonyProfile>(
        createProfileQueries(filter),
        {
          orderField: 'createdAt',
          direction: 'desc',
          pageSize: MEMBER_PAGE_SIZE,
          cursor,
        },
      );
      return {
        ...page,
        items: await toVisibleMembers(transaction, page.items, viewer),
      };
    }),
);

export const getMember = defineCallable(
  getMemberContract,
  'account',
  ({ memberId }, { caller }) =>
    readAsMember(caller.id, async (transaction, viewer) => {
      const profile = await findProfileByPublicId(transaction, memberId);
      const [member] = await toVisibleMembers(transaction, [profile], viewer);
      return member ?? null;
    }),
);
