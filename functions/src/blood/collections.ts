import { db } from '../core/admin';
import { createScopedId } from '../core/hashes';

export const donorCollection = db.collection('donorProfiles');
export const requestCollection = db.collection('bloodRequests');
export const responseCollection = db.collection('bloodResponses');

/** A donor's "I can donate". */
export interface BloodResponse {
  requestId: string;
  donorId: string;
  createdAt: number;
}

export function getResponseReference(requestId: string, donorId: string) {
  return responseCollection.doc(createScopedId(donorId, requestId));
}
