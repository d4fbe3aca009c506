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

const getModeratorPath = ({ moderatorId }: StoredAuditEntry) =>
  moderatorId && `users/${moderatorId}`;

/** Reads each distinct document once, and maps its path to its name. */
async function readNames(
  documentPaths: (string | null)[],
): Promise<Map<string | null, string | null>> {
  const snapshots = await Promise.all(
    [...new Set(documentPaths)]
      .filter(path => path !== null)
      .map(path => db.doc(path).get()),
  );
  return new Map(
    snapshots.map(snapshot => [
      snapshot.ref.path,
      getRecordName(snapshot.data() ?? {}),
    ]),
  );
}

/** Names are looked up on each read, so that the log itself holds no personal name. */
async function toHistoryEntries(
  entries: StoredAuditEntry[],
): Promise<HistoryEntry[]> {
  const names = await readNames([
    ...entries.map(getModeratorPath),
    ...entries
      .filter(entry => !entry.targetName)
      .map(entry => entry.targetPath),
  ]);
  return entries.map(entry => ({
    ...entry,
    moderatorName: names.get(getModeratorPath(entry)) ?? null,
    targetName: entry.targetName ?? names.get(entry.targetPath) ?? null,
  }));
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
    return { items: await toHistoryEntries(items), nextCursor };
  },
);
