export type BookingsErrorCode = never;
