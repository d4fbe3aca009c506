import type { z } from 'zod';

/** The region of Firestore, the Cloud Functions and the app's callable client. */
export const FUNCTIONS_REGION = 'asia-south1';

/**
 * The deployed function that serves a callable. Callables share `api`, so that
 * a district's light traffic keeps one instance warm. `photoApi` has more memory.
 */
export type Endpoint = 'api' | 'photoApi';

/** The interface of one callable, shared by the app and the server. */
export interface CallableContract<
  Request extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> {
  name: string;
  endpoint: Endpoint;
  request: Request;
  /** The server strips every field that this schema does not list. */
  response: Response;
}

export function defineContract<
  Request extends z.ZodType,
  Response extends z.ZodType,
>(contract: {
  name: string;
  endpoint?: Endpoint;
  request: Request;
  response: Response;
}): CallableContract<Request, Response> {
  return { endpoint: 'api', ...contract };
}
