import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { doc, updateDoc } from 'firebase/firestore';
import { signInWithCodeContract } from '../domain/accounts/contracts';
import type { Credentials } from '../domain/accounts/forms';
import type { CodeSubmission } from '../domain/accounts/phoneCode';
import type { User } from '../domain/accounts/user';
import { AppError, hasErrorCode } from '../domain/callables/AppError';
import type { ErrorCode } from '../domain/callables/errorCodes';
import type { Language } from '../domain/text/language';
import { invokeCallable } from './callables';
import { awaitRequest, toAppError } from './errors';
import type { FirebaseClients } from './firebaseClients';

const ERROR_CODES_BY_AUTH_CODE: Record<string, ErrorCode> = {
  'auth/invalid-credential': 'accounts.wrongCredentials',
  'auth/user-not-found': 'accounts.wrongCredentials',
  'auth/wrong-password': 'accounts.wrongCredentials',
  'auth/email-already-in-use': 'accounts.emailInUse',
  'auth/password-does-not-meet-requirements': 'accounts.weakPassword',
  'auth/too-many-requests': 'accounts.tooManyRequests',
  'auth/user-disabled': 'accounts.accountDeleted',
};

async function awaitAuthRequest(request: Promise<unknown>): Promise<void> {
  try {
    await request;
  } catch (error) {
    const errorCode =
      error instanceof FirebaseError && ERROR_CODES_BY_AUTH_CODE[error.code];
    throw errorCode
      ? new AppError(errorCode, String(error))
      : toAppError(error);
  }
}

export async function signInWithPhone(
  clients: FirebaseClients,
  submission: CodeSubmission & { phone: string },
): Promise<void> {
  const { customToken } = await invokeCallable(
    clients,
    signInWithCodeContract,
    submission,
  );
  await awaitAuthRequest(signInWithCustomToken(clients.auth, customToken));
}

export function signInWithEmail(
  { auth }: FirebaseClients,
  { email, password }: Credentials,
): Promise<void> {
  return awaitAuthRequest(signInWithEmailAndPassword(auth, email, password));
}

/** Signs in when these credentials already exist, so that a retry after a lost response succeeds. */
export async function signUpWithEmail(
  clients: FirebaseClients,
  { email, password }: Credentials,
): Promise<void> {
  try {
    await awaitAuthRequest(
      createUserWithEmailAndPassword(clients.auth, email, password),
    );
  } catch (signUpError) {
    if (!hasErrorCode(signUpError, 'accounts.emailInUse')) {
      throw signUpError;
    }
    await signInWithEmail(clients, { email, password }).catch(signInError => {
      throw hasErrorCode(signInError, 'accounts.wrongCredentials')
        ? signUpError
        : signInError;
    });
  }
}

/** Also resolves for an unknown `email`, so that the result reveals no account. */
export async function requestPasswordReset(
  { auth }: FirebaseClients,
  email: string,
  language: Language,
): Promise<void> {
  auth.languageCode = language;
  try {
    await awaitAuthRequest(sendPasswordResetEmail(auth, email));
  } catch (error) {
    if (!hasErrorCode(error, 'accounts.wrongCredentials')) {
      throw error;
    }
  }
}

export function signOutUser({ auth }: FirebaseClients): Promise<void> {
  return awaitAuthRequest(signOut(auth));
}

/** Returns null for a guest and for an account that was created by phone. */
export function getSignedInEmail({ auth }: FirebaseClients): string | null {
  return auth.currentUser?.email ?? null;
}

export function updateUser(
  { firestore }: FirebaseClients,
  uid: string,
  fields: Partial<Pick<User, 'name' | 'area' | 'language' | 'mutedTopics'>>,
): Promise<void> {
  return awaitRequest(updateDoc(doc(firestore, 'users', uid), fields));
}
