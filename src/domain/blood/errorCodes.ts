export type BloodErrorCode =
  | 'blood.donorNotListed'
  | 'blood.confirmedCallersOnly'
  | 'blood.guestLimit'
  | 'blood.neededByPast'
  | 'blood.neededByTooFar'
  | 'blood.openRequestLimit'
  | 'blood.requestClosed'
  | 'blood.responseLimit'
  | 'blood.profileRequired'
  | 'blood.unavailable'
  | 'blood.notEligible'
  | 'blood.incompatible';
