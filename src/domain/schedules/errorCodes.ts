export type SchedulesErrorCode = never;
