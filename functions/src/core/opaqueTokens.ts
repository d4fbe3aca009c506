import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { z } from 'zod';
import { AppError } from '../../../src/domain/callables/AppError';
import { createKeyedHash } from './hashes';

const ALGORITHM = 'aes-256-gcm';
const IV_LENGTH = 12;
const AUTH_TAG_LENGTH = 16;

/** Encrypts a value, such as a uid, that a client must send back but may not read or forge. */
export function createTokenCodec<Value>(
  purpose: string,
  schema: z.ZodType<Value>,
) {
  const deriveKey = () => Buffer.from(createKeyedHash('token', purpose), 'hex');

  function encode(value: Value): string {
    const iv = randomBytes(IV_LENGTH);
    const cipher = createCipheriv(ALGORITHM, deriveKey(), iv);
    return Buffer.concat([
      iv,
      cipher.update(JSON.stringify(value)),
      cipher.final(),
      cipher.getAuthTag(),
    ]).toString('base64url');
  }

  function decode(token: string): Value {
    const key = deriveKey();
    const bytes = Buffer.from(token, 'base64url');
    try {
      const decipher = createDecipheriv(
        ALGORITHM,
        key,
        bytes.subarray(0, IV_LENGTH),
        { authTagLength: AUTH_TAG_LENGTH },
      ).setAuthTag(bytes.subarray(-AUTH_TAG_LENGTH));
      const plaintext = Buffer.concat([
        decipher.update(bytes.subarray(IV_LENGTH, -AUTH_TAG_LENGTH)),
        decipher.final(),
      ]);
      return schema.parse(JSON.parse(plaintext.toString()));
    } catch {
      throw new AppError(
        'common.invalidRequest',
        `${purpose} is not a token that the server issued`,
      );
    }
  }

  return { encode, decode };
}
