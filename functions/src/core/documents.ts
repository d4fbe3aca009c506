import type {
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  Query,
  QueryDocumentSnapshot,
  QuerySnapshot,
  SetOptions,
} from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/callables/AppError';
import { fromDocumentData } from '../../../src/domain/documents/timestamps';

const PAGE_SIZE = 200;

/** A transaction or a batch. */
export interface DocumentWriter {
  set(
    reference: DocumentReference,
    data: DocumentData,
    options: SetOptions,
  ): unknown;
}

/** Returns null when the document does not exist. */
export function toRecord<T>(snapshot: DocumentSnapshot): T | null {
  const data = snapshot.data();
  return data ? fromDocumentData<T>(snapshot.id, data) : null;
}

/** Throws `common.notFound` when the document does not exist. */
export function requireRecord<T>(snapshot: DocumentSnapshot): T {
  const record = toRecord<T>(snapshot);
  if (!record) {
    // The message reaches the caller, so it omits the id, which may be a uid.
    throw new AppError(
      'common.notFound',
      `document not found in ${snapshot.ref.parent.id}`,
    );
  }
  return record;
}

export function toRecords<T>(snapshot: QuerySnapshot): T[] {
  return snapshot.docs.map(document => requireRecord<T>(document));
}

/** Yields every result of `query` in pages. The caller may change or delete the documents. */
export async function* readPages(
  query: Query,
): AsyncGenerator<QueryDocumentSnapshot[]> {
  const pageQuery = query.limit(PAGE_SIZE);
  let page = await pageQuery.get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < PAGE_SIZE) {
      return;
    }
    page = await pageQuery.startAfter(page.docs.at(-1)).get();
  }
}

/** Deletes every result of `query`, one page per batch. */
export async function deleteDocuments(query: Query): Promise<void> {
  for await (const page of readPages(query)) {
    const batch = query.firestore.batch();
    page.forEach(document => batch.delete(document.ref));
    await batch.commit();
  }
}
