import { auth } from '../core/admin';
import { readPages } from '../core/documents';
import { phoneIndexCollection } from './phoneIndex';
import { ignoreMissingAuthUser } from './users';

/** Deletes the number and the Auth user of each phone sign-up that was never completed. */
export async function deleteExpiredSignUps(now: number): Promise<void> {
  for await (const page of readPages(
    phoneIndexCollection.where('signUpExpiresAt', '<=', new Date(now)),
  )) {
    for (const entry of page) {
      // The precondition rejects if the sign-up was resumed or completed after the query.
      await entry.ref.delete({ lastUpdateTime: entry.updateTime });
      await auth.deleteUser(entry.get('uid')).catch(ignoreMissingAuthUser);
    }
  }
}
