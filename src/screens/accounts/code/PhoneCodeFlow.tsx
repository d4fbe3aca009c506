import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { FormScrollView } from '../../../components/form/FormScrollView';
import { TextField } from '../../../components/form/TextField';
import { ErrorNotice } from '../../../components/Notice';
import { createNewPhoneSchema } from '../../../domain/accounts/forms';
import type {
  CodeDelivery,
  CodeSubmission,
} from '../../../domain/accounts/phoneCode';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useFormatter } from '../../../i18n/useFormatter';
import { AuthHeading } from '../AuthLayout';
import { CodeForm } from './CodeForm';

interface PhoneCodeFlowProps {
  title: string;
  message: string;
  /** The account's confirmed number, which the form refuses. */
  currentPhone?: string | null;
  requestCode(phone: string): Promise<CodeDelivery>;
  submitCode(submission: CodeSubmission & { phone: string }): Promise<unknown>;
  /** Shown below the number form. */
  children?: ReactNode;
}

/** Asks for a number and then for the code sent to it. Going back keeps the number. */
export function PhoneCodeFlow({
  title,
  message,
  currentPhone = null,
  requestCode,
  submitCode,
  children,
}: PhoneCodeFlowProps) {
  const { t } = useFormatter();
  const { control, formState, handleSubmit } = useSchemaForm(
    createNewPhoneSchema(currentPhone),
    { phone: '' },
  );
  const request = useMutation({
    mutationFn: (phone: string) => requestCode(phone),
  });
  const submitPhone = handleSubmit(({ phone }) => request.mutate(phone));
  usePreventRemove(request.isSuccess, request.reset);

  if (request.isSuccess) {
    const phone = request.variables;
    return (
      <CodeForm
        phone={phone}
        delivery={request.data}
        resendCode={() => requestCode(phone)}
        submitCode={submission => submitCode({ ...submission, phone })}
        onChangePhone={request.reset}
      />
    );
  }
  return (
    <FormScrollView submitCount={formState.submitCount}>
      <AuthHeading title={title} message={message} />
      <TextField
        control={control}
        name="phone"
        label={t('accounts.phone.label')}
        hint={t('accounts.phone.hint')}
        placeholder={t('accounts.phone.placeholder')}
        icon="call-outline"
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={submitPhone}
      />
      <ErrorNotice error={request.error} />
      <Button
        label={t('accounts.phone.sendCode')}
        isLoading={request.isPending}
        onPress={submitPhone}
      />
      {children}
    </FormScrollView>
  );
}
