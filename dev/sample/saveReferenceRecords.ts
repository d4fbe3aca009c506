import type { z } from 'zod';
import { db } from '../../functions/src/core/admin';
import { bumpCollectionVersion } from '../../functions/src/listingIndex/manifest';
import { toDocumentData } from '../../src/domain/documents/timestamps';
import {
  referenceSchemas,
  type ReferenceCollection,
} from '../../src/domain/reference/collections';

/** Validates and writes `records`, and gives `collection` a new manifest version. */
export async function saveReferenceRecords<Name extends ReferenceCollection>(
  collection: Name,
  records: z.input<(typeof referenceSchemas)[Name]>[],
): Promise<void> {
  const batch = db.batch();
  for (const input of records) {
    const record = referenceSchemas[collection].parse(input);
    batch.set(db.collection(collection).doc(record.id), toDocumentData(record));
  }
  bumpCollectionVersion(batch, collection);
  await batch.commit();
}
