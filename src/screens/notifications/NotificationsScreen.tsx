import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useSession } from '../../hooks/useSession';
import { useFormatter } from '../../i18n/useFormatter';
import type { ScreenProps } from '../../navigation/types';
import { AccountGate } from '../common/AccountGate';
import { OfflineBanner } from '../common/OfflineBanner';
import { NotificationList } from './NotificationList';

export function NotificationsScreen({
  navigation,
}: ScreenProps<'Notifications'>) {
  const { t } = useFormatter();
  const isSignedIn = useSession().status === 'signedIn';
  return (
    <Screen
      title={t('notifications.title')}
      headerAction={
        isSignedIn && (
          <IconButton
            icon="settings-outline"
            label={t('notifications.settings.title')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        )
      }
      banner={<OfflineBanner />}
    >
      <AccountGate icon="notifications" message={t('notifications.emptyHint')}>
        {user => <NotificationList uid={user.id} />}
      </AccountGate>
    </Screen>
  );
}
