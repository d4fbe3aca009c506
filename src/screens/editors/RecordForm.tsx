import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/Notice';
import type { ReferenceCollection } from '../../domain/reference/collections';
import {
  referenceContracts,
  type EditorContracts,
} from '../../domain/reference/contracts';
import { useDialogs } from '../../hooks/useDialogs';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRuntime } from '../../hooks/useRuntime';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { invokeCallable } from '../../services/callables';
import { FormScreen } from '../common/FormScreen';
import type { EditTarget } from './RecordLoader';

/** Resolves false when the moderator cancelled a further step, which keeps the form open. */
type WriteResult = Promise<unknown>;

interface RecordFormProps<Input extends FieldValues, Output> {
  target: EditTarget<ReferenceCollection>;
  /** Its output is the record to save, unless `onSave` is set. */
  form: UseFormReturn<Input, unknown, Output>;
  /** Says what a deletion removes. */
  deleteMessage?: string;
  /** Replaces the call of the collection's save callable. */
  onSave?(values: Output): WriteResult;
  /** Replaces the call of the collection's delete callable. */
  onDelete?(): WriteResult;
  children: ReactNode;
}

/** The frame of a reference record's fields: save, delete and the discard guard. */
export function RecordForm<Input extends FieldValues, Output>({
  target,
  form,
  deleteMessage,
  onSave,
  onDelete,
  children,
}: RecordFormProps<Input, Output>) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const { clients } = useRuntime();
  const { showToast, requestConfirmation } = useDialogs();
  const isOnline = useIsOnline();
  const { allowExit } = useDiscardGuard(form.formState.isDirty);
  const contracts: EditorContracts<unknown> =
    referenceContracts[target.collection];

  function closeAfterWrite(result: unknown, message: string) {
    if (result !== false) {
      allowExit();
      showToast(message);
      navigation.goBack();
    }
  }

  const saving = useMutation({
    mutationFn: (record: Output) =>
      onSave?.(record) ?? invokeCallable(clients, contracts.save, { record }),
  });
  const deletion = useMutation({
    mutationFn: () =>
      onDelete?.() ??
      invokeCallable(clients, contracts.delete, { id: target.id }),
  });

  // A callback passed to `mutate` does not run once the screen has closed.
  const saveRecord = form.handleSubmit(values => {
    deletion.reset();
    saving.mutate(values, {
      onSuccess: result => closeAfterWrite(result, t('common.saved')),
    });
  });

  async function deleteRecord() {
    const isConfirmed = await requestConfirmation({
      title: t('moderation.editor.deleteTitle'),
      message: deleteMessage ?? t('moderation.editor.deleteMessage'),
      confirmLabel: t('moderation.editor.confirmDelete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      saving.reset();
      deletion.mutate(undefined, {
        onSuccess: result => closeAfterWrite(result, t('common.deleted')),
      });
    }
  }

  return (
    <FormScreen
      title={target.title}
      offlineReason={t('moderation.editor.offline')}
      submitLabel={t('common.save')}
      summary={<ErrorNotice error={deletion.error} />}
      formState={form.formState}
      mutation={{
        error: saving.error,
        isPending: saving.isPending || deletion.isPending,
      }}
      onSubmit={saveRecord}
    >
      {children}
      {target.record && (
        <Button
          label={t('common.delete')}
          icon="trash-outline"
          variant="dangerLink"
          isLoading={deletion.isPending}
          isDisabled={!isOnline || saving.isPending}
          onPress={deleteRecord}
        />
      )}
    </FormScreen>
  );
}
