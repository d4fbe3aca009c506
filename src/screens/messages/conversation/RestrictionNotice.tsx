import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import type { SendRestriction } from '../../../domain/messages/thread';
import { useFormatter } from '../../../i18n/useFormatter';
import { usePartnerBlock } from './usePartnerBlock';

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
  const block = usePartnerBlock();
  return (
    <>
      <Notice message={t(`messages.restrictions.${restriction}`)} />
      {restriction === 'blockedByUser' && !!threadId && (
        <Button
          label={t('messages.block.unblock')}
          variant="secondary"
          isCompact
          isLoading={block.isPending}
          onPress={() => block.mutate({ threadId, isBlocked: false })}
        />
      )}
    </>
  );
}
