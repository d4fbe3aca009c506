export type ContentErrorCode = never;
