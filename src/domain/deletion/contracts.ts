import { z } from 'zod';
import { defineContract } from '../callables/contract';

/** Blocks and hides the caller's account, suspended or not. The scheduled job then purges it. */
export const deleteAccountContract = defineContract({
  name: 'deleteAccount',
  request: z.object({}),
  response: z.object({}),
});
