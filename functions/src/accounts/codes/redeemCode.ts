import {
  MAX_CODE_ATTEMPT_COUNT,
  type CodeSubmission,
} from '../../../../src/domain/accounts/phoneCode';
import { AppError } from '../../../../src/domain/callables/AppError';
import { toDocumentData } from '../../../../src/domain/documents/timestamps';
import { db } from '../../core/admin';
import { toRecord } from '../../core/documents';
import { createKeyedHash } from '../../core/hashes';
import {
  getCodeReference,
  hashCode,
  type CodeScope,
  type StoredCode,
} from './storedCode';

function assertRedeemable(
  storedCode: StoredCode | null,
  redemptionHash: string,
  now: number,
): asserts storedCode is StoredCode {
  const isUsed =
    !!storedCode?.redemptionHash &&
    storedCode.redemptionHash !== redemptionHash;
  if (!storedCode?.codeHash || storedCode.expiresAt <= now || isUsed) {
    throw new AppError('accounts.codeExpired', 'phone has no valid code');
  }
  if (storedCode.failedAttemptCount >= MAX_CODE_ATTEMPT_COUNT) {
    throw new AppError(
      'accounts.codeLocked',
      `code allows ${MAX_CODE_ATTEMPT_COUNT} attempts`,
    );
  }
}

/** Marks the code of `scope` as used, or counts a failed attempt and rejects. */
export async function redeemCode(
  scope: CodeScope,
  { code, requestId }: CodeSubmission,
  now: number,
): Promise<void> {
  const reference = getCodeReference(scope.phone);
  const redemptionHash = createKeyedHash('redemption', requestId);

  // The mismatch is returned, because throwing it would roll back the attempt count.
  const mismatchError = await db.runTransaction(async transaction => {
    const storedCode = toRecord<StoredCode>(await transaction.get(reference));
    assertRedeemable(storedCode, redemptionHash, now);
    if (storedCode.codeHash === hashCode(scope, code)) {
      transaction.update(
        reference,
        toDocumentData({ redemptionHash, resendAt: now }),
      );
      return null;
    }
    const failedAttemptCount = storedCode.failedAttemptCount + 1;
    transaction.update(reference, { failedAttemptCount });
    return new AppError('accounts.wrongCode', 'code does not match', {
      count: MAX_CODE_ATTEMPT_COUNT - failedAttemptCount,
    });
  });
  if (mismatchError) {
    throw mismatchError;
  }
}
