import { useMutation } from '@tanstack/react-query';
import { FormProvider } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormScrollView } from '../../components/form/FormScrollView';
import { ErrorNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { profileSchema, type Profile } from '../../domain/accounts/forms';
import type { User } from '../../domain/accounts/user';
import { useDialogs } from '../../hooks/useDialogs';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRuntime } from '../../hooks/useRuntime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useFormatter } from '../../i18n/useFormatter';
import { updateUser } from '../../services/accounts';
import { AccountGate } from '../common/AccountGate';
import { OfflineBanner } from '../common/OfflineBanner';
import { ProfileFields } from './ProfileFields';
import { useCloseWhenDone } from './useCloseWhenDone';

function ProfileForm({ user }: { user: User }) {
  const { t } = useFormatter();
  const { clients } = useRuntime();
  const { showToast } = useDialogs();
  const isOnline = useIsOnline();
  const form = useSchemaForm(profileSchema, {
    name: user.name,
    area: user.area,
  });
  const update = useMutation({
    mutationFn: (profile: Profile) => updateUser(clients, user.id, profile),
    onSuccess: () => showToast(t('accounts.profile.saved')),
  });
  useDiscardGuard(form.formState.isDirty && !update.isSuccess);
  useCloseWhenDone(update.isSuccess);

  return (
    <FormProvider {...form}>
      <FormScrollView submitCount={form.formState.submitCount}>
        <ProfileFields />
        <ErrorNotice error={update.error} />
        <Button
          label={t('common.save')}
          isLoading={update.isPending}
          isDisabled={!isOnline}
          onPress={form.handleSubmit(profile => update.mutate(profile))}
        />
      </FormScrollView>
    </FormProvider>
  );
}

export function EditProfileScreen() {
  const { t } = useFormatter();
  return (
    <Screen
      title={t('accounts.menu.editProfile')}
      background="card"
      banner={<OfflineBanner reason={t('accounts.offline')} />}
    >
      <AccountGate>{user => <ProfileForm user={user} />}</AccountGate>
    </Screen>
  );
}
