import type { FeatureRoutes } from '../../navigation/types';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { NotificationsScreen } from './NotificationsScreen';

export type NotificationsParamList = {
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const notificationsRoutes: FeatureRoutes<NotificationsParamList> = {
  Notifications: { component: NotificationsScreen, link: 'notifications' },
  NotificationSettings: {
    component: NotificationSettingsScreen,
    link: 'notifications/settings',
  },
};
