import { useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useDialogs } from '../../../hooks/useDialogs';
import { useFormatter } from '../../../i18n/useFormatter';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { CancellationSheet, type BlockedEdit } from './CancellationSheet';

/** Applies a save or deletion. One that would cancel bookings continues in `cancellationSheet`. */
export function useDepartureEdit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const { showToast } = useDialogs();
  const [blockedEdit, setBlockedEdit] = useState<BlockedEdit | null>(null);
  const [isFinished, setIsFinished] = useState(false);
  const { isDirty } = form.formState;

  // Leaving before the form's reset has rendered would raise the discard guard.
  useEffect(() => {
    if (isFinished && !isDirty) {
      navigation.goBack();
    }
  }, [isFinished, isDirty, navigation]);

  function finishEdit({ operation }: BlockedEdit) {
    showToast(t(operation === 'save' ? 'common.saved' : 'common.deleted'));
    form.reset(form.getValues());
    setIsFinished(true);
  }

  /** Resolves false when bookings block the edit. */
  async function applyEdit(
    operation: BlockedEdit['operation'],
    sendEdit: BlockedEdit['sendEdit'],
  ): Promise<boolean> {
    const { affectedBookings } = await sendEdit(undefined);
    if (affectedBookings.length > 0) {
      setBlockedEdit({ operation, sendEdit, affectedBookings });
    }
    return affectedBookings.length === 0;
  }

  return {
    applyEdit,
    cancellationSheet: blockedEdit && (
      <CancellationSheet
        edit={blockedEdit}
        onApplied={() => finishEdit(blockedEdit)}
        onClose={() => setBlockedEdit(null)}
      />
    ),
  };
}
