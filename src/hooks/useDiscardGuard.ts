import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useFormatter } from '../i18n/useFormatter';
import type { Confirmation } from '../stores/dialogStore';
import { useDialogs } from './useDialogs';

export function useDiscardConfirmation(): Confirmation {
  const { t } = useFormatter();
  return {
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.cancel'),
    isDestructive: true,
  };
}

/** Asks before a screen with unsaved input closes. Call `allowExit` before leaving after a save. */
export function useDiscardGuard(
  hasUnsavedInput: boolean,
  onDiscard?: () => void,
) {
  const confirmation = useDiscardConfirmation();
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();
  const isExitAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (!isExitAllowed.current) {
      const isConfirmed = await requestConfirmation(confirmation);
      if (!isConfirmed) {
        return;
      }
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return {
    allowExit() {
      isExitAllowed.current = true;
    },
  };
}
