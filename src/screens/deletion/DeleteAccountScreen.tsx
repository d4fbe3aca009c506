import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { deleteAccountContract } from '../../domain/deletion/contracts';
import { useCallableMutation } from '../../hooks/useCallable';
import { useDialogs } from '../../hooks/useDialogs';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRuntime } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { useFormatter } from '../../i18n/useFormatter';
import type { ScreenProps } from '../../navigation/types';
import { signOutUser } from '../../services/accounts';
import { AccountGate } from '../common/AccountGate';
import { OfflineBanner } from '../common/OfflineBanner';
import { DeletionSummary } from './DeletionSummary';

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>) {
  const { t } = useFormatter();
  const { clients } = useRuntime();
  const session = useSession();
  const isOnline = useIsOnline();
  const { requestConfirmation, showError } = useDialogs();
  const deletion = useCallableMutation(deleteAccountContract, {
    onSuccess: () => signOutUser(clients).catch(showError),
  });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.confirm.title'),
      message: t('deletion.confirm.message'),
      confirmLabel: t('deletion.confirm.action'),
      cancelLabel: t('deletion.confirm.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate({});
    }
  }

  // After a lost response, `startAccountSync` still sees the deletion and signs out.
  const isDeleted = !deletion.isIdle && session.status === 'guest';
  if (isDeleted) {
    return (
      <Screen title={t('deletion.title')} background="card">
        <ScrollContent isFullBleed>
          <EmptyState
            icon="checkmark-circle"
            tone="green"
            title={t('deletion.done.title')}
            message={t('deletion.done.message')}
            action={{
              label: t('deletion.done.action'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
            }}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('deletion.title')}
      background="card"
      banner={<OfflineBanner reason={t('accounts.offline')} />}
      footer={
        session.user && (
          <>
            <ErrorNotice error={deletion.error} />
            <Button
              label={t('deletion.action')}
              variant="danger"
              icon="trash-outline"
              isLoading={deletion.isPending}
              isDisabled={!isOnline}
              onPress={confirmDeletion}
            />
          </>
        )
      }
    >
      <AccountGate message={t('deletion.signedOut')}>
        {user => <DeletionSummary user={user} />}
      </AccountGate>
    </Screen>
  );
}
