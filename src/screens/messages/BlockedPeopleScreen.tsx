import { AsyncContent } from '../../components/AsyncContent';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SummaryRow } from '../../components/SummaryRow';
import {
  deleteBlockContract,
  listBlocksContract,
  type BlockSummary,
} from '../../domain/blocks/contracts';
import { useCallableQuery } from '../../hooks/useCallable';
import { useCallableAction } from '../../hooks/useCallableAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { joinDetails } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/useFormatter';
import { AccountGate } from '../common/AccountGate';
import { OfflineBanner } from '../common/OfflineBanner';
import { MEMBER_CONTRACTS } from '../matrimony/memberContracts';

function BlockCard({ block }: { block: BlockSummary }) {
  const { t, formatTimeAgo } = useFormatter();
  const now = useNow();
  const isOnline = useIsOnline();
  const { publicId, scope, label: name, createdAt } = block;
  const { performAction, isPending } = useCallableAction(deleteBlockContract, {
    successMessage: t('messages.block.unblocked'),
    invalidates: [listBlocksContract, ...MEMBER_CONTRACTS],
  });
  const confirmation = {
    title: t('messages.blockedPeople.confirmTitle', { name }),
    message: t(`messages.blockedPeople.consequences.${scope}`),
    confirmLabel: t('messages.block.unblock'),
  };

  return (
    <Card>
      <SummaryRow
        leading={
          <Avatar name={name} tone={scope === 'chat' ? 'sky' : 'pink'} />
        }
        title={name}
        subtitle={joinDetails(
          t(`messages.blockedPeople.scopes.${scope}`),
          formatTimeAgo(createdAt, now),
        )}
      />
      <Button
        label={t('messages.block.unblock')}
        accessibilityLabel={t('messages.blockedPeople.unblockLabel', { name })}
        variant="secondary"
        isCompact
        isLoading={isPending}
        isDisabled={!isOnline}
        onPress={() => performAction({ publicId }, confirmation)}
      />
    </Card>
  );
}

function BlockList() {
  const { t } = useFormatter();
  const blocksQuery = useCallableQuery(listBlocksContract, {});
  return (
    <AsyncContent state={blocksQuery}>
      {({ blocks }) => (
        <CardList
          items={blocks}
          getKey={block => block.publicId}
          renderItem={block => <BlockCard key={block.publicId} block={block} />}
          onRefresh={blocksQuery.refetch}
          empty={
            <EmptyState
              icon="shield-checkmark"
              tone="green"
              title={t('messages.blockedPeople.emptyTitle')}
              message={t('messages.blockedPeople.emptyHint')}
            />
          }
        />
      )}
    </AsyncContent>
  );
}

export function BlockedPeopleScreen() {
  const { t } = useFormatter();
  return (
    <Screen
      title={t('messages.blockedPeople.title')}
      banner={<OfflineBanner />}
    >
      <AccountGate icon="ban" message={t('messages.blockedPeople.signInHint')}>
        {() => <BlockList />}
      </AccountGate>
    </Screen>
  );
}
