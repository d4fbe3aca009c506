export type ClaimsErrorCode = 'claims.notClaimable';
