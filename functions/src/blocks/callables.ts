import type { Block } from '../../../src/domain/blocks/block';
import {
  deleteBlockContract,
  listBlocksContract,
} from '../../../src/domain/blocks/contracts';
import { db } from '../core/admin';
import { defineCallable } from '../core/callable';
import { toRecords } from '../core/documents';
import { removeChatBlock } from '../messages/blocking';
import { blockCollection, removeBlock } from './records';

const MAX_LISTED_BLOCK_COUNT = 500;

export const listBlocks = defineCallable(
  listBlocksContract,
  'account',
  async (_request, { caller }) => ({
    blocks: toRecords<Block>(
      await blockCollection
        .where('blockerId', '==', caller.id)
        .orderBy('createdAt', 'desc')
        .limit(MAX_LISTED_BLOCK_COUNT)
        .get(),
    ),
  }),
);

export const deleteBlock = defineCallable(
  deleteBlockContract,
  'account',
  ({ publicId }, { caller }) =>
    db.runTransaction(async transaction => {
      const [block] = toRecords<Block>(
        await transaction.get(
          blockCollection
            .where('blockerId', '==', caller.id)
            .where('publicId', '==', publicId)
            .limit(1),
        ),
      );
      if (block?.scope === 'chat') {
        await removeChatBlock(transaction, block);
      } else if (block) {
        removeBlock(transaction, block);
      }
      return {};
    }),
);
