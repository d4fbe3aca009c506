import { Button } from '../../components/Button';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Opens the Support chat, the only thread that a suspended account can write to. */
export function AppealButton() {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  return (
    <Button
      label={t('accounts.profile.appeal')}
      icon="headset-outline"
      variant="secondary"
      isCompact
      onPress={() => navigation.navigate('SupportChat')}
    />
  );
}
