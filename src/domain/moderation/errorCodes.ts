export type ModerationErrorCode = never;
