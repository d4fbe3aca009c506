import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Toast } from '../../components/Toast';
import { useDialogs } from '../../hooks/useDialogs';
import { useRuntime } from '../../hooks/useRuntime';
import { useFormatter } from '../../i18n/useFormatter';
import { usePlatformAdapters } from '../../platform/PlatformContext';
import { ConfirmationSheet } from './ConfirmationSheet';

const TOAST_DURATION_MS = 4000;

function PhoneNumberSheet({
  phone,
  onClose,
}: {
  phone: string;
  onClose(): void;
}) {
  const { t, formatPhone } = useFormatter();
  const { clipboard } = usePlatformAdapters();
  const { showToast } = useDialogs();

  function copyPhone() {
    clipboard.copyText(phone);
    onClose();
    showToast(t('common.call.copied'));
  }

  return (
    <Sheet title={t('common.call.noDialer')} onClose={onClose}>
      <AppText color="textSecondary">{t('common.call.noDialerHint')}</AppText>
      <AppText variant="title" align="center" selectable>
        {formatPhone(phone)}
      </AppText>
      <Button
        label={t('common.call.copy')}
        icon="copy-outline"
        onPress={copyPhone}
      />
    </Sheet>
  );
}

/** Renders what `useDialogs` and `useExternalActions` request, above every screen. */
export function DialogHost() {
  const { dialogs } = useRuntime();
  const { toast, confirmation, undialledPhone } = useStore(dialogs);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => dialogs.setState({ toast: null }),
      TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, dialogs]);

  function answerConfirmation(isConfirmed: boolean) {
    dialogs.setState({ confirmation: null });
    confirmation?.resolve(isConfirmed);
  }

  return (
    <>
      {confirmation && (
        <ConfirmationSheet {...confirmation} onAnswer={answerConfirmation} />
      )}
      {undialledPhone !== null && (
        <PhoneNumberSheet
          phone={undialledPhone}
          onClose={() => dialogs.setState({ undialledPhone: null })}
        />
      )}
      {toast && <Toast {...toast} />}
    </>
  );
}
