export type PostingErrorCode = never;
