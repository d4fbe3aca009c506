import {
  requestSignInCodeContract,
  signInWithCodeContract,
} from '../../../src/domain/accounts/contracts';
import { toDocumentData } from '../../../src/domain/documents/timestamps';
import { DAY_MS } from '../../../src/domain/time/dhakaTime';
import { auth, db } from '../core/admin';
import { defineCallable } from '../core/callable';
import { redeemCode } from './codes/redeemCode';
import { sendCode } from './codes/sendCode';
import { phoneIndexCollection } from './phoneIndex';
import { userCollection } from './users';

export const SIGN_UP_LIFETIME_MS = 7 * DAY_MS;

/** Firebase Auth creates the user of a new uid when its first custom token is used. */
function findOrCreateUid(phone: string, now: number): Promise<string> {
  const reference = phoneIndexCollection.doc(phone);
  return db.runTransaction(async transaction => {
    const entry = await transaction.get(reference);
    const uid: string = entry.get('uid') ?? userCollection.doc().id;
    const isRegistered = (await transaction.get(userCollection.doc(uid)))
      .exists;
    if (!isRegistered) {
      transaction.set(
        reference,
        toDocumentData({ uid, signUpExpiresAt: now + SIGN_UP_LIFETIME_MS }),
      );
    }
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
    const uid = await findOrCreateUid(phone, now);
    return { customToken: await auth.createCustomToken(uid) };
  },
);
