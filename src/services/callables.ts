import { httpsCallable } from 'firebase/functions';
import type { z } from 'zod';
import type { CallableContract, Endpoint } from '../domain/callables/contract';
import { toAppError } from './errors';
import type { FirebaseClients } from './firebaseClients';

const TIMEOUTS_MS: Record<Endpoint, number> = {
  api: 30_000,
  photoApi: 120_000,
};

/** Rejects with an `AppError`. */
export async function invokeCallable<
  Request extends z.ZodType,
  Response extends z.ZodType,
>(
  { functions }: FirebaseClients,
  { name, endpoint }: CallableContract<Request, Response>,
  payload: z.input<Request>,
): Promise<z.output<Response>> {
  const callable = httpsCallable<unknown, z.output<Response>>(
    functions,
    endpoint,
    { timeout: TIMEOUTS_MS[endpoint] },
  );
  try {
    // The SDK encodes undefined as null, which an optional field rejects. JSON omits it.
    return (await callable(JSON.parse(JSON.stringify({ name, payload })))).data;
  } catch (error) {
    throw toAppError(error);
  }
}
