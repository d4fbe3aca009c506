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
import { useCallableMutation, useCallableQuery } from '../../hooks/useCallable';
import { useDialogs } from '../../hooks/useDialogs';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { joinDetails } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/useFormatter';
import { AccountGate } from '../common/AccountGate';
import { OfflineBanner } from '../common/OfflineBanner';

function BlockList() {
  const { t, formatTimeAgo } = useFormatter();
  const { showToast, showError, requestConfirmation } = useDialogs();
  const now = useNow();
  const isOnline = useIsOnline();
  const blocksQuery = useCallableQuery(listBlocksContract, {});
  const deletion = useCallableMutation(deleteBlockContract, {
    invalidates: [listBlocksContract],
    onSuccess: () => showToast(t('messages.block.unblocked')),
    onError: showError,
  });

  async function confirmUnblock({ publicId, scope, label }: BlockSummary) {
    const isConfirmed = await requestConfirmation({
      title: t('messages.blockedPeople.confirmTitle', { name: label }),
      message: t(`messages.blockedPeople.consequences.${scope}`),
      confirmLabel: t('messages.block.unblock'),
    });
    if (isConfirmed) {
      deletion.mutate({ publicId });
    }
  }

  function renderBlock(block: BlockSummary) {
    return (
      <Card>
        <SummaryRow
          leading={
            <Avatar
              name={block.label}
              tone={block.scope === 'chat' ? 'sky' : 'pink'}
            />
          }
          title={block.label}
          subtitle={joinDetails(
            t(`messages.blockedPeople.scopes.${block.scope}`),
            formatTimeAgo(block.createdAt, now),
          )}
        />
        <Button
          label={t('messages.block.unblock')}
          accessibilityLabel={t('messages.blockedPeople.unblockLabel', {
            name: block.label,
          })}
          variant="secondary"
          isCompact
          isLoading={
            deletion.isPending && deletion.variables.publicId === block.publicId
          }
          isDisabled={!isOnline}
          onPress={() => confirmUnblock(block)}
        />
      </Card>
    );
  }

  return (
    <AsyncContent state={blocksQuery}>
      {({ blocks }) => (
        <CardList
          items={blocks}
          getKey={block => block.publicId}
          renderItem={renderBlock}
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
