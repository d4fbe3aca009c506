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

const NAME_FIELDS = ['name', 'title', 'operator'];

/** Returns the text that identifies a record of any collection, or null when it has none. */
export function getRecordName(record: Record<string, unknown>): string | null {
  return (
    NAME_FIELDS.map(field => record[field]).find(
      value => typeof value === 'string',
    ) ?? null
  );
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
      targetName: getRecordName(record),
    },
    now,
  );
}
