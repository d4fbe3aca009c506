import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useFormatter } from '../../i18n/useFormatter';
import type { Confirmation } from '../../stores/dialogStore';

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: Confirmation & { onAnswer(isConfirmed: boolean): void }) {
  const { t } = useFormatter();
  return (
    <Sheet title={title} onClose={() => onAnswer(false)}>
      <AppText color="textSecondary">{message}</AppText>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => onAnswer(true)}
      />
      <Button
        label={cancelLabel ?? t('common.notNow')}
        variant="secondary"
        onPress={() => onAnswer(false)}
      />
    </Sheet>
  );
}
