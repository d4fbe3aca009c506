import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { ErrorNotice } from '../../../components/Notice';
import { ScrollContent } from '../../../components/ScrollContent';
import {
  CODE_LENGTH,
  type CodeDelivery,
  type CodeSubmission,
} from '../../../domain/accounts/phoneCode';
import { hasErrorCode } from '../../../domain/callables/AppError';
import { useDialogs } from '../../../hooks/useDialogs';
import { useRequestId } from '../../../hooks/useRequestId';
import { useFormatter } from '../../../i18n/useFormatter';
import { AuthHeading } from '../AuthLayout';
import { CodeField } from './CodeField';
import { useCountdown } from './useCountdown';

interface CodeFormProps {
  phone: string;
  /** The response to the request that sent the first code. */
  delivery: CodeDelivery;
  resendCode(): Promise<CodeDelivery>;
  /** After it resolves, the form shows progress until its parent removes it. */
  submitCode(submission: CodeSubmission): Promise<unknown>;
  onChangePhone?(): void;
}

export function CodeForm({
  phone,
  delivery,
  resendCode,
  submitCode,
  onChangePhone,
}: CodeFormProps) {
  const { t, formatPhone } = useFormatter();
  const { showToast } = useDialogs();
  const requestId = useRequestId();
  const [code, setCode] = useState('');
  const { remainingSeconds, restartCountdown } = useCountdown(
    delivery.resendDelayMs,
  );

  const submission = useMutation({
    mutationFn: (enteredCode: string) =>
      submitCode({ code: enteredCode, requestId }),
  });
  const resend = useMutation({
    mutationFn: () => resendCode(),
    onMutate: submission.reset,
    onSuccess({ resendDelayMs }) {
      setCode('');
      restartCountdown(resendDelayMs);
      showToast(t('accounts.code.resent'));
    },
  });
  const isSubmitting = submission.isPending || submission.isSuccess;

  function changeCode(newCode: string) {
    if (isSubmitting || newCode === code) {
      return;
    }
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) {
      submission.mutate(newCode);
    } else {
      submission.reset();
    }
  }

  return (
    <ScrollContent>
      <Column>
        <AuthHeading
          title={t('accounts.code.title')}
          message={t('accounts.code.sentTo', { phone: formatPhone(phone) })}
        />
        {onChangePhone && (
          <Button
            label={t('accounts.code.changePhone')}
            variant="link"
            isCompact
            onPress={onChangePhone}
          />
        )}
      </Column>
      <CodeField
        code={code}
        isInvalid={hasErrorCode(submission.error, 'accounts.wrongCode')}
        onChange={changeCode}
      />
      <ErrorNotice error={submission.error ?? resend.error} />
      {remainingSeconds > 0 ? (
        <AppText variant="small" color="textCaption" align="center">
          {t('accounts.code.resendIn', { count: remainingSeconds })}
        </AppText>
      ) : (
        <Button
          label={t('accounts.code.resend')}
          variant="secondary"
          icon="refresh"
          isLoading={resend.isPending}
          isDisabled={isSubmitting}
          onPress={resend.mutate}
        />
      )}
      <Button
        label={t('accounts.continue')}
        isLoading={isSubmitting}
        isDisabled={code.length < CODE_LENGTH}
        onPress={() => submission.mutate(code)}
      />
      {resend.isSuccess && (
        <AppText variant="caption" color="textCaption" align="center">
          {t('accounts.code.deliveryHint')}
        </AppText>
      )}
    </ScrollContent>
  );
}
