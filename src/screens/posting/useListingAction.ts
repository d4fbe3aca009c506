import { useMutation } from '@tanstack/react-query';
import { useDialogs } from '../../hooks/useDialogs';
import { useIsOnline } from '../../hooks/useIsOnline';
import { LISTING_QUERY_KEY } from '../../hooks/useListing';
import { useRuntime } from '../../hooks/useRuntime';
import type { Confirmation } from '../../stores/dialogStore';

export interface ListingAction {
  name: 'pause' | 'resume' | 'withdraw' | 'delete';
  listingId: string;
  confirmation?: Confirmation;
  successMessage: string;
  sendRequest(): Promise<unknown>;
}

/** Runs one action of a list's cards at a time, and reports its outcome in a toast. */
export function useListingAction() {
  const { queryClient } = useRuntime();
  const { showToast, showError, requestConfirmation } = useDialogs();
  const isOnline = useIsOnline();
  const mutation = useMutation({
    mutationFn: (action: ListingAction) => action.sendRequest(),
    onSuccess: (_result, action) => showToast(action.successMessage),
    onError: showError,
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: [LISTING_QUERY_KEY] });
    },
  });

  async function runAction(action: ListingAction) {
    if (
      !action.confirmation ||
      (await requestConfirmation(action.confirmation))
    ) {
      mutation.mutate(action);
    }
  }

  return function getButtonProps(action: ListingAction) {
    return {
      onPress: () => runAction(action),
      isLoading:
        mutation.isPending &&
        mutation.variables.listingId === action.listingId &&
        mutation.variables.name === action.name,
      isDisabled: !isOnline || mutation.isPending,
    };
  };
}

export type GetActionButtonProps = ReturnType<typeof useListingAction>;
