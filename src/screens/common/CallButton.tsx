import { IconButton } from '../../components/IconButton';
import { useExternalActions } from '../../hooks/useExternalActions';
import { useFormatter } from '../../i18n/useFormatter';

interface CallButtonProps {
  name: string;
  phone: string;
  tone?: 'green' | 'red';
  /** Called before the dialer opens. */
  onCall?(): void;
}

export function CallButton({
  name,
  phone,
  tone = 'green',
  onCall,
}: CallButtonProps) {
  const { t } = useFormatter();
  const { callPhone } = useExternalActions();
  return (
    <IconButton
      icon="call"
      label={t('common.call.label', { name })}
      appearance={tone}
      onPress={() => {
        onCall?.();
        void callPhone(phone);
      }}
    />
  );
}
