import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useDiscardConfirmation } from '../../hooks/useDiscardGuard';
import { ConfirmationSheet } from './ConfirmationSheet';
import { ReasonFields, useReasonForm } from './ReasonFields';

interface ReasonSheetProps {
  title: string;
  /** Says what will happen, and who reads the reason. */
  message?: string;
  /** Translated reasons. */
  presets: readonly string[];
  submitLabel: string;
  /** The sheet closes when this resolves. When it rejects, the sheet shows the error and keeps its input. */
  onSubmit(reason: string): Promise<unknown>;
  onClose(): void;
  /** Shown above the presets. */
  children?: ReactNode;
}

/** Asks for the reason of a rejection, decline, cancellation or report. */
export function ReasonSheet({
  title,
  message,
  presets,
  submitLabel,
  onSubmit,
  onClose,
  children,
}: ReasonSheetProps) {
  const { control, handleSubmit, getValues } = useReasonForm();
  const discardConfirmation = useDiscardConfirmation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const submission = useMutation({
    mutationFn: (reason: string) => onSubmit(reason),
    onSuccess: () => onClose(),
  });

  function requestClose() {
    if (getValues('details').trim() === '') {
      onClose();
    } else {
      setIsConfirmingDiscard(true);
    }
  }

  return (
    <Sheet title={title} onClose={requestClose}>
      {!!message && (
        <AppText variant="small" color="textSecondary">
          {message}
        </AppText>
      )}
      {children}
      <ReasonFields control={control} presets={presets} />
      <ErrorNotice error={submission.error} />
      <Button
        label={submitLabel}
        variant="danger"
        isLoading={submission.isPending}
        onPress={handleSubmit(({ reason }) => submission.mutate(reason))}
      />
      {isConfirmingDiscard && (
        <ConfirmationSheet
          {...discardConfirmation}
          onAnswer={isConfirmed =>
            isConfirmed ? onClose() : setIsConfirmingDiscard(false)
          }
        />
      )}
    </Sheet>
  );
}
