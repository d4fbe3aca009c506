import {
  userSchema,
  type Role,
  type User,
} from '../../../src/domain/accounts/user';
import { AppError } from '../../../src/domain/callables/AppError';
import { userCollection } from '../accounts/users';
import { toRecord } from './documents';

export type UserWithPhone = User & { phone: string };

/** The caller that a handler receives at each access level. */
export interface Callers {
  /** Null for a guest, and for an account that is not active. */
  anyone: User | null;
  /** Any valid token, even without an active account: sign-up and account deletion. */
  token: { id: string };
  /** An active or a suspended account: appealing to Support. */
  registered: User;
  account: User;
  confirmedPhone: UserWithPhone;
  moderator: User;
  support: User;
}

export type Access = keyof Callers;

export async function readUser(uid: string): Promise<User | null> {
  const user = toRecord<User>(await userCollection.doc(uid).get());
  return user && { ...user, area: userSchema.shape.area.parse(user.area) };
}

function requireUid(uid: string | null): string {
  if (!uid) {
    throw new AppError('common.signInRequired', 'request has no ID token');
  }
  return uid;
}

/** Reads the user document, because a token outlives a suspension or deletion by an hour. */
async function requireRegisteredUser(uid: string | null): Promise<User> {
  const user = await readUser(requireUid(uid));
  if (!user || user.accountState === 'deleting') {
    throw new AppError('common.signInRequired', 'caller has no active account');
  }
  return user;
}

export function assertNotSuspended({ accountState }: User): void {
  if (accountState === 'suspended') {
    throw new AppError('common.accountSuspended', 'accountState is suspended');
  }
}

async function requireActiveUser(uid: string | null): Promise<User> {
  const user = await requireRegisteredUser(uid);
  assertNotSuspended(user);
  return user;
}

async function requireConfirmedPhone(
  uid: string | null,
): Promise<UserWithPhone> {
  const user = await requireActiveUser(uid);
  if (!user.phone) {
    throw new AppError('common.phoneRequired', 'caller has no confirmed phone');
  }
  return { ...user, phone: user.phone };
}

async function requireRole(uid: string | null, role: Role): Promise<User> {
  const user = await requireActiveUser(uid);
  if (user.role !== role) {
    throw new AppError(
      'common.permissionDenied',
      `role must be ${role}, received ${user.role}`,
    );
  }
  return user;
}

async function findActiveUser(uid: string | null): Promise<User | null> {
  const user = uid ? await readUser(uid) : null;
  return user?.accountState === 'active' ? user : null;
}

const callerResolvers: {
  [Level in Access]: (uid: string | null) => Promise<Callers[Level]>;
} = {
  anyone: findActiveUser,
  token: async uid => ({ id: requireUid(uid) }),
  registered: requireRegisteredUser,
  account: requireActiveUser,
  confirmedPhone: requireConfirmedPhone,
  moderator: uid => requireRole(uid, 'moderator'),
  support: uid => requireRole(uid, 'support'),
};

/** Returns the caller, or throws when `uid` does not have `access`. */
export function authorizeCaller<Level extends Access>(
  access: Level,
  uid: string | null,
): Promise<Callers[Level]> {
  return callerResolvers[access](uid);
}
