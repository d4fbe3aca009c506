import { useState } from 'react';
import { AsyncContent } from '../../components/AsyncContent';
import { Screen } from '../../components/Screen';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import {
  INTEREST_LISTS,
  listInterestsContract,
} from '../../domain/matrimony/contracts';
import {
  EMPTY_FILTER,
  type MemberFilter,
} from '../../domain/matrimony/memberFilter';
import type { MatrimonyProfile } from '../../domain/matrimony/profile';
import { useOwnDocument } from '../../hooks/useOwnDocument';
import { usePagedCallable } from '../../hooks/usePagedCallable';
import { useRefetchOnNotification } from '../../hooks/useRefetchOnNotification';
import { useFormatter } from '../../i18n/useFormatter';
import type { ScreenProps } from '../../navigation/types';
import { subscribeToMatrimonyProfile } from '../../services/matrimony';
import { OfflineBanner } from '../common/OfflineBanner';
import { BrowseTab } from './BrowseTab';
import { InterestsTab } from './InterestsTab';
import { MatrimonyIntro } from './MatrimonyIntro';
import { OwnProfileTab } from './OwnProfileTab';
import { MEMBER_CONTRACTS } from './memberContracts';

function MemberTabs({
  route,
  navigation,
  profile,
}: ScreenProps<'Matrimony'> & { profile: MatrimonyProfile }) {
  const { t } = useFormatter();
  const [filter, setFilter] = useState<MemberFilter>({
    ...EMPTY_FILTER,
    gender: profile.gender === 'male' ? 'female' : 'male',
  });
  const senders = usePagedCallable(listInterestsContract, {
    list: 'received',
  }).data;
  useRefetchOnNotification('matrimony', MEMBER_CONTRACTS);
  const tabs = [
    { value: 'browse', label: t('matrimony.tabs.browse') },
    {
      value: 'interests',
      label: t('matrimony.tabs.interests'),
      badgeCount: senders?.filter(member => member.relationship === 'received')
        .length,
    },
    { value: 'profile', label: t('matrimony.tabs.profile') },
  ] as const;
  const selectedTab =
    tabs.find(({ value }) => value === route.params?.tab)?.value ?? 'browse';

  return (
    <Screen
      title={t('features.matrimony')}
      toolbar={
        <UnderlineTabs
          tabs={tabs}
          value={selectedTab}
          onChange={tab => navigation.setParams({ tab })}
        />
      }
      banner={<OfflineBanner reason={t('matrimony.offline')} />}
    >
      {selectedTab === 'browse' && (
        <BrowseTab
          filter={filter}
          onFilterChange={setFilter}
          isOwnProfileVisible={profile.visible}
        />
      )}
      {selectedTab === 'interests' && (
        <InterestsTab
          list={
            INTEREST_LISTS.find(list => list === route.params?.list) ??
            'received'
          }
          onListChange={list => navigation.setParams({ list })}
          onBrowse={() => navigation.setParams({ tab: 'browse' })}
        />
      )}
      {selectedTab === 'profile' && <OwnProfileTab profile={profile} />}
    </Screen>
  );
}

export function MatrimonyScreen(props: ScreenProps<'Matrimony'>) {
  const { t } = useFormatter();
  const profile = useOwnDocument(subscribeToMatrimonyProfile);
  if (profile.data) {
    return <MemberTabs {...props} profile={profile.data} />;
  }
  return (
    <Screen
      title={t('features.matrimony')}
      banner={<OfflineBanner reason={t('matrimony.offline')} />}
    >
      <AsyncContent state={profile}>{() => <MatrimonyIntro />}</AsyncContent>
    </Screen>
  );
}
