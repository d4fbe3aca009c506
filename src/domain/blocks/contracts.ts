import { z } from 'zod';
import { defineContract } from '../callables/contract';
import { documentIdSchema, timestampSchema } from '../validation/fields';
import { BLOCK_SCOPES } from './block';

const blockSummarySchema = z.object({
  publicId: documentIdSchema,
  scope: z.enum(BLOCK_SCOPES),
  label: z.string(),
  createdAt: timestampSchema,
});

export type BlockSummary = z.infer<typeof blockSummarySchema>;

/** Returns the caller's blocks of both scopes, newest first. */
export const listBlocksContract = defineContract({
  name: 'listBlocks',
  request: z.object({}),
  response: z.object({ blocks: z.array(blockSummarySchema) }),
});

/** Also succeeds when the block no longer exists. */
export const deleteBlockContract = defineContract({
  name: 'deleteBlock',
  request: z.object({ publicId: documentIdSchema }),
  response: z.object({}),
});
