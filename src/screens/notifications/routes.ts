import type { FeatureRoutes } from '../../navigation/types';

export type NotificationsParamList = {
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const notificationsRoutes: FeatureRoutes<NotificationsParamList> = {};
