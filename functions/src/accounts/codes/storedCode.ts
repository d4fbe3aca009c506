import { db } from '../../core/admin';
import { createKeyedHash } from '../../core/hashes';

/** What a code proves. It is valid only for the scope that it was sent for. */
export interface CodeScope {
  phone: string;
  purpose: 'signIn' | 'confirmPhone' | 'claimListing' | 'deleteAccount';
  /** The account that asked for the code. */
  uid?: string;
  listingId?: string;
}

/** The document `phoneCodes/{phoneHash}`. A number has one code at a time. */
export interface StoredCode {
  /** Null until the number's first SMS has been sent. */
  codeHash: string | null;
  expiresAt: number;
  failedAttemptCount: number;
  /** The hash of the `requestId` that used the code. */
  redemptionHash: string | null;
  /** The scope of the latest request, and when the next one may send an SMS. */
  scopeHash: string;
  resendAt: number;
}

export function hashPhone(phone: string): string {
  return createKeyedHash('phoneCode', phone);
}

export function hashScope({
  phone,
  purpose,
  uid = '',
  listingId = '',
}: CodeScope): string {
  return createKeyedHash(phone, purpose, uid, listingId);
}

export function hashCode(scope: CodeScope, code: string): string {
  return createKeyedHash(hashScope(scope), code);
}

export function getCodeReference(phone: string) {
  return db.collection('phoneCodes').doc(hashPhone(phone));
}
