import { isDeepStrictEqual } from 'node:util';
import { readDepartureBookings } from '../../functions/src/bookings/cancellation';
import { db } from '../../functions/src/core/admin';
import { toRecord, toRecords } from '../../functions/src/core/documents';
import { bumpCollectionVersion } from '../../functions/src/listingIndex/manifest';
import {
  listingCollection,
  publishListings,
} from '../../functions/src/listingIndex/publisher';
import { createBulkWriteMarker } from '../../functions/src/listingIndex/trigger';
import { toDocumentData } from '../../src/domain/documents/timestamps';
import {
  getListingContent,
  listingContentSchema,
  type Listing,
} from '../../src/domain/listings/listing';
import {
  referenceSchemas,
  type ReferenceCollection,
  type ReferenceRecord,
} from '../../src/domain/reference/collections';
import { findInvalidatedBookings } from '../../src/domain/schedules/invalidation';
import type { ListingKey } from './formats/listings';
import type { RecordFields } from './parseFile';

const CHUNK_SIZE = 250;

export interface WriteCounts {
  created: number;
  updated: number;
  unchanged: number;
  claimed: number;
}

/** The document to write, or the reason to leave the stored one as it is. */
type MergeResult = object | 'unchanged' | 'claimed';

export async function readCollection<Name extends ReferenceCollection>(
  name: Name,
): Promise<ReferenceRecord<Name>[]> {
  return toRecords(await db.collection(name).get());
}

/** Omits drafts and rejected listings, which may never become public. */
export async function readListingKeys(): Promise<ListingKey[]> {
  return toRecords(
    await listingCollection
      .where('status', 'in', ['pending', 'approved', 'paused'])
      .select('categoryId', 'title', 'phone')
      .get(),
  );
}

/** Returns why a departure's row must not be imported, or null. Only the app's editor tells passengers. */
export async function findBookingConflict(
  fields: RecordFields,
): Promise<string | null> {
  const stored = toRecord<object>(
    await db.collection('departures').doc(fields.id).get(),
  );
  if (!stored) {
    return null;
  }
  const bookings = findInvalidatedBookings(
    referenceSchemas.departures.parse({ ...stored, ...fields }),
    await readDepartureBookings(fields.id, Date.now()),
  );
  return bookings.length > 0
    ? `would invalidate ${bookings.length} future booking(s); make this change in the app's schedule editor`
    : null;
}

function mergeReferenceRecord(
  name: ReferenceCollection,
  stored: object | null,
  fields: RecordFields,
): MergeResult {
  const record = referenceSchemas[name].parse({ ...stored, ...fields });
  return isDeepStrictEqual(record, stored) ? 'unchanged' : record;
}

/** Keeps the stored status, so that an import never lifts a pause. */
function mergeListing(
  stored: Listing | null,
  fields: RecordFields,
  now: number,
): MergeResult {
  if (stored && stored.ownerId !== null) {
    return 'claimed';
  }
  const content = listingContentSchema.parse({
    ...stored,
    ...fields,
    attrs: { ...stored?.attrs, ...(fields.attrs as object) },
  });
  if (stored && isDeepStrictEqual(content, getListingContent(stored))) {
    return 'unchanged';
  }
  const listing: Listing = {
    id: fields.id,
    ownerId: null,
    status: 'approved',
    rejectReason: null,
    createdAt: now,
    ...stored,
    ...content,
    updatedAt: now,
  };
  return { ...listing, ...createBulkWriteMarker() };
}

/** A transaction, so that a listing claimed during the import is not overwritten. */
function writeChunk(
  name: ReferenceCollection | 'listings',
  chunk: RecordFields[],
): Promise<(keyof WriteCounts)[]> {
  return db.runTransaction(async transaction => {
    const snapshots = await transaction.getAll(
      ...chunk.map(({ id }) => db.collection(name).doc(id)),
    );
    const outcomes = snapshots.map((snapshot, index) => {
      const fields = chunk[index]!;
      const result =
        name === 'listings'
          ? mergeListing(toRecord(snapshot), fields, Date.now())
          : mergeReferenceRecord(name, toRecord(snapshot), fields);
      if (typeof result === 'string') {
        return result;
      }
      transaction.set(snapshot.ref, toDocumentData(result));
      return snapshot.exists ? 'updated' : 'created';
    });
    if (
      name !== 'listings' &&
      outcomes.some(outcome => outcome !== 'unchanged')
    ) {
      bumpCollectionVersion(transaction, name);
    }
    return outcomes;
  });
}

/** Merges `rows` into a collection and publishes the result. Running it again is safe. */
export async function writeRecords(
  name: ReferenceCollection | 'listings',
  rows: RecordFields[],
  reportProgress: (message: string) => void,
): Promise<WriteCounts> {
  const counts: WriteCounts = {
    created: 0,
    updated: 0,
    unchanged: 0,
    claimed: 0,
  };
  for (let start = 0; start < rows.length; start += CHUNK_SIZE) {
    const outcomes = await writeChunk(
      name,
      rows.slice(start, start + CHUNK_SIZE),
    );
    outcomes.forEach(outcome => counts[outcome]++);
    reportProgress(
      `Processed ${start + outcomes.length} of ${rows.length} rows`,
    );
  }
  if (name === 'listings') {
    reportProgress('Publishing the listing index');
    await publishListings(rows.map(({ id }) => id));
  }
  return counts;
}
