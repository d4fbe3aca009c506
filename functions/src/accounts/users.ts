import { FirebaseAuthError } from 'firebase-admin/auth';
import { db } from '../core/admin';

export const userCollection = db.collection('users');

/** A rejection handler for Admin Auth calls. Returns null when the Auth user does not exist. */
export function ignoreMissingAuthUser(error: unknown): null {
  if (
    error instanceof FirebaseAuthError &&
    error.code === 'auth/user-not-found'
  ) {
    return null;
  }
  throw error;
}
