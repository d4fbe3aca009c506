import { z } from 'zod';
import { areaIdSchema } from '../geo/areas';
import { isoDateSchema } from '../time/dhakaTime';
import {
  createTextSchema,
  documentIdSchema,
  MAX_LONG_TEXT_LENGTH,
} from '../validation/fields';
import { findBirthDateError } from './age';
import { containsPhoneNumber } from './containsPhoneNumber';

const MAX_DISPLAY_NAME_LENGTH = 40;

export const GENDERS = ['female', 'male'] as const;
export const RELIGIONS = [
  'islam',
  'hinduism',
  'buddhism',
  'christianity',
  'other',
] as const;
export const EDUCATION_LEVELS = [
  'belowSecondary',
  'secondary',
  'higherSecondary',
  'diploma',
  'bachelor',
  'master',
  'doctorate',
  'qawmi',
] as const;

function createPublicTextSchema(minLength: number, maxLength: number) {
  return createTextSchema(minLength, maxLength).refine(
    text => !containsPhoneNumber(text),
    {
      params: { messageKey: 'matrimony.form.containsPhone' },
    },
  );
}

/** What a member enters. `findBirthDateError` checks the age. */
export const profileContentSchema = z.object({
  displayName: createPublicTextSchema(2, MAX_DISPLAY_NAME_LENGTH),
  gender: z.enum(GENDERS),
  birthDate: isoDateSchema,
  religion: z.enum(RELIGIONS),
  education: z.enum(EDUCATION_LEVELS),
  area: areaIdSchema,
  about: createPublicTextSchema(0, MAX_LONG_TEXT_LENGTH),
  photoIds: z.array(documentIdSchema).max(1),
  isPhotoPublic: z.boolean(),
  visible: z.boolean(),
});

export type ProfileContent = z.infer<typeof profileContentSchema>;

/** The document `matrimonyProfiles/{userId}`. */
export interface MatrimonyProfile extends Omit<ProfileContent, 'photoIds'> {
  userId: string;
  /** Random, and the only id that other members receive. */
  publicId: string;
  photo: string | null;
  /** `visible`, and the account is active. */
  isListed: boolean;
  filterKeys: string[];
  age: number;
  ageRefreshAt: number;
  createdAt: number;
}

export function getPhotoIds(
  profile: Pick<MatrimonyProfile, 'photo'> | null,
): string[] {
  return profile?.photo ? [profile.photo] : [];
}

export function createProfileFormSchema(now: number) {
  return profileContentSchema.extend({
    birthDate: isoDateSchema.pipe(
      z.string().superRefine((birthDate, context) => {
        const errorCode = findBirthDateError(birthDate, now);
        if (errorCode) {
          context.addIssue({
            code: 'custom',
            params: { messageKey: `errors.${errorCode}` },
          });
        }
      }),
    ),
  });
}
