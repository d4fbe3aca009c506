import type { Transaction } from 'firebase-admin/firestore';
import {
  confirmPhoneContract,
  requestPhoneConfirmationCodeContract,
} from '../../../src/domain/accounts/contracts';
import type { User } from '../../../src/domain/accounts/user';
import { AppError } from '../../../src/domain/callables/AppError';
import { db } from '../core/admin';
import { defineCallable } from '../core/callable';
import { requireRecord } from '../core/documents';
import { isPhoneSuspended } from '../suspension/records';
import { redeemCode } from './codes/redeemCode';
import { sendCode } from './codes/sendCode';
import type { CodeScope } from './codes/storedCode';
import { phoneIndexCollection } from './phoneIndex';
import { userCollection } from './users';

function getConfirmationScope(phone: string, uid: string): CodeScope {
  return { phone, purpose: 'confirmPhone', uid };
}

/** A number whose sign-up was never completed belongs to no account, so it is available. */
async function assertPhoneAvailable(
  transaction: Transaction,
  phone: string,
  now: number,
): Promise<void> {
  const entry = await transaction.get(phoneIndexCollection.doc(phone));
  if (
    entry.exists &&
    (await transaction.get(userCollection.doc(entry.get('uid')))).exists
  ) {
    throw new AppError(
      'accounts.phoneInUse',
      'phone belongs to another account',
    );
  }
  if (await isPhoneSuspended(transaction, phone, now)) {
    throw new AppError(
      'accounts.phoneSuspended',
      'phone belonged to a suspended account',
    );
  }
}

export const requestPhoneConfirmationCode = defineCallable(
  requestPhoneConfirmationCodeContract,
  'account',
  ({ phone }, { caller, now }) =>
    sendCode(getConfirmationScope(phone, caller.id), caller.language, now),
);

export const confirmPhone = defineCallable(
  confirmPhoneContract,
  'account',
  async ({ phone, ...submission }, { caller, now }) => {
    await redeemCode(getConfirmationScope(phone, caller.id), submission, now);
    const reference = userCollection.doc(caller.id);
    await db.runTransaction(async transaction => {
      const user = requireRecord<User>(await transaction.get(reference));
      if (user.phone === phone) {
        return;
      }
      await assertPhoneAvailable(transaction, phone, now);
      if (user.phone) {
        transaction.delete(phoneIndexCollection.doc(user.phone));
      }
      transaction.set(phoneIndexCollection.doc(phone), { uid: user.id });
      transaction.update(reference, { phone });
    });
    return {};
  },
);
