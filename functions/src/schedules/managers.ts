import type { Transaction } from 'firebase-admin/firestore';
import type { User } from '../../../src/domain/accounts/user';
import { AppError } from '../../../src/domain/callables/AppError';
import { findUidByPhone } from '../accounts/phoneIndex';
import { userCollection } from '../accounts/users';
import { readUser } from '../core/access';
import { db } from '../core/admin';
import { deleteDocuments, toRecord } from '../core/documents';

/** `departureManagers/{departureId}` holds `managerId`. It is separate because departures are public. */
export const departureManagerCollection = db.collection('departureManagers');

function queryAssignments(managerId: string) {
  return departureManagerCollection.where('managerId', '==', managerId);
}

/** Returns the account assigned to the departure, whatever its state. */
export async function readAssignedManager(
  transaction: Transaction,
  departureId: string,
): Promise<User | null> {
  const assignment = await transaction.get(
    departureManagerCollection.doc(departureId),
  );
  if (!assignment.exists) {
    return null;
  }
  return toRecord<User>(
    await transaction.get(userCollection.doc(assignment.get('managerId'))),
  );
}

/** Returns the account that answers the departure's requests, or null when the moderators do. */
export async function readDepartureManagerId(
  transaction: Transaction,
  departureId: string,
): Promise<string | null> {
  const manager = await readAssignedManager(transaction, departureId);
  return manager?.accountState === 'active' ? manager.id : null;
}

/** Returns the ids of the departures assigned to `managerId`, whatever the account's state. */
export async function readManagedDepartureIds(
  managerId: string,
): Promise<string[]> {
  const assignments = await queryAssignments(managerId).get();
  return assignments.docs.map(({ id }) => id);
}

/** A null `managerId` leaves the departure's requests to the moderators. */
export function writeDepartureManager(
  transaction: Transaction,
  departureId: string,
  managerId: string | null,
): void {
  const reference = departureManagerCollection.doc(departureId);
  if (managerId) {
    transaction.set(reference, { managerId });
  } else {
    transaction.delete(reference);
  }
}

export function deleteAssignments(managerId: string): Promise<void> {
  return deleteDocuments(queryAssignments(managerId));
}

/** Returns the id of the active account that has confirmed `phone`. */
export async function requireAccountIdByPhone(phone: string): Promise<string> {
  const uid = await findUidByPhone(phone);
  const user = uid ? await readUser(uid) : null;
  if (user?.accountState !== 'active') {
    throw new AppError(
      'schedules.managerNotFound',
      'managerPhone belongs to no active account',
    );
  }
  return user.id;
}
