import { phoneIndexCollection } from '../../functions/src/accounts/phoneIndex';
import { userCollection } from '../../functions/src/accounts/users';
import { auth } from '../../functions/src/core/admin';
import type { User } from '../../src/domain/accounts/user';
import { toDocumentData } from '../../src/domain/documents/timestamps';
import { getSampleEmail, SAMPLE_PASSWORD } from './logins';

/** Creates what a sign-up leaves behind: the Auth user, the user document and the phone index. */
export async function createAccount(
  fields: Pick<User, 'id' | 'name' | 'phone'> & Partial<User>,
): Promise<User> {
  const now = Date.now();
  const user: User = {
    authId: fields.id,
    area: 'chandpur-sadar',
    language: 'bn',
    mutedTopics: [],
    role: 'resident',
    accountState: 'active',
    termsAcceptedAt: now,
    createdAt: now,
    deletionRequestedAt: null,
    ...fields,
  };
  await auth.createUser({
    uid: user.id,
    email: getSampleEmail(user.id),
    password: SAMPLE_PASSWORD,
  });
  await userCollection.doc(user.id).set(toDocumentData(user));
  if (user.phone) {
    await phoneIndexCollection.doc(user.phone).set({ uid: user.id });
  }
  return user;
}
