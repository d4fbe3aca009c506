import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import {
  credentialsSchema,
  phoneFormSchema,
} from '../../../../src/domain/accounts/forms';
import { codeSubmissionSchema } from '../../../../src/domain/accounts/phoneCode';
import { AppError } from '../../../../src/domain/callables/AppError';
import type { Formatter } from '../../../../src/i18n/formatter';
import { translateIssue } from '../../../../src/i18n/translateIssue';
import { redeemCode } from '../../accounts/codes/redeemCode';
import { sendCode } from '../../accounts/codes/sendCode';
import { findUidByPhone } from '../../accounts/phoneIndex';
import { requestDeletion } from '../requestDeletion';
import type { PageState } from './pageState';
import { verifyPassword } from './verifyPassword';

const formSchema = z.looseObject({
  intent: z.enum(['requestCode', 'deleteWithCode', 'deleteWithPassword']),
  phone: z.string().optional(),
  email: z.string().optional(),
});

type Form = z.infer<typeof formSchema>;

const FORM_STEPS: Record<Form['intent'], PageState['step']> = {
  requestCode: 'phone',
  deleteWithCode: 'code',
  deleteWithPassword: 'email',
};

/** Its message is already translated. */
class FieldError extends Error {}

async function runIntent(
  form: Form,
  { t, language }: Formatter,
  now: number,
): Promise<PageState> {
  function parseFields<Fields>(schema: z.ZodType<Fields>): Fields {
    const result = schema.safeParse(form, {
      error: issue => translateIssue(issue, t),
    });
    if (!result.success) {
      throw new FieldError(result.error.issues[0]?.message);
    }
    return result.data;
  }

  switch (form.intent) {
    case 'requestCode': {
      const { phone } = parseFields(phoneFormSchema);
      await sendCode({ phone, purpose: 'deleteAccount' }, language, now);
      return { step: 'code', phone };
    }
    case 'deleteWithCode': {
      const { phone } = parseFields(phoneFormSchema);
      const submission = parseFields(codeSubmissionSchema);
      await redeemCode({ phone, purpose: 'deleteAccount' }, submission, now);
      const uid = await findUidByPhone(phone);
      if (!uid) {
        throw new AppError('deletion.accountNotFound', 'phone has no account');
      }
      await requestDeletion(uid, now);
      return { step: 'done' };
    }
    case 'deleteWithPassword': {
      const uid = await verifyPassword(parseFields(credentialsSchema), now);
      await requestDeletion(uid, now);
      return { step: 'done' };
    }
  }
}

function getErrorMessage(error: unknown, { formatError }: Formatter): string {
  if (error instanceof FieldError) {
    return error.message;
  }
  if (!(error instanceof AppError)) {
    logger.error('deletion page request failed', error);
  }
  return formatError(error);
}

/** Handles a posted form and resolves the next state. A failure shows the same form with its input. */
export async function submitForm(
  body: unknown,
  formatter: Formatter,
  now: number,
): Promise<PageState> {
  const form = formSchema.safeParse(body).data;
  if (!form) {
    return {
      step: 'start',
      errorMessage: formatter.t('errors.common.invalidRequest'),
    };
  }
  try {
    return await runIntent(form, formatter, now);
  } catch (error) {
    return {
      step: FORM_STEPS[form.intent],
      phone: form.phone,
      email: form.email,
      errorMessage: getErrorMessage(error, formatter),
    };
  }
}
