export type BloodErrorCode = never;
