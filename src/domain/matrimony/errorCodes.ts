export type MatrimonyErrorCode =
  | 'matrimony.underage'
  | 'matrimony.implausibleAge'
  | 'matrimony.profileRequired'
  | 'matrimony.profileHidden'
  | 'matrimony.memberUnavailable'
  | 'matrimony.interestDeclined'
  | 'matrimony.noReceivedInterest';
