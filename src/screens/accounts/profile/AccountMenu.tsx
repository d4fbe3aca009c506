import { MenuGroup, MenuRow } from '../../../components/Menu';
import { useDialogs } from '../../../hooks/useDialogs';
import { useRuntime } from '../../../hooks/useRuntime';
import { useFormatter } from '../../../i18n/useFormatter';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { signOutUser } from '../../../services/accounts';

export function AccountMenu() {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const { clients } = useRuntime();
  const { requestConfirmation, showToast, showError } = useDialogs();

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t('accounts.signOut.title'),
      message: t('accounts.signOut.message'),
      confirmLabel: t('accounts.signOut.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await signOutUser(clients);
      showToast(t('accounts.signOut.done'));
    }
  }

  return (
    <MenuGroup title={t('accounts.menu.account')}>
      <MenuRow
        icon="log-out"
        tone="neutral"
        label={t('accounts.signOut.action')}
        onPress={() => confirmSignOut().catch(showError)}
      />
      <MenuRow
        icon="trash"
        tone="red"
        label={t('deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </MenuGroup>
  );
}
