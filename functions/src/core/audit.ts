import { toDocumentData } from '../../../src/domain/documents/timestamps';
import { db } from './admin';
import type { DocumentWriter } from './documents';

export const auditCollection = db.collection('auditLog');

interface AuditEntry {
  moderatorId: string;
  /** The name of the callable. */
  action: string;
  /** The path of the document that the action changed. */
  targetPath: string;
  /** Names a reference record after its deletion. Never personal data. */
  targetName?: string | null;
}

/** Records who did what and when, in the transaction that makes the change. */
export function addAuditEntry(
  writer: DocumentWriter,
  entry: AuditEntry,
  now: number,
): void {
  writer.set(
    auditCollection.doc(),
    toDocumentData({ ...entry, createdAt: now }),
    {},
  );
}
