import { MenuGroup, MenuRow } from '../../../components/Menu';
import type { Role } from '../../../domain/accounts/user';
import { useFormatter } from '../../../i18n/useFormatter';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useSupportQueueCount } from '../../messages/useSupportQueueCount';
import { useModerationCount } from '../../moderation/useModerationCount';

export function StaffMenu({ role }: { role: Exclude<Role, 'resident'> }) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const moderationCount = useModerationCount();
  const supportQueueCount = useSupportQueueCount();
  return (
    <MenuGroup title={t('accounts.menu.staff')}>
      {role === 'moderator' ? (
        <MenuRow
          icon="shield-checkmark"
          tone="violet"
          label={t('accounts.menu.moderation')}
          badgeCount={moderationCount}
          onPress={() => navigation.navigate('Moderation')}
        />
      ) : (
        <MenuRow
          icon="chatbubbles"
          tone="violet"
          label={t('messages.queue.title')}
          badgeCount={supportQueueCount}
          onPress={() => navigation.navigate('SupportQueue')}
        />
      )}
    </MenuGroup>
  );
}
