import { z } from 'zod';
import { toAsciiDigits } from '../text/digits';
import { MINUTE_MS } from '../time/dhakaTime';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 5 * MINUTE_MS;
export const RESEND_DELAY_MS = MINUTE_MS;
export const MAX_CODE_ATTEMPT_COUNT = 5;

/** Returns the ASCII digits of a typed code or of a pasted SMS. */
export function normalizeCode(text: string): string {
  return toAsciiDigits(text).replace(/\D/g, '');
}

export const codeSchema = z
  .string()
  .overwrite(normalizeCode)
  .refine(code => code.length === CODE_LENGTH, {
    params: { messageKey: 'accounts.code.incomplete' },
  });

export const codeSubmissionSchema = z.object({
  code: codeSchema,
  /** A used code is accepted again only with the same `requestId`, after a lost response. */
  requestId: z.uuid(),
});

export type CodeSubmission = z.infer<typeof codeSubmissionSchema>;

/** Holds a duration and not an instant, because the phone's clock may be wrong. */
export const codeDeliverySchema = z.object({ resendDelayMs: z.number() });

export type CodeDelivery = z.infer<typeof codeDeliverySchema>;
