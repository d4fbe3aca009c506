import { IconButton } from '../../components/IconButton';
import { useUnseenNotifications } from '../../hooks/useNotifications';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function NotificationBell() {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const unseenCount = useUnseenNotifications()?.length ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      appearance="white"
      label={
        unseenCount > 0
          ? t('notifications.bellLabel', { count: unseenCount })
          : t('notifications.title')
      }
      badgeCount={unseenCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
