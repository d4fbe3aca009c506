import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppealButton } from '../../common/AppealButton';

export function SuspensionNotice() {
  const { t } = useFormatter();
  return (
    <Column gap="sm">
      <Notice isError icon="ban" message={t('accounts.profile.suspended')} />
      <AppealButton />
    </Column>
  );
}
