import { useMutation } from '@tanstack/react-query';
import { FormProvider } from 'react-hook-form';
import { profileSchema, type Profile } from '../../domain/accounts/forms';
import type { User } from '../../domain/accounts/user';
import { useDialogs } from '../../hooks/useDialogs';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRuntime } from '../../hooks/useRuntime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useFormatter } from '../../i18n/useFormatter';
import { updateUser } from '../../services/accounts';
import { ScreenGate } from '../common/AccountGate';
import { FormScreen } from '../common/FormScreen';
import { ProfileFields } from './ProfileFields';
import { useCloseWhenDone } from './useCloseWhenDone';

function ProfileForm({ user }: { user: User }) {
  const { t } = useFormatter();
  const { clients } = useRuntime();
  const { showToast } = useDialogs();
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
    <FormScreen
      title={t('accounts.menu.editProfile')}
      offlineReason={t('accounts.offline')}
      submitLabel={t('common.save')}
      formState={form.formState}
      mutation={update}
      onSubmit={form.handleSubmit(profile => update.mutate(profile))}
    >
      <FormProvider {...form}>
        <ProfileFields />
      </FormProvider>
    </FormScreen>
  );
}

export function EditProfileScreen() {
  const { t } = useFormatter();
  return (
    <ScreenGate title={t('accounts.menu.editProfile')}>
      {user => <ProfileForm user={user} />}
    </ScreenGate>
  );
}
