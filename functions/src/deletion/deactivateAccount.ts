import { runAccountHooks } from '../accountHooks';
import { ignoreMissingAuthUser } from '../accounts/users';
import { auth } from '../core/admin';

/** Stops sign-in and token refresh, and takes the account's content out of public view. Idempotent. */
export async function deactivateAccount(
  uid: string,
  now: number,
): Promise<void> {
  await auth.updateUser(uid, { disabled: true }).catch(ignoreMissingAuthUser);
  await runAccountHooks('hide', uid, now);
}
