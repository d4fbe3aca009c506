import { FirebaseError } from 'firebase/app';
import { z } from 'zod';
import { AppError } from '../domain/callables/AppError';
import type { ErrorCode } from '../domain/callables/errorCodes';

const REQUEST_TIMEOUT_MS = 20_000;

const serverDetailsSchema = z.object({
  details: z.object({
    code: z.string(),
    params: z.record(z.string(), z.union([z.string(), z.number()])),
  }),
});

const ERROR_CODES_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  unavailable: 'common.network',
  'deadline-exceeded': 'common.network',
  'permission-denied': 'common.permissionDenied',
  'not-found': 'common.notFound',
  unauthenticated: 'common.signInRequired',
  'auth/network-request-failed': 'common.network',
  'functions/deadline-exceeded': 'common.network',
  'functions/unavailable': 'common.network',
  // The Functions SDK reports a failed HTTP request as `internal`.
  'functions/internal': 'common.network',
  'functions/unauthenticated': 'common.signInRequired',
};

/** Converts any rejection of the Firebase SDK to an error that the app can translate. */
export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) {
    return error;
  }
  if (!(error instanceof FirebaseError)) {
    return new AppError('common.unexpected', String(error));
  }
  const details = serverDetailsSchema.safeParse(error).data?.details;
  if (details) {
    return new AppError(
      details.code as ErrorCode,
      error.message,
      details.params,
    );
  }
  return new AppError(
    ERROR_CODES_BY_FIREBASE_CODE[error.code] ?? 'common.unexpected',
    error.message,
  );
}

/**
 * Awaits a Firestore read or write and rejects with an `AppError`. Offline, a
 * write stays pending and may still commit after the timeout, so it must be idempotent.
 */
export function awaitRequest<Result>(
  request: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(
          new AppError(
            'common.network',
            `request timed out after ${REQUEST_TIMEOUT_MS} ms`,
          ),
        ),
      REQUEST_TIMEOUT_MS,
    );
    request
      .then(resolve, error => reject(toAppError(error)))
      .finally(() => clearTimeout(timer));
  });
}
