import { createHash, createHmac } from 'node:crypto';
import { readHashKey } from './settings';

const DOCUMENT_ID_LENGTH = 32;

/** Hashes guessable values, such as a phone or a code, with the server's secret key. */
export function createKeyedHash(...values: string[]): string {
  return createHmac('sha256', readHashKey())
    .update(JSON.stringify(values))
    .digest('hex');
}

/**
 * Derives a document id from a form's `requestId`, so that a retry finds its own
 * record and no other account can address it.
 */
export function createScopedId(uid: string, requestId: string): string {
  return createHash('sha256')
    .update(JSON.stringify([uid, requestId]))
    .digest('hex')
    .slice(0, DOCUMENT_ID_LENGTH);
}
