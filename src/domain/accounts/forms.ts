import { z } from 'zod';
import { areaIdSchema } from '../geo/areas';
import { mobilePhoneSchema } from '../text/phone';
import { createTextSchema, MAX_NAME_LENGTH } from '../validation/fields';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 4096;
const MAX_EMAIL_LENGTH = 254;

export const phoneFormSchema = z.object({ phone: mobilePhoneSchema });

export function createNewPhoneSchema(currentPhone: string | null) {
  return phoneFormSchema.refine(({ phone }) => phone !== currentPhone, {
    path: ['phone'],
    params: { messageKey: 'accounts.phone.unchanged' },
  });
}

export const credentialsSchema = z.object({
  email: z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email()),
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});

export type Credentials = z.infer<typeof credentialsSchema>;

export const newCredentialsSchema = credentialsSchema.extend({
  password: z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH),
});

export const profileSchema = z.object({
  name: createTextSchema(2, MAX_NAME_LENGTH),
  area: areaIdSchema,
});

export type Profile = z.infer<typeof profileSchema>;

export const registrationSchema = profileSchema.extend({
  hasAcceptedTerms: z.boolean().refine(isAccepted => isAccepted, {
    params: { messageKey: 'accounts.registration.termsRequired' },
  }),
});
