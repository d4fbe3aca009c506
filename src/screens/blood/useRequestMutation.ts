import type { z } from 'zod';
import {
  getBloodRequestContract,
  listBloodRequestsContract,
} from '../../domain/blood/contracts';
import type { CallableContract } from '../../domain/callables/contract';
import { useCallableMutation } from '../../hooks/useCallable';
import { useDialogs } from '../../hooks/useDialogs';
import type { Confirmation } from '../../stores/dialogStore';

/** The callables whose results contain blood requests. */
export const REQUEST_CONTRACTS = [
  getBloodRequestContract,
  listBloodRequestsContract,
];

/** Changes a blood request once the user has confirmed, and reports the outcome in a toast. */
export function useRequestMutation<Request extends z.ZodType>(
  contract: CallableContract<Request>,
  successMessage: string,
) {
  const { requestConfirmation, showError, showToast } = useDialogs();
  const { mutate, isPending } = useCallableMutation(contract, {
    invalidates: REQUEST_CONTRACTS,
    onSuccess: () => showToast(successMessage),
    onError: showError,
  });

  async function confirmMutation(
    payload: z.input<Request>,
    confirmation: Confirmation,
  ) {
    if (await requestConfirmation(confirmation)) {
      mutate(payload);
    }
  }

  return { confirmMutation, isPending };
}
