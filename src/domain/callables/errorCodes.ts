type CommonErrorCode =
  | 'common.network'
  | 'common.unexpected'
  | 'common.invalidRequest'
  | 'common.signInRequired'
  | 'common.phoneRequired'
  | 'common.permissionDenied'
  | 'common.accountSuspended'
  | 'common.notFound'
  | 'common.alreadySubmitted'
  | 'common.dailyLimit'
  | 'common.hourlyLimit'
  | 'common.smsUnavailable'
  | 'common.notAnImage'
  | 'common.photoTooLarge';

/** The app shows code `c` as the translation `errors.c`. */
export type ErrorCode = CommonErrorCode;
