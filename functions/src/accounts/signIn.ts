import {
  requestSignInCodeContract,
  signInWithCodeContract,
} from '../../../src/domain/accounts/contracts';
import { auth, db } from '../core/admin';
import { defineCallable } from '../core/callable';
import { redeemCode } from './codes/redeemCode';
import { sendCode } from './codes/sendCode';
import { phoneIndexCollection } from './phoneIndex';
import { userCollection } from './users';

/** Firebase Auth creates the user of a new uid when its first custom token is used. */
function findOrCreateUid(phone: string): Promise<string> {
  const reference = phoneIndexCollection.doc(phone);
  return db.runTransaction(async transaction => {
    const entry = await transaction.get(reference);
    if (entry.exists) {
      return entry.get('uid');
    }
    const uid = userCollection.doc().id;
    transaction.create(reference, { uid });
    return uid;
  });
}

export const requestSignInCode = defineCallable(
  requestSignInCodeContract,
  'anyone',
  ({ phone, language }, { now }) =>
    sendCode({ phone, purpose: 'signIn' }, language, now),
);

export const signInWithCode = defineCallable(
  signInWithCodeContract,
  'anyone',
  async ({ phone, ...submission }, { now }) => {
    await redeemCode({ phone, purpose: 'signIn' }, submission, now);
    const uid = await findOrCreateUid(phone);
    return { customToken: await auth.createCustomToken(uid) };
  },
);
