import { FormProvider } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { FormScrollView } from '../../../components/form/FormScrollView';
import { ErrorNotice } from '../../../components/Notice';
import { registerAccountContract } from '../../../domain/accounts/contracts';
import { registrationSchema } from '../../../domain/accounts/forms';
import { useCallableMutation } from '../../../hooks/useCallable';
import { useDialogs } from '../../../hooks/useDialogs';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useCurrentAreaId } from '../../../hooks/useLocation';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useFormatter } from '../../../i18n/useFormatter';
import { signOutUser } from '../../../services/accounts';
import { AuthHeading } from '../AuthLayout';
import { ProfileFields } from '../ProfileFields';
import { TermsField } from './TermsField';

export function RegistrationForm() {
  const { t, language } = useFormatter();
  const { clients, queryClient } = useRuntime();
  const { showToast, showError } = useDialogs();
  const form = useSchemaForm(registrationSchema, {
    name: '',
    area: useCurrentAreaId() ?? undefined,
    hasAcceptedTerms: false,
  });
  const registration = useCallableMutation(registerAccountContract, {
    onSuccess() {
      showToast(t('accounts.registration.done'));
      // Until now, the server answered this uid as a guest.
      void queryClient.invalidateQueries();
    },
  });
  useDiscardGuard(form.formState.isDirty);

  return (
    <FormProvider {...form}>
      <FormScrollView submitCount={form.formState.submitCount}>
        <AuthHeading
          title={t('accounts.registration.title')}
          message={t('accounts.registration.message')}
        />
        <ProfileFields />
        <TermsField />
        <ErrorNotice error={registration.error} />
        <Button
          label={t('accounts.registration.action')}
          isLoading={registration.isPending || registration.isSuccess}
          onPress={form.handleSubmit(values =>
            registration.mutate({ ...values, language }),
          )}
        />
        <Button
          label={t('accounts.registration.restart')}
          variant="link"
          isCompact
          onPress={() => signOutUser(clients).catch(showError)}
        />
      </FormScrollView>
    </FormProvider>
  );
}
