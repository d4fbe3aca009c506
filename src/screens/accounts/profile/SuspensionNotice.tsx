import { Button } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { useFormatter } from '../../../i18n/useFormatter';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

export function SuspensionNotice() {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  return (
    <Column gap="sm">
      <Notice isError icon="ban" message={t('accounts.profile.suspended')} />
      <Button
        label={t('accounts.profile.appeal')}
        icon="headset-outline"
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate('SupportChat')}
      />
    </Column>
  );
}
