import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import type { Block, BlockScope } from '../../../src/domain/blocks/block';
import { toDocumentData } from '../../../src/domain/documents/timestamps';
import { db } from '../core/admin';
import { deleteDocuments, type DocumentWriter } from '../core/documents';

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

/** Deletes the blocks of both scopes and both directions. */
export async function deleteBlocksOfAccount(uid: string): Promise<void> {
  await deleteDocuments(blockCollection.where('blockerId', '==', uid));
  await deleteDocuments(blockCollection.where('blockedId', '==', uid));
}
