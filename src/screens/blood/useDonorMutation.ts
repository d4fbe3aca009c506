import { useMutation } from '@tanstack/react-query';
import { searchDonorsContract } from '../../domain/blood/contracts';
import { useRuntime } from '../../hooks/useRuntime';
import type { FirebaseClients } from '../../services/firebaseClients';

/** Runs a write to the user's donor profile, which outdates the cached search results. */
export function useDonorMutation<Input>(
  writeProfile: (clients: FirebaseClients, input: Input) => Promise<void>,
) {
  const { clients, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (input: Input) => writeProfile(clients, input),
    onSettled() {
      void queryClient.invalidateQueries({
        queryKey: [searchDonorsContract.name],
      });
    },
  });
}
