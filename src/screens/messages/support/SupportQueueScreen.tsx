import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { EmptyState } from '../../../components/EmptyState';
import { Row } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { UnderlineTabs } from '../../../components/UnderlineTabs';
import { spacing } from '../../../config/theme';
import {
  SUPPORT_STATUSES,
  type SupportStatus,
} from '../../../domain/messages/thread';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time/dhakaTime';
import { useNow } from '../../../hooks/useNow';
import { usePagedSubscription } from '../../../hooks/usePagedSubscription';
import { useSession } from '../../../hooks/useSession';
import { useFormatter } from '../../../i18n/useFormatter';
import { subscribeToSupportQueue } from '../../../services/messages/threads';
import { AccountGate } from '../../common/AccountGate';
import { OfflineBanner } from '../../common/OfflineBanner';
import { PagedCardList } from '../../common/PagedCardList';
import { ThreadRow } from '../ThreadRow';
import { useSupportQueueCount } from '../useSupportQueueCount';

function WaitingTime({ waitingSinceAt }: { waitingSinceAt: number }) {
  const { t, formatDuration } = useFormatter();
  const waitMs = Math.max(MINUTE_MS, useNow() - waitingSinceAt);
  return (
    <Row style={styles.waitingTime}>
      <Badge
        label={t('messages.queue.waitingTime', {
          duration: formatDuration(waitMs),
        })}
        tone={waitMs >= HOUR_MS ? 'red' : 'amber'}
      />
    </Row>
  );
}

interface QueueListProps {
  status: SupportStatus;
  agentId: string;
}

function QueueList({ status, agentId }: QueueListProps) {
  const { t } = useFormatter();
  const queue = usePagedSubscription(subscribeToSupportQueue, { status });
  return (
    <PagedCardList
      state={queue}
      renderItem={thread => (
        <ThreadRow thread={thread} viewerId={agentId}>
          {thread.waitingSinceAt !== null && (
            <WaitingTime waitingSinceAt={thread.waitingSinceAt} />
          )}
        </ThreadRow>
      )}
      empty={
        <EmptyState
          icon="checkmark-done"
          tone="green"
          title={t('messages.queue.emptyTitle')}
          message={t(`messages.queue.emptyHints.${status}`)}
        />
      }
    />
  );
}

export function SupportQueueScreen() {
  const { t } = useFormatter();
  const { user } = useSession();
  const waitingCount = useSupportQueueCount();
  const [status, setStatus] = useState<SupportStatus>('waiting');
  const tabs = SUPPORT_STATUSES.map(value => ({
    value,
    label: t(`messages.queue.statuses.${value}`),
    badgeCount: value === 'waiting' ? waitingCount : 0,
  }));

  return (
    <Screen
      title={t('messages.queue.title')}
      toolbar={
        user?.role === 'support' && (
          <UnderlineTabs<SupportStatus>
            tabs={tabs}
            value={status}
            onChange={setStatus}
          />
        )
      }
      banner={<OfflineBanner reason={t('messages.offline')} />}
    >
      <AccountGate icon="headset" requiredRole="support">
        {agent => <QueueList key={status} status={status} agentId={agent.id} />}
      </AccountGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  waitingTime: { marginTop: spacing.xs },
});
