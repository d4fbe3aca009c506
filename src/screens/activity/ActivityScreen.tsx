import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { Screen } from '../../components/Screen';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useFormatter } from '../../i18n/useFormatter';
import type { TabParamList } from '../../navigation/types';
import { Inbox } from '../bookings/Inbox';
import { MyBookings } from '../bookings/MyBookings';
import { useInboxCount } from '../bookings/useInboxCount';
import { AccountGate } from '../common/AccountGate';
import { OfflineBanner } from '../common/OfflineBanner';
import { ThreadList } from '../messages/ThreadList';
import { useUnreadMessageCount } from '../messages/useUnreadMessageCount';

const SECTIONS = { bookings: MyBookings, inbox: Inbox, messages: ThreadList };

export function ActivityScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Activity'>) {
  const { t } = useFormatter();
  const inboxCount = useInboxCount();
  const unreadMessageCount = useUnreadMessageCount();
  const tabs = [
    { value: 'bookings', label: t('activity.bookings') },
    { value: 'inbox', label: t('activity.inbox'), badgeCount: inboxCount },
    {
      value: 'messages',
      label: t('activity.messages'),
      badgeCount: unreadMessageCount,
    },
  ] as const;
  const selectedTab =
    tabs.find(({ value }) => value === route.params?.tab)?.value ?? 'bookings';
  const Section = SECTIONS[selectedTab];

  return (
    <Screen
      title={t('tabs.Activity')}
      toolbar={
        <UnderlineTabs
          tabs={tabs}
          value={selectedTab}
          onChange={tab => navigation.setParams({ tab })}
        />
      }
      banner={<OfflineBanner reason={t('activity.offline')} />}
    >
      <AccountGate icon="calendar" message={t('activity.signInHint')}>
        {user => <Section user={user} />}
      </AccountGate>
    </Screen>
  );
}
