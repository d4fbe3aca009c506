import { z } from 'zod';
import type { Credentials } from '../../../../src/domain/accounts/forms';
import { AppError } from '../../../../src/domain/callables/AppError';
import type { ErrorCode } from '../../../../src/domain/callables/errorCodes';
import { db } from '../../core/admin';
import { createKeyedHash } from '../../core/hashes';
import { consumeQuota, type Quota } from '../../core/quotas';
import { readAuthApiSettings } from '../../core/settings';

const REQUEST_TIMEOUT_MS = 10_000;

export const PASSWORD_QUOTA: Quota = {
  name: 'passwordAttempts',
  limit: 5,
  window: 'hour',
};

const responseSchema = z.union([
  z.object({ localId: z.string() }),
  z.object({ error: z.object({ message: z.string() }) }),
]);

const ERROR_CODES_BY_REASON: Record<string, ErrorCode> = {
  INVALID_LOGIN_CREDENTIALS: 'accounts.wrongCredentials',
  INVALID_PASSWORD: 'accounts.wrongCredentials',
  EMAIL_NOT_FOUND: 'accounts.wrongCredentials',
  USER_DISABLED: 'accounts.accountDeleted',
  TOO_MANY_ATTEMPTS_TRY_LATER: 'accounts.tooManyRequests',
};

/** `message` has the form `REASON` or `REASON : details`. */
function toSignInError(message: string): Error {
  const [reason = ''] = message.split(' ');
  const errorCode = ERROR_CODES_BY_REASON[reason];
  return errorCode
    ? new AppError(errorCode, 'credentials were refused')
    : new Error(`signInWithPassword failed: ${message}`);
}

/** Resolves the account's uid. The Admin SDK cannot check a password, so this calls the Auth REST API. */
export async function verifyPassword(
  { email, password }: Credentials,
  now: number,
): Promise<string> {
  const { AUTH_API_KEY, AUTH_API_URL } = readAuthApiSettings();
  await db.runTransaction(transaction =>
    consumeQuota(
      transaction,
      PASSWORD_QUOTA,
      createKeyedHash('email', email),
      now,
    ),
  );
  const response = await fetch(
    `${AUTH_API_URL}/v1/accounts:signInWithPassword?key=${AUTH_API_KEY}`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ email, password, returnSecureToken: true }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    },
  );
  const result = responseSchema.parse(await response.json());
  if ('error' in result) {
    throw toSignInError(result.error.message);
  }
  return result.localId;
}
