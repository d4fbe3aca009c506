import { z } from 'zod';
import { defineContract } from '../callables/contract';
import { reasonSchema } from '../moderation/reason';
import { documentIdSchema } from '../validation/fields';

export const suspendAccountContract = defineContract({
  name: 'suspendAccount',
  request: z.object({ userId: documentIdSchema, reason: reasonSchema }),
  response: z.null(),
});

export const restoreAccountContract = defineContract({
  name: 'restoreAccount',
  request: z.object({ userId: documentIdSchema }),
  response: z.null(),
});
