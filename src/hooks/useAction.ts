import type { Confirmation } from '../stores/dialogStore';
import { useDialogs } from './useDialogs';

interface Mutation<Payload> {
  mutateAsync(payload: Payload): Promise<unknown>;
  isPending: boolean;
}

/** A write without a form: it asks first when given a `confirmation`, and reports its outcome in a toast. */
export function useAction<Payload>(
  { mutateAsync, isPending }: Mutation<Payload>,
  successMessage: string,
) {
  const { requestConfirmation, showError, showToast } = useDialogs();

  async function performAction(
    payload: Payload,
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
