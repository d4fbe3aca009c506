import { deleteBlocksOfAccount } from '../blocks/records';
import type { ServerFeature } from '../core/feature';

export const messagesFeature: ServerFeature = {
  accountHooks: { purge: deleteBlocksOfAccount },
};
