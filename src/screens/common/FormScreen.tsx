import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { FormScrollView } from '../../components/form/FormScrollView';
import { Column } from '../../components/Layout';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { hasErrorCode } from '../../domain/callables/AppError';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useFormatter } from '../../i18n/useFormatter';
import { OfflineBanner } from './OfflineBanner';

interface FormScreenProps {
  title: string;
  offlineReason: string;
  submitLabel: string;
  /** Disables the submit button and says why. */
  disabledReason?: string;
  /** Shown just above the submit button. */
  summary?: ReactNode;
  formState: { submitCount: number; isSubmitting: boolean };
  mutation: { error: unknown; isPending: boolean };
  onSubmit(): void;
  children: ReactNode;
}

/** The frame of a form whose one action needs a connection. */
export function FormScreen({
  title,
  offlineReason,
  submitLabel,
  disabledReason,
  summary,
  formState,
  mutation,
  onSubmit,
  children,
}: FormScreenProps) {
  const { t } = useFormatter();
  const isOnline = useIsOnline();
  return (
    <Screen
      title={title}
      background="card"
      banner={<OfflineBanner reason={offlineReason} />}
      footer={
        <Column gap="sm">
          {!!disabledReason && <Notice message={disabledReason} />}
          <ErrorNotice error={mutation.error} />
          {summary}
          <Button
            label={
              hasErrorCode(mutation.error, 'common.network')
                ? t('common.retry')
                : submitLabel
            }
            isLoading={formState.isSubmitting || mutation.isPending}
            isDisabled={!isOnline || !!disabledReason}
            onPress={onSubmit}
          />
        </Column>
      }
    >
      <FormScrollView submitCount={formState.submitCount}>
        {children}
      </FormScrollView>
    </Screen>
  );
}
