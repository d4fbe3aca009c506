import { deleteBlock, listBlocks } from '../blocks/callables';
import type { ServerFeature } from '../core/feature';
import { deletePresence, purgeMessages } from './accountHooks';
import { setPartnerBlocked } from './blocking';
import { markThreadRead } from './markThreadRead';
import { openThread } from './openThread';
import { reportPartner } from './reportPartner';
import { resolveSupportThread } from './resolveSupportThread';

export const messagesFeature: ServerFeature = {
  callables: [
    openThread,
    markThreadRead,
    resolveSupportThread,
    setPartnerBlocked,
    reportPartner,
    listBlocks,
    deleteBlock,
  ],
  // Threads are never public and the app rewrites presence, so there is nothing to restore.
  accountHooks: { hide: deletePresence, purge: purgeMessages },
};
