import { listBlocksContract } from '../../../domain/blocks/contracts';
import { setPartnerBlockedContract } from '../../../domain/messages/contracts';
import { useCallableAction } from '../../../hooks/useCallableAction';
import { useFormatter } from '../../../i18n/useFormatter';

/** `toggleBlock` asks before it blocks, and unblocks at once. */
export function usePartnerBlock(threadId: string, isPartnerBlocked: boolean) {
  const { t } = useFormatter();
  const { performAction, isPending } = useCallableAction(
    setPartnerBlockedContract,
    {
      successMessage: t(
        isPartnerBlocked
          ? 'messages.block.unblocked'
          : 'messages.block.blocked',
      ),
      invalidates: [listBlocksContract],
    },
  );
  const confirmation = {
    title: t('messages.block.confirmTitle'),
    message: t('messages.block.consequence'),
    confirmLabel: t('messages.block.confirm'),
    isDestructive: true,
  };

  function toggleBlock() {
    void performAction(
      { threadId, isBlocked: !isPartnerBlocked },
      isPartnerBlocked ? undefined : confirmation,
    );
  }

  return { toggleBlock, isPending };
}
