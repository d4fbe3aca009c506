import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SummaryRow } from '../../../components/SummaryRow';
import {
  getListingReviewContract,
  listModerationHistoryContract,
} from '../../../domain/moderation/contracts';
import { restoreAccountContract } from '../../../domain/suspension/contracts';
import type { Suspension } from '../../../domain/suspension/suspension';
import { useCallableAction } from '../../../hooks/useCallableAction';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNow } from '../../../hooks/useNow';
import { usePagedSubscription } from '../../../hooks/usePagedSubscription';
import { useFormatter } from '../../../i18n/useFormatter';
import { subscribeToSuspensions } from '../../../services/moderation';
import { useIsModerator } from '../../editors/ModeratorGate';
import { Inset } from '../Inset';
import { ModeratorScreen } from '../ModeratorScreen';
import { QueueList } from './QueueList';

function SuspensionCard({ userId, name, reason, createdAt }: Suspension) {
  const { t, formatDateTime } = useFormatter();
  const isOnline = useIsOnline();
  const now = useNow();
  const restoration = useCallableAction(restoreAccountContract, {
    invalidates: [getListingReviewContract, listModerationHistoryContract],
    successMessage: t('moderation.suspended.restored'),
  });
  const confirmation = {
    title: t('moderation.suspended.restoreTitle', { name }),
    message: t('moderation.suspended.restoreMessage'),
    confirmLabel: t('moderation.suspended.confirmRestore'),
  };
  return (
    <Card>
      <SummaryRow
        leading={<Avatar name={name} tone="neutral" />}
        title={name}
        subtitle={formatDateTime(createdAt, now)}
      />
      <Inset caption={t('moderation.suspended.reason')}>
        <AppText variant="small">
          {reason || t('moderation.suspended.inheritedReason')}
        </AppText>
      </Inset>
      <Button
        label={t('moderation.suspended.restore')}
        variant="secondary"
        isCompact
        isLoading={restoration.isPending}
        isDisabled={!isOnline}
        onPress={() => restoration.performAction({ userId }, confirmation)}
      />
    </Card>
  );
}

export function SuspendedAccountsScreen() {
  const { t } = useFormatter();
  const suspensions = usePagedSubscription(
    subscribeToSuspensions,
    useIsModerator() ? {} : null,
  );
  return (
    <ModeratorScreen title={t('moderation.suspended.title')}>
      <QueueList
        state={suspensions}
        renderItem={suspension => <SuspensionCard {...suspension} />}
        empty={t('moderation.suspended.empty', { returnObjects: true })}
      />
    </ModeratorScreen>
  );
}
