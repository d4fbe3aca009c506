export type MatrimonyErrorCode = never;
