import type { Role, User } from '../../../src/domain/accounts/user';
import { isMobilePhone, normalizePhone } from '../../../src/domain/text/phone';
import { readUser } from '../core/access';
import { auth } from '../core/admin';
import { findUidByPhone } from './phoneIndex';
import { ignoreMissingAuthUser, userCollection } from './users';

async function findUid(phoneOrEmail: string): Promise<string | null> {
  if (phoneOrEmail.includes('@')) {
    const authUser = await auth
      .getUserByEmail(phoneOrEmail.trim())
      .catch(ignoreMissingAuthUser);
    return authUser?.uid ?? null;
  }
  const phone = normalizePhone(phoneOrEmail);
  if (!isMobilePhone(phone)) {
    throw new Error(
      `account must be an email address or an 11-digit phone starting with 01, received "${phoneOrEmail}"`,
    );
  }
  return findUidByPhone(phone);
}

/** Sets the role of a registered account and returns the updated user. For operators only. */
export async function grantRole(
  phoneOrEmail: string,
  role: Role,
): Promise<User> {
  const uid = await findUid(phoneOrEmail);
  const user = uid && (await readUser(uid));
  if (!user) {
    throw new Error(
      `no account found for "${phoneOrEmail}"; complete sign-up in the app first`,
    );
  }
  await userCollection.doc(user.id).update({ role });
  return { ...user, role };
}
