import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import type { Block, BlockScope } from '../../../src/domain/blocks/block';
import { toDocumentData } from '../../../src/domain/documents/timestamps';
import { db } from '../core/admin';
import {
  deleteDocuments,
  toRecords,
  type DocumentWriter,
} from '../core/documents';

/** The most blocks that one query returns. */
export const MAX_LISTED_BLOCK_COUNT = 500;

export const blockCollection = db.collection('blocks');

export type BlockKey = Pick<Block, 'scope' | 'blockerId' | 'blockedId'>;

function getBlockReference({ scope, blockerId, blockedId }: BlockKey) {
  return blockCollection.doc(`${scope}_${blockerId}_${blockedId}`);
}

/** Replaces an earlier block of the same person in the same scope. */
export function addBlock(
  writer: DocumentWriter,
  block: BlockKey & Pick<Block, 'label'>,
  now: number,
): void {
  writer.set(
    getBlockReference(block),
    toDocumentData({ ...block, publicId: randomUUID(), createdAt: now }),
    {},
  );
}

export function removeBlock(transaction: Transaction, key: BlockKey): void {
  transaction.delete(getBlockReference(key));
}

/** True when either account has blocked the other in `scope`. */
export async function hasBlockBetween(
  transaction: Transaction,
  scope: BlockScope,
  firstId: string,
  secondId: string,
): Promise<boolean> {
  const snapshots = await transaction.getAll(
    getBlockReference({ scope, blockerId: firstId, blockedId: secondId }),
    getBlockReference({ scope, blockerId: secondId, blockedId: firstId }),
  );
  return snapshots.some(snapshot => snapshot.exists);
}

/** Returns the uids that `uid` has blocked or is blocked by, up to `MAX_LISTED_BLOCK_COUNT` of each. */
export async function readBlockedIds(
  scope: BlockScope,
  uid: string,
): Promise<Set<string>> {
  const query = blockCollection
    .where('scope', '==', scope)
    .limit(MAX_LISTED_BLOCK_COUNT);
  const [outgoing, incoming] = await Promise.all([
    query.where('blockerId', '==', uid).get(),
    query.where('blockedId', '==', uid).get(),
  ]);
  return new Set([
    ...toRecords<Block>(outgoing).map(block => block.blockedId),
    ...toRecords<Block>(incoming).map(block => block.blockerId),
  ]);
}

/** Deletes the blocks of both scopes and both directions. */
export async function deleteBlocksOfAccount(uid: string): Promise<void> {
  await deleteDocuments(blockCollection.where('blockerId', '==', uid));
  await deleteDocuments(blockCollection.where('blockedId', '==', uid));
}
