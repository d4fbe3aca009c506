export type DeletionErrorCode = 'deletion.accountNotFound';
