export type MessagesErrorCode = never;
