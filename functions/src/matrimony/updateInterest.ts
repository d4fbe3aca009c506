import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/callables/AppError';
import { toDocumentData } from '../../../src/domain/documents/timestamps';
import {
  getInterestQuotaContract,
  updateInterestContract,
} from '../../../src/domain/matrimony/contracts';
import {
  applyInterestAction,
  DAILY_INTEREST_LIMIT,
  type Interest,
  type InterestStatus,
} from '../../../src/domain/matrimony/interest';
import { db } from '../core/admin';
import { defineCallable } from '../core/callable';
import { consumeQuota, readRemainingQuota, type Quota } from '../core/quotas';
import { addNotification } from '../notifications/records';
import { isVisibleTo, readInterestPair, toMember } from './members';
import {
  findProfileByPublicId,
  getInterestReference,
  requireOwnProfile,
} from './records';

const INTEREST_QUOTA: Quota = {
  name: 'interests',
  limit: DAILY_INTEREST_LIMIT,
  window: 'day',
};

/** An account's parallel interests contend for one quota counter. */
const TRANSACTION_OPTIONS = { maxAttempts: 10 };

/** A null `status` deletes the interest. */
function writeInterest(
  transaction: Transaction,
  interest: Omit<Interest, 'status'> & { status: InterestStatus | null },
): void {
  const reference = getInterestReference(interest.fromId, interest.toId);
  if (interest.status === null) {
    transaction.delete(reference);
  } else {
    transaction.set(reference, toDocumentData(interest));
  }
}

export const updateInterest = defineCallable(
  updateInterestContract,
  'confirmedPhone',
  ({ memberId, action }, { caller, now }) =>
    db.runTransaction(async transaction => {
      const ownProfile = await requireOwnProfile(transaction, caller.id);
      // A hidden member would receive a number without disclosing their own.
      if (!ownProfile.isListed && (action === 'send' || action === 'accept')) {
        throw new AppError(
          'matrimony.profileHidden',
          `action ${action} requires a visible profile`,
        );
      }
      const profile = await findProfileByPublicId(transaction, memberId);
      if (!profile || !(await isVisibleTo(transaction, profile, caller.id))) {
        throw new AppError(
          'matrimony.memberUnavailable',
          'memberId is not a visible profile',
        );
      }

      const otherId = profile.userId;
      const previous = await readInterestPair(transaction, caller.id, otherId);
      const next = applyInterestAction(previous, action);
      const notification = {
        recipientId: otherId,
        subjectId: ownProfile.publicId,
      };

      if (next.outgoing !== previous.outgoing) {
        if (next.outgoing === 'sent') {
          await consumeQuota(transaction, INTEREST_QUOTA, caller.id, now);
          addNotification(
            transaction,
            { ...notification, type: 'interestReceived' },
            now,
          );
        }
        writeInterest(transaction, {
          fromId: caller.id,
          toId: otherId,
          status: next.outgoing,
          updatedAt: now,
        });
      }
      if (next.incoming !== previous.incoming) {
        if (next.incoming === 'accepted') {
          addNotification(
            transaction,
            { ...notification, type: 'interestAccepted' },
            now,
          );
        }
        writeInterest(transaction, {
          fromId: otherId,
          toId: caller.id,
          status: next.incoming,
          updatedAt: now,
        });
      }
      return toMember(profile, ownProfile, next);
    }, TRANSACTION_OPTIONS),
);

export const getInterestQuota = defineCallable(
  getInterestQuotaContract,
  'account',
  async (_request, { caller, now }) => ({
    remainingCount: await readRemainingQuota(INTEREST_QUOTA, caller.id, now),
  }),
);
