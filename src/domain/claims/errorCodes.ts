export type ClaimsErrorCode = never;
