import { useState } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useCurrentAreaId } from '../../hooks/useLocation';
import { useRefetchOnNotification } from '../../hooks/useRefetchOnNotification';
import { useFormatter } from '../../i18n/useFormatter';
import type { ScreenProps } from '../../navigation/types';
import { OfflineBanner } from '../common/OfflineBanner';
import { DonorProfileTab } from './DonorProfileTab';
import type { DonorFilter } from './DonorFilters';
import { DonorsTab } from './DonorsTab';
import { REQUEST_CONTRACTS } from './requestContracts';
import { RequestsTab } from './RequestsTab';
import { useOpenRequests } from './useOpenRequests';

export function BloodScreen({ route, navigation }: ScreenProps<'Blood'>) {
  const { t } = useFormatter();
  const currentAreaId = useCurrentAreaId();
  const [chosenFilter, setChosenFilter] = useState<DonorFilter | null>(null);
  const filter = chosenFilter ?? { area: currentAreaId };
  const openRequests = useOpenRequests();
  useRefetchOnNotification('blood', REQUEST_CONTRACTS);
  const tabs = [
    { value: 'donors', label: t('blood.tabs.donors') },
    {
      value: 'requests',
      label: t('blood.tabs.requests'),
      badgeCount: openRequests.data?.length,
    },
    { value: 'profile', label: t('blood.tabs.profile') },
  ] as const;
  const selectedTab =
    tabs.find(({ value }) => value === route.params?.tab)?.value ?? 'donors';

  return (
    <Screen
      title={t('features.blood')}
      toolbar={
        <UnderlineTabs
          tabs={tabs}
          value={selectedTab}
          onChange={tab => navigation.setParams({ tab })}
        />
      }
      banner={<OfflineBanner reason={t('blood.offline')} />}
      footer={
        selectedTab !== 'profile' && (
          <Button
            label={t('blood.form.open')}
            icon="water"
            onPress={() =>
              navigation.navigate('BloodRequestForm', {
                bloodGroup: filter.bloodGroup,
              })
            }
          />
        )
      }
    >
      {selectedTab === 'donors' && (
        <DonorsTab filter={filter} onFilterChange={setChosenFilter} />
      )}
      {selectedTab === 'requests' && <RequestsTab />}
      {selectedTab === 'profile' && <DonorProfileTab />}
    </Screen>
  );
}
