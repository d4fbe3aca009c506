export type AccountsErrorCode = never;
