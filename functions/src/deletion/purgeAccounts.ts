import * as logger from 'firebase-functions/logger';
import type { User } from '../../../src/domain/accounts/user';
import { hasErrorCode } from '../../../src/domain/callables/AppError';
import { MINUTE_MS } from '../../../src/domain/time/dhakaTime';
import { createLanguageFormatter } from '../../../src/i18n/formatter';
import { runAccountHooks } from '../accountHooks';
import { ignoreMissingAuthUser, userCollection } from '../accounts/users';
import { auth, db } from '../core/admin';
import { deleteDocuments, readPages, requireRecord } from '../core/documents';
import { RATE_LIMIT_COLLECTION } from '../core/quotas';
import { sendSms } from '../sms/sendSms';
import { deactivateAccount } from './deactivateAccount';

/** Longer than a function's timeout, so that no call authorised before the request writes after the purge. */
export const PURGE_DELAY_MS = 2 * MINUTE_MS;

/** Deletes the user document last, because the next run finds an interrupted purge by it. */
async function purgeAccount(uid: string, now: number): Promise<void> {
  await deactivateAccount(uid, now);
  await runAccountHooks('purge', uid, now);
  await deleteDocuments(
    db.collection(RATE_LIMIT_COLLECTION).where('subjectId', '==', uid),
  );
  await auth.deleteUser(uid).catch(ignoreMissingAuthUser);
  await userCollection.doc(uid).delete();
}

/** Makes one attempt, since the number is no longer stored. `sendSms` logs a failure. */
async function sendCompletionSms(
  { phone, language }: User,
  now: number,
): Promise<void> {
  if (!phone) {
    return;
  }
  const text = createLanguageFormatter(language).t('deletion.completionSms');
  try {
    await sendSms({ phone, text, budget: 'notification' }, now);
  } catch (error) {
    if (!hasErrorCode(error, 'common.smsUnavailable')) {
      throw error;
    }
  }
}

/** Purges every account that is due. A failing account does not stop the others; the step then rejects. */
export async function purgeDeletedAccounts(now: number): Promise<void> {
  const dueAccounts = userCollection.where(
    'deletionRequestedAt',
    '<=',
    new Date(now - PURGE_DELAY_MS),
  );
  let failureCount = 0;
  for await (const page of readPages(dueAccounts)) {
    for (const document of page) {
      try {
        await purgeAccount(document.id, now);
        await sendCompletionSms(requireRecord<User>(document), now);
      } catch (error) {
        logger.error(`purge of ${document.ref.path} failed`, error);
        failureCount += 1;
      }
    }
  }
  if (failureCount > 0) {
    throw new Error(`purge failed for ${failureCount} account(s)`);
  }
}
