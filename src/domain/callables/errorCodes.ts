import type { AccountsErrorCode } from '../accounts/errorCodes';
import type { BloodErrorCode } from '../blood/errorCodes';
import type { BookingsErrorCode } from '../bookings/errorCodes';
import type { ClaimsErrorCode } from '../claims/errorCodes';
import type { DeletionErrorCode } from '../deletion/errorCodes';
import type { MatrimonyErrorCode } from '../matrimony/errorCodes';
import type { MessagesErrorCode } from '../messages/errorCodes';
import type { ModerationErrorCode } from '../moderation/errorCodes';
import type { PostingErrorCode } from '../posting/errorCodes';
import type { SchedulesErrorCode } from '../schedules/errorCodes';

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
export type ErrorCode =
  | CommonErrorCode
  | AccountsErrorCode
  | DeletionErrorCode
  | ClaimsErrorCode
  | PostingErrorCode
  | ModerationErrorCode
  | BookingsErrorCode
  | SchedulesErrorCode
  | BloodErrorCode
  | MatrimonyErrorCode
  | MessagesErrorCode;
