import { z } from 'zod';
import { defineContract } from '../callables/contract';
import { LANGUAGES } from '../text/language';
import { phoneFormSchema, registrationSchema } from './forms';
import { codeDeliverySchema, codeSubmissionSchema } from './phoneCode';

const languageField = { language: z.enum(LANGUAGES) };
const phoneSubmissionSchema = codeSubmissionSchema.extend(
  phoneFormSchema.shape,
);

export const requestSignInCodeContract = defineContract({
  name: 'requestSignInCode',
  request: phoneFormSchema.extend(languageField),
  response: codeDeliverySchema,
});

export const signInWithCodeContract = defineContract({
  name: 'signInWithCode',
  request: phoneSubmissionSchema,
  response: z.object({ customToken: z.string() }),
});

/** Creates the caller's user document. A retry changes nothing. */
export const registerAccountContract = defineContract({
  name: 'registerAccount',
  request: registrationSchema.extend(languageField),
  response: z.object({}),
});

export const requestPhoneConfirmationCodeContract = defineContract({
  name: 'requestPhoneConfirmationCode',
  request: phoneFormSchema,
  response: codeDeliverySchema,
});

/** Sets or changes the caller's `User.phone`. */
export const confirmPhoneContract = defineContract({
  name: 'confirmPhone',
  request: phoneSubmissionSchema,
  response: z.object({}),
});
