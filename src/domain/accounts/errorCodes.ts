export type AccountsErrorCode =
  | 'accounts.resendTooSoon'
  | 'accounts.wrongCode'
  | 'accounts.codeExpired'
  | 'accounts.codeLocked'
  | 'accounts.phoneInUse'
  | 'accounts.phoneSuspended'
  | 'accounts.signUpExpired'
  | 'accounts.wrongCredentials'
  | 'accounts.emailInUse'
  | 'accounts.weakPassword'
  | 'accounts.tooManyRequests'
  | 'accounts.accountDeleted';
