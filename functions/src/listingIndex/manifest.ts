import { randomInt } from 'node:crypto';
import {
  MANIFEST_PATH,
  type Manifest,
} from '../../../src/domain/listingIndex/manifest';
import type { ReferenceCollection } from '../../../src/domain/reference/collections';
import { db } from '../core/admin';
import type { DocumentWriter } from '../core/documents';

/**
 * Returns a random version. A counter would restart after a wipe or restore,
 * and then match a phone's outdated cache.
 */
export function createVersion(): number {
  return randomInt(1, 2 ** 48);
}

/** Merges `fields` without reading the manifest, so that concurrent writers do not conflict. */
export function mergeManifest(
  writer: DocumentWriter,
  fields: Partial<Manifest>,
): void {
  writer.set(db.doc(MANIFEST_PATH), fields, { merge: true });
}

/** Makes phones download `collection` again. Pass the `writer` that changes it. */
export function bumpCollectionVersion(
  writer: DocumentWriter,
  collection: ReferenceCollection,
): void {
  mergeManifest(writer, {
    collectionVersions: { [collection]: createVersion() },
  });
}
