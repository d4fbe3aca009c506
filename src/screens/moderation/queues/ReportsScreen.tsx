import { UnderlineTabs } from '../../../components/UnderlineTabs';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/types';
import { ModeratorScreen } from '../ModeratorScreen';
import { useWaitingWork } from '../useWaitingWork';
import { ReportedListings } from './ReportedListings';
import { ReportedPeople } from './ReportedPeople';

export function ReportsScreen({ route, navigation }: ScreenProps<'Reports'>) {
  const { t } = useFormatter();
  const work = useWaitingWork().data;
  const selectedTab = route.params?.tab === 'people' ? 'people' : 'listings';
  return (
    <ModeratorScreen
      title={t('moderation.reports.title')}
      toolbar={
        <UnderlineTabs
          tabs={[
            {
              value: 'listings',
              label: t('moderation.reports.listings'),
              badgeCount: work?.reportedListingIds.size,
            },
            {
              value: 'people',
              label: t('moderation.reports.people'),
              badgeCount: work?.personReportCount,
            },
          ]}
          value={selectedTab}
          onChange={tab => navigation.setParams({ tab })}
        />
      }
    >
      {selectedTab === 'people' ? <ReportedPeople /> : <ReportedListings />}
    </ModeratorScreen>
  );
}
