import { toDocumentData } from '../../../src/domain/documents/timestamps';
import { SUMMARY_VERSION } from '../../../src/domain/listingIndex/summary';
import { SEARCH_KEY_VERSION } from '../../../src/domain/search/searchKeys';
import { db } from '../core/admin';
import { toRecord } from '../core/documents';

const checkpointReference = db.doc('publisher/checkpoint');

interface Checkpoint {
  checkedAt: number;
  searchKeyVersion: number;
  summaryVersion?: number;
}

/** Returns the time before which every change is published, or null when the index needs a rebuild. */
export async function readCheckedAt(): Promise<number | null> {
  const checkpoint = toRecord<Checkpoint>(await checkpointReference.get());
  const isCurrent =
    checkpoint?.searchKeyVersion === SEARCH_KEY_VERSION &&
    checkpoint.summaryVersion === SUMMARY_VERSION;
  return isCurrent ? checkpoint.checkedAt : null;
}

export async function writeCheckpoint(checkedAt: number): Promise<void> {
  await checkpointReference.set(
    toDocumentData({
      checkedAt,
      searchKeyVersion: SEARCH_KEY_VERSION,
      summaryVersion: SUMMARY_VERSION,
    }),
  );
}
