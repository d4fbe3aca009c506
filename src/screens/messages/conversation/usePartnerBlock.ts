import { listBlocksContract } from '../../../domain/blocks/contracts';
import { setPartnerBlockedContract } from '../../../domain/messages/contracts';
import { useCallableMutation } from '../../../hooks/useCallable';
import { useDialogs } from '../../../hooks/useDialogs';
import { useFormatter } from '../../../i18n/useFormatter';

export function usePartnerBlock() {
  const { t } = useFormatter();
  const { showToast, showError } = useDialogs();
  return useCallableMutation(setPartnerBlockedContract, {
    invalidates: [listBlocksContract],
    onSuccess: (_result, { isBlocked }) =>
      showToast(
        t(isBlocked ? 'messages.block.blocked' : 'messages.block.unblocked'),
      ),
    onError: showError,
  });
}
