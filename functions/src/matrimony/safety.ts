import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/callables/AppError';
import {
  blockMemberContract,
  reportMemberContract,
} from '../../../src/domain/matrimony/contracts';
import type { MatrimonyProfile } from '../../../src/domain/matrimony/profile';
import { addBlock } from '../blocks/records';
import { db } from '../core/admin';
import { defineCallable } from '../core/callable';
import { addPersonReport } from '../moderation/personReports';
import { findProfileByPublicId } from './records';

/** Accepts a hidden profile too, so that hiding prevents neither a block nor a report. */
async function requireOtherProfile(
  transaction: Transaction,
  memberId: string,
  callerId: string,
): Promise<MatrimonyProfile> {
  const profile = await findProfileByPublicId(transaction, memberId);
  if (!profile || profile.userId === callerId) {
    throw new AppError(
      'matrimony.memberUnavailable',
      "memberId is not another member's profile",
    );
  }
  return profile;
}

export const blockMember = defineCallable(
  blockMemberContract,
  'account',
  ({ memberId }, { caller, now }) =>
    db.runTransaction(async transaction => {
      const profile = await requireOtherProfile(
        transaction,
        memberId,
        caller.id,
      );
      addBlock(
        transaction,
        {
          scope: 'matrimony',
          blockerId: caller.id,
          blockedId: profile.userId,
          label: profile.displayName,
        },
        now,
      );
      return null;
    }),
);

export const reportMember = defineCallable(
  reportMemberContract,
  'confirmedPhone',
  ({ memberId, reason }, { caller, now }) =>
    db.runTransaction(async transaction => {
      const profile = await requireOtherProfile(
        transaction,
        memberId,
        caller.id,
      );
      await addPersonReport(
        transaction,
        {
          reporter: caller,
          reportedUserId: profile.userId,
          source: 'matrimony',
          reason,
          content: [profile.displayName, profile.about].filter(Boolean),
          photoId: profile.photo,
        },
        now,
      );
      return null;
    }),
);
