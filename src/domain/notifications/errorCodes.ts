export type NotificationsErrorCode = never;
