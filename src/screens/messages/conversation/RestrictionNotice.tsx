import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import type { SendRestriction } from '../../../domain/messages/thread';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppealButton } from '../../common/AppealButton';
import { usePartnerBlock } from './usePartnerBlock';

function UnblockButton({ threadId }: { threadId: string }) {
  const { t } = useFormatter();
  const isOnline = useIsOnline();
  const { toggleBlock, isPending } = usePartnerBlock(threadId, true);
  return (
    <Button
      label={t('messages.block.unblock')}
      variant="secondary"
      isCompact
      isLoading={isPending}
      isDisabled={!isOnline}
      onPress={toggleBlock}
    />
  );
}

interface RestrictionNoticeProps {
  restriction: SendRestriction;
  threadId: string | undefined;
}

/** Replaces the composer for a user who cannot send. */
export function RestrictionNotice({
  restriction,
  threadId,
}: RestrictionNoticeProps) {
  const { t } = useFormatter();
  return (
    <>
      <Notice message={t(`messages.restrictions.${restriction}`)} />
      {restriction === 'blockedByUser' && !!threadId && (
        <UnblockButton threadId={threadId} />
      )}
      {restriction === 'suspended' && <AppealButton />}
    </>
  );
}
