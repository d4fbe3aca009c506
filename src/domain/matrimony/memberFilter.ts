import { z } from 'zod';
import { areaIdSchema } from '../geo/areas';
import { acceptNumberText } from '../validation/fields';
import { MAX_AGE, MIN_AGE } from './age';
import { EDUCATION_LEVELS, GENDERS, RELIGIONS } from './profile';

const ageLimitSchema = acceptNumberText(
  z.number().int().min(MIN_AGE).max(MAX_AGE).nullable(),
);

export const ageRangeSchema = z
  .object({ min: ageLimitSchema, max: ageLimitSchema })
  .refine(({ min, max }) => (min ?? MIN_AGE) <= (max ?? MAX_AGE), {
    path: ['max'],
    params: { messageKey: 'matrimony.filters.ageOrderError' },
  });

export const memberFilterSchema = z.object({
  gender: z.enum(GENDERS),
  ageRange: ageRangeSchema,
  religion: z.enum(RELIGIONS).nullable(),
  education: z.enum(EDUCATION_LEVELS).nullable(),
  area: areaIdSchema.nullable(),
});

export type MemberFilter = z.infer<typeof memberFilterSchema>;

export const EMPTY_FILTER: Omit<MemberFilter, 'gender'> = {
  ageRange: { min: null, max: null },
  religion: null,
  education: null,
  area: null,
};

type Attributes = Omit<MemberFilter, 'ageRange'>;

export function getFilterKey({
  gender,
  religion,
  education,
  area,
}: Attributes): string {
  return [gender, religion, education, area].join('|');
}

/** Returns the key of each filter that matches a profile, so that one index serves every combination. */
export function getMatchingFilterKeys(profile: Attributes): string[] {
  return [profile.religion, null].flatMap(religion =>
    [profile.education, null].flatMap(education =>
      [profile.area, null].map(area =>
        getFilterKey({ gender: profile.gender, religion, education, area }),
      ),
    ),
  );
}
