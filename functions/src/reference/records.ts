import type { Transaction } from 'firebase-admin/firestore';
import { toDocumentData } from '../../../src/domain/documents/timestamps';
import type {
  ReferenceCollection,
  ReferenceRecord,
} from '../../../src/domain/reference/collections';
import { referenceContracts } from '../../../src/domain/reference/contracts';
import { db } from '../core/admin';
import { addAuditEntry } from '../core/audit';
import { toRecord } from '../core/documents';
import { bumpCollectionVersion } from '../listingIndex/manifest';

export interface EditContext {
  transaction: Transaction;
  moderatorId: string;
  now: number;
}

export async function readReferenceRecord<Name extends ReferenceCollection>(
  transaction: Transaction,
  collection: Name,
  id: string,
): Promise<ReferenceRecord<Name> | null> {
  return toRecord(await transaction.get(db.collection(collection).doc(id)));
}

/** Saves or deletes `record`, makes phones download `collection` again and adds an audit entry. */
export function writeReferenceRecord<Name extends ReferenceCollection>(
  operation: 'save' | 'delete',
  collection: Name,
  record: ReferenceRecord<Name>,
  { transaction, moderatorId, now }: EditContext,
): void {
  const reference = db.collection(collection).doc(record.id);
  if (operation === 'save') {
    transaction.set(reference, toDocumentData(record));
  } else {
    transaction.delete(reference);
  }
  bumpCollectionVersion(transaction, collection);
  addAuditEntry(
    transaction,
    {
      moderatorId,
      action: referenceContracts[collection][operation].name,
      targetPath: reference.path,
    },
    now,
  );
}
