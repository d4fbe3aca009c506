import { useMutation } from '@tanstack/react-query';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { LISTING_QUERY_KEY } from '../../hooks/useListing';
import { useRuntime } from '../../hooks/useRuntime';
import type { Confirmation } from '../../stores/dialogStore';

interface ListingAction {
  confirmation?: Confirmation;
  successMessage: string;
  sendRequest(): Promise<unknown>;
}

/** Returns the props of a button that changes a listing. Key its card, because list rows are recycled. */
export function useListingAction({
  confirmation,
  successMessage,
  sendRequest,
}: ListingAction) {
  const { queryClient } = useRuntime();
  const isOnline = useIsOnline();
  const mutation = useMutation({
    mutationFn: sendRequest,
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: [LISTING_QUERY_KEY] });
    },
  });
  const { performAction, isPending } = useAction(mutation, successMessage);
  return {
    onPress: () => performAction(undefined, confirmation),
    isLoading: isPending,
    isDisabled: !isOnline,
  };
}
