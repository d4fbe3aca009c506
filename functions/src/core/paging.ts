import {
  FieldPath,
  type OrderByDirection,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import { z } from 'zod';
import type { Page } from '../../../src/domain/callables/paging';
import { requireRecord } from './documents';
import { createTokenCodec } from './opaqueTokens';

const cursorCodec = createTokenCodec(
  'cursor',
  z.object({ timestamp: z.number(), id: z.string() }),
);

interface PageOptions {
  /** The timestamp field that orders the results. */
  orderField: string;
  direction: OrderByDirection;
  pageSize: number;
  cursor: string | null;
}

/** Reads one page of the merged results of disjoint `queries`. The cursor reveals no document id. */
export async function readResultPage<T>(
  queries: Query[],
  { orderField, direction, pageSize, cursor }: PageOptions,
): Promise<Page<T>> {
  const start = cursor === null ? null : cursorCodec.decode(cursor);
  const getTimestamp = (document: QueryDocumentSnapshot): number =>
    document.get(orderField).toMillis();

  const snapshots = await Promise.all(
    queries.map(query => {
      const pageQuery = query
        .orderBy(orderField, direction)
        .orderBy(FieldPath.documentId(), direction)
        .limit(pageSize + 1);
      return start
        ? pageQuery.startAfter(new Date(start.timestamp), start.id).get()
        : pageQuery.get();
    }),
  );
  const documents = snapshots
    .flatMap(snapshot => snapshot.docs)
    .sort(
      (a, b) => getTimestamp(a) - getTimestamp(b) || (a.id < b.id ? -1 : 1),
    );
  if (direction === 'desc') {
    documents.reverse();
  }

  const lastDocument = documents.length > pageSize && documents[pageSize - 1];
  return {
    items: documents.slice(0, pageSize).map(requireRecord<T>),
    nextCursor: lastDocument
      ? cursorCodec.encode({
          timestamp: getTimestamp(lastDocument),
          id: lastDocument.id,
        })
      : null,
  };
}
