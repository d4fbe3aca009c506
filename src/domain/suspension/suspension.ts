/**
 * The document `suspensions/{id}`. `id` is a keyed hash of the account's phone,
 * or of its uid when it has none. Account deletion leaves only `expiresAt`.
 */
export interface Suspension {
  id: string;
  userId: string;
  name: string;
  /** Empty when the account inherited the suspension of a deleted account. */
  reason: string;
  /** The account hook that has not finished yet. */
  pendingHook: 'hide' | 'restore' | null;
  createdAt: number;
}
