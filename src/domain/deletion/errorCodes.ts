export type DeletionErrorCode = never;
