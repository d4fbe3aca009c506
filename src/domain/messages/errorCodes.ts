export type MessagesErrorCode = 'messages.unavailable';
