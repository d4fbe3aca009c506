import { ErrorNotice } from '../../../components/Notice';
import { ScrollContent } from '../../../components/ScrollContent';
import { SkeletonCard } from '../../../components/SkeletonList';
import { useFormatter } from '../../../i18n/useFormatter';
import { ModeratorScreen } from '../ModeratorScreen';
import { useWaitingWork } from '../useWaitingWork';
import { CountCards } from './CountCards';
import { DecisionsMenu, DistrictMenu } from './ModerationMenus';
import { OldestPendingListing } from './OldestPendingListing';

export function ModerationScreen() {
  const { t } = useFormatter();
  const { data: work, error, refetch } = useWaitingWork();
  return (
    <ModeratorScreen title={t('moderation.title')}>
      <ScrollContent onRefresh={refetch}>
        {work && <CountCards {...work} />}
        {work && <OldestPendingListing {...work} />}
        {!work &&
          (error ? (
            <ErrorNotice error={error} onRetry={refetch} />
          ) : (
            <SkeletonCard />
          ))}
        <DistrictMenu />
        <DecisionsMenu />
      </ScrollContent>
    </ModeratorScreen>
  );
}
