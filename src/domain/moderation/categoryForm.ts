import { z } from 'zod';
import { categorySchema, type Category } from '../categories/category';
import { acceptNumberText } from '../validation/fields';

const SORT_STEP = 10;

function splitSynonyms(text: string): string[] {
  return text
    .split(/[,;\n]/)
    .map(synonym => synonym.trim())
    .filter(Boolean);
}

/** A category as its editor holds it: `sort` and `synonyms` are typed text. */
export const categoryFormSchema = categorySchema.extend({
  sort: acceptNumberText(categorySchema.shape.sort),
  synonyms: z
    .string()
    .transform(splitSynonyms)
    .refine(
      synonyms => categorySchema.shape.synonyms.safeParse(synonyms).success,
      { params: { messageKey: 'moderation.categories.invalidSynonyms' } },
    ),
});

export function getNextSort(categories: readonly Category[]): number {
  return Math.max(0, ...categories.map(({ sort }) => sort)) + SORT_STEP;
}

/** Returns an unnamed top-level category that sorts after every one of `categories`. */
export function createBlankCategory(
  id: string,
  categories: readonly Category[],
): Category {
  return {
    id,
    parentId: null,
    name: '',
    nameEn: '',
    icon: 'shape',
    tone: 'blue',
    kind: 'service',
    sort: getNextSort(categories),
    synonyms: [],
  };
}
