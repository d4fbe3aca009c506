import {
  FieldPath,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import { z } from 'zod';
import {
  getOtherCompatibleGroups,
  type BloodGroup,
} from '../../../src/domain/blood/bloodGroups';
import { searchDonorsContract } from '../../../src/domain/blood/contracts';
import { getEligibilityCutoff } from '../../../src/domain/blood/donor';
import type { Page } from '../../../src/domain/callables/paging';
import { AREAS, getArea, type AreaId } from '../../../src/domain/geo/areas';
import { sortByLocation } from '../../../src/domain/geo/ranking';
import { defineCallable } from '../core/callable';
import { createTokenCodec } from '../core/opaqueTokens';
import { donorCollection } from './collections';
import { joinDonorAccount, toDonorSummary, type Donor } from './donors';

const PAGE_SIZE = 20;

const cursorCodec = createTokenCodec(
  'donorCursor',
  z.object({
    queryIndex: z.number(),
    lastDonatedAt: z.number().nullable(),
    userId: z.string(),
  }),
);

/** Returns one query per area, nearest to `areaId` first, or one for the whole district. */
export function createDonorQueries(
  bloodGroups: BloodGroup[],
  areaId: AreaId | null,
): Query[] {
  if (bloodGroups.length === 0) {
    return [];
  }
  const query = donorCollection
    .where('available', '==', true)
    .where('bloodGroup', 'in', bloodGroups)
    .orderBy('lastDonatedAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc');
  if (areaId === null) {
    return [query];
  }
  return sortByLocation(
    AREAS.map(({ id, lat, lng }) => ({ area: id, lat, lng })),
    { position: getArea(areaId) },
  ).map(({ area }) => query.where('area', '==', area));
}

/** Reads the listed donors of `queries`, one query after another. */
export async function readDonorPage(
  queries: Query[],
  { pageSize, cursor }: { pageSize: number; cursor: string | null },
  now: number,
): Promise<Page<Donor>> {
  const start = cursor === null ? null : cursorCodec.decode(cursor);
  const documents: QueryDocumentSnapshot[] = [];
  let nextCursor: string | null = null;

  for (const [queryIndex, query] of [...queries.entries()].slice(
    start?.queryIndex,
  )) {
    // A range filter on `lastDonatedAt` would exclude null. A cursor keeps it, since null sorts last.
    const startValues =
      queryIndex === start?.queryIndex
        ? [
            start.lastDonatedAt === null ? null : new Date(start.lastDonatedAt),
            start.userId,
          ]
        : [new Date(getEligibilityCutoff(now))];
    const { docs } = await query
      .startAfter(...startValues)
      .limit(pageSize - documents.length)
      .get();
    documents.push(...docs);

    const lastDocument = documents[pageSize - 1];
    if (lastDocument) {
      nextCursor = cursorCodec.encode({
        queryIndex,
        lastDonatedAt: lastDocument.get('lastDonatedAt')?.toMillis() ?? null,
        userId: lastDocument.id,
      });
      break;
    }
  }

  const donors = await Promise.all(documents.map(joinDonorAccount));
  return { items: donors.filter(donor => donor !== null), nextCursor };
}

export const searchDonors = defineCallable(
  searchDonorsContract,
  'anyone',
  async ({ bloodGroup, area, cursor }, { now }) => {
    const queries = [
      ...createDonorQueries([bloodGroup], area),
      ...createDonorQueries(getOtherCompatibleGroups(bloodGroup), area),
    ];
    const page = await readDonorPage(
      queries,
      { pageSize: PAGE_SIZE, cursor },
      now,
    );
    return { ...page, items: page.items.map(toDonorSummary) };
  },
);
