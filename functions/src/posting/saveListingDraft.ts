import { AppError } from '../../../src/domain/callables/AppError';
import { saveListingDraftContract } from '../../../src/domain/posting/contracts';
import {
  applyDraft,
  isUnreviewed,
} from '../../../src/domain/posting/transitions';
import { db } from '../core/admin';
import { defineCallable } from '../core/callable';
import { consumeQuota, type Quota } from '../core/quotas';
import {
  assertOwner,
  assertPhotosUsable,
  readTarget,
  writeListing,
} from './listingDocuments';

const DRAFT_QUOTA: Quota = { name: 'listingDrafts', limit: 100, window: 'day' };

/** About twice the JSON length of the largest valid listing. */
const MAX_DRAFT_LENGTH = 12_000;

export const saveListingDraft = defineCallable(
  saveListingDraftContract,
  'account',
  async ({ values, ...target }, { caller, now }) => {
    const draftLength = JSON.stringify(values).length;
    if (draftLength > MAX_DRAFT_LENGTH) {
      throw new AppError(
        'posting.draftTooLong',
        `values must have at most ${MAX_DRAFT_LENGTH} characters of JSON, received ${draftLength}`,
      );
    }
    return db.runTransaction(async transaction => {
      const { id, previous } = await readTarget(transaction, target, caller.id);
      assertOwner(previous, caller.id);
      if (previous && !isUnreviewed(previous.status)) {
        throw new AppError(
          target.listingId
            ? 'posting.alreadyReviewed'
            : 'common.alreadySubmitted',
          `status must be draft or pending, received ${previous.status}`,
        );
      }
      await assertPhotosUsable(transaction, previous, values.photos, caller.id);
      await consumeQuota(transaction, DRAFT_QUOTA, caller.id, now);
      writeListing(
        transaction,
        previous,
        applyDraft({ id, ownerId: caller.id }, previous, values, now),
      );
      return { listingId: id };
    });
  },
);
