import {
  listModerationHistoryContract,
  type HistoryEntry,
} from '../../../src/domain/moderation/contracts';
import { db } from '../core/admin';
import { auditCollection } from '../core/audit';
import { defineCallable } from '../core/callable';
import { readResultPage } from '../core/paging';
import { getRecordName } from '../reference/records';

export const HISTORY_PAGE_SIZE = 20;

/** Account deletion sets a `moderatorId` or `targetPath` that holds the uid to null. */
interface StoredAuditEntry {
  id: string;
  moderatorId: string | null;
  action: string;
  targetPath: string | null;
  targetName?: string | null;
  createdAt: number;
}

async function readName(documentPath: string | null): Promise<string | null> {
  const data = documentPath && (await db.doc(documentPath).get()).data();
  return data ? getRecordName(data) : null;
}

/** Names are looked up on each read, so that the log itself holds no personal name. */
async function toHistoryEntry(entry: StoredAuditEntry): Promise<HistoryEntry> {
  const [moderatorName, targetName] = await Promise.all([
    readName(entry.moderatorId && `users/${entry.moderatorId}`),
    entry.targetName ?? readName(entry.targetPath),
  ]);
  return { ...entry, moderatorName, targetName };
}

export const listModerationHistory = defineCallable(
  listModerationHistoryContract,
  'moderator',
  async ({ cursor }) => {
    const { items, nextCursor } = await readResultPage<StoredAuditEntry>(
      [auditCollection],
      {
        orderField: 'createdAt',
        direction: 'desc',
        pageSize: HISTORY_PAGE_SIZE,
        cursor,
      },
    );
    return { items: await Promise.all(items.map(toHistoryEntry)), nextCursor };
  },
);
