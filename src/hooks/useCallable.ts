import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationOptions,
} from '@tanstack/react-query';
import type { z } from 'zod';
import type { CallableContract } from '../domain/callables/contract';
import { invokeCallable } from '../services/callables';
import { useRuntime } from './useRuntime';

/** Reads through a callable. A null `payload` pauses the query. Its key starts with `contract.name`. */
export function useCallableQuery<
  Request extends z.ZodType,
  Response extends z.ZodType,
>(
  contract: CallableContract<Request, Response>,
  payload: z.input<Request> | null,
  cacheOptions?: { staleTime: number; gcTime: number },
) {
  const { clients } = useRuntime();
  return useQuery({
    ...cacheOptions,
    queryKey: [contract.name, payload],
    queryFn:
      payload === null
        ? skipToken
        : () => invokeCallable(clients, contract, payload),
  });
}

interface CallableMutationOptions<Payload, Result> extends Pick<
  UseMutationOptions<Result, Error, Payload>,
  'onError'
> {
  /** The callables whose cached results this write outdates. */
  invalidates?: CallableContract[];
  onSuccess?(result: Result, payload: Payload): void;
}

/** Writes through a callable. */
export function useCallableMutation<
  Request extends z.ZodType,
  Response extends z.ZodType,
>(
  contract: CallableContract<Request, Response>,
  {
    invalidates = [],
    ...callbacks
  }: CallableMutationOptions<z.input<Request>, z.output<Response>> = {},
) {
  const { clients, queryClient } = useRuntime();
  return useMutation({
    ...callbacks,
    mutationFn: (payload: z.input<Request>) =>
      invokeCallable(clients, contract, payload),
    // A failure also invalidates: the write may have committed, or the screen may be outdated.
    onSettled() {
      invalidates.forEach(({ name }) =>
        queryClient.invalidateQueries({ queryKey: [name] }),
      );
    },
  });
}
