import type { z } from 'zod';

/** The region of Firestore, the Cloud Functions and the app's callable client. */
export const FUNCTIONS_REGION = 'asia-south1';

/** The interface of one callable, shared by the app and its Cloud Function. */
export interface CallableContract<
  Request extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> {
  /** The name under which `functions/src/index.ts` exports the function. */
  name: string;
  request: Request;
  response: Response;
}

export function defineContract<
  Request extends z.ZodType,
  Response extends z.ZodType,
>(
  contract: CallableContract<Request, Response>,
): CallableContract<Request, Response> {
  return contract;
}
