import type { z } from 'zod';
import type { CallableContract } from '../domain/callables/contract';
import type { Confirmation } from '../stores/dialogStore';
import { useCallableMutation } from './useCallable';
import { useDialogs } from './useDialogs';

interface CallableActionOptions {
  successMessage: string;
  /** The callables whose cached results this write outdates. */
  invalidates?: CallableContract[];
}

/** A write without a form: it asks first when given a `confirmation`, and reports its outcome in a toast. */
export function useCallableAction<Request extends z.ZodType>(
  contract: CallableContract<Request>,
  { successMessage, invalidates }: CallableActionOptions,
) {
  const { requestConfirmation, showError, showToast } = useDialogs();
  const { mutateAsync, isPending } = useCallableMutation(contract, {
    invalidates,
  });

  async function performAction(
    payload: z.input<Request>,
    confirmation?: Confirmation,
  ): Promise<void> {
    if (!confirmation || (await requestConfirmation(confirmation))) {
      await mutateAsync(payload).then(
        () => showToast(successMessage),
        showError,
      );
    }
  }

  return { performAction, isPending };
}
