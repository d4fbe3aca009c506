import type { Transaction } from 'firebase-admin/firestore';
import { db } from '../core/admin';

/** `departureManagers/{departureId}` holds `managerId`. It is separate because departures are public. */
export const departureManagerCollection = db.collection('departureManagers');

/** Returns the account that answers the departure's requests, or null when the moderators do. */
export async function readDepartureManagerId(
  transaction: Transaction,
  departureId: string,
): Promise<string | null> {
  const assignment = await transaction.get(
    departureManagerCollection.doc(departureId),
  );
  if (!assignment.exists) {
    return null;
  }
  const manager = await transaction.get(
    db.collection('users').doc(assignment.get('managerId')),
  );
  return manager.get('accountState') === 'active' ? manager.id : null;
}

/** Returns the ids of the departures assigned to `managerId`, whatever the account's state. */
export async function readManagedDepartureIds(
  managerId: string,
): Promise<string[]> {
  const assignments = await departureManagerCollection
    .where('managerId', '==', managerId)
    .get();
  return assignments.docs.map(({ id }) => id);
}
