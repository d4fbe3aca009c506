import type { z } from 'zod';
import type { CallableContract } from '../domain/callables/contract';
import { useAction } from './useAction';
import { useCallableMutation } from './useCallable';

interface CallableActionOptions {
  successMessage: string;
  /** The callables whose cached results this write outdates. */
  invalidates?: CallableContract[];
}

/** `useAction` for a write through a callable. */
export function useCallableAction<Request extends z.ZodType>(
  contract: CallableContract<Request>,
  { successMessage, invalidates }: CallableActionOptions,
) {
  const mutation = useCallableMutation(contract, { invalidates });
  return useAction<z.input<Request>>(mutation, successMessage);
}
