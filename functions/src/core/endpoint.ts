import {
  HttpsError,
  onCall,
  type CallableOptions,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import { z } from 'zod';
import { AppError } from '../../../src/domain/callables/AppError';
import type { ErrorCode } from '../../../src/domain/callables/errorCodes';
import type { Callable } from './callable';

const envelopeSchema = z.object({ name: z.string(), payload: z.unknown() });

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  'common.invalidRequest': 'invalid-argument',
  'common.signInRequired': 'unauthenticated',
  'common.permissionDenied': 'permission-denied',
  'common.accountSuspended': 'permission-denied',
  'common.notFound': 'not-found',
  'common.dailyLimit': 'resource-exhausted',
  'common.hourlyLimit': 'resource-exhausted',
};

function toHttpsError({ code, message, params }: AppError): HttpsError {
  return new HttpsError(
    STATUS_BY_ERROR_CODE[code] ?? 'failed-precondition',
    message,
    { code, params },
  );
}

/** Creates the Cloud Function that routes `{ name, payload }` to one of `callables`. */
export function createEndpoint(
  callables: Callable[],
  options: CallableOptions,
) {
  const callablesByName = new Map(
    callables.map(callable => [callable.contract.name, callable]),
  );

  return onCall<unknown>(options, async request => {
    try {
      const envelope = envelopeSchema.safeParse(request.data).data;
      const callable = envelope && callablesByName.get(envelope.name);
      if (!callable) {
        throw new AppError(
          'common.invalidRequest',
          'data.name is not the name of a callable',
        );
      }
      return await callable.run(
        envelope.payload,
        request.auth?.uid ?? null,
        Date.now(),
      );
    } catch (error) {
      throw error instanceof AppError ? toHttpsError(error) : error;
    }
  });
}
