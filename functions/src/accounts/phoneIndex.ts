import type { Query } from 'firebase-admin/firestore';
import { db } from '../core/admin';

/**
 * `phoneIndex/{phone}` holds the `uid` that confirmed the number, and so keeps
 * numbers unique. Until that uid registers, it also holds `signUpExpiresAt`.
 */
export const phoneIndexCollection = db.collection('phoneIndex');

export async function findUidByPhone(phone: string): Promise<string | null> {
  return (await phoneIndexCollection.doc(phone).get()).get('uid') ?? null;
}

export function queryPhonesByUid(uid: string): Query {
  return phoneIndexCollection.where('uid', '==', uid);
}
