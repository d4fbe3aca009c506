export const BLOCK_SCOPES = ['chat', 'matrimony'] as const;

/** A block applies in one scope only, so that it links no matrimony profile to a listing. */
export type BlockScope = (typeof BLOCK_SCOPES)[number];

/** The document `blocks/{id}`, which only the server reads. Its id contains both uids. */
export interface Block {
  id: string;
  /** Random, and the only identifier of a block that a client receives. */
  publicId: string;
  scope: BlockScope;
  blockerId: string;
  blockedId: string;
  /** The name by which the blocker knows the person in this scope. */
  label: string;
  createdAt: number;
}
