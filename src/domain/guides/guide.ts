import { z } from 'zod';
import type { Category } from '../categories/category';
import { getSubtreeIds } from '../categories/categoryTree';
import {
  createTextSchema,
  documentIdSchema,
  MAX_NOTE_LENGTH,
  nameFields,
} from '../validation/fields';

export const MAX_STEP_COUNT = 12;

const guideStepSchema = z.object({
  text: createTextSchema(3, MAX_NOTE_LENGTH),
  textEn: createTextSchema(0, MAX_NOTE_LENGTH).default(''),
});

const officeSchema = createTextSchema(0, 200).default('');

export const guideSchema = z.object({
  id: documentIdSchema,
  /** The guide is shown at the top of this category, its parent and its children. */
  categoryId: documentIdSchema,
  ...nameFields,
  steps: z.array(guideStepSchema).min(1).max(MAX_STEP_COUNT),
  /** The office to go to. */
  office: officeSchema,
  officeEn: officeSchema,
  url: createTextSchema(0, 200)
    .refine(
      url => url === '' || /^https:\/\/[\w-]+(\.[\w-]+)+(\/\S*)?$/.test(url),
      { params: { messageKey: 'content.guides.invalidUrl' } },
    )
    .default(''),
  sort: z.number().int(),
});

export type Guide = z.infer<typeof guideSchema>;

export function getCategoryGuides(
  guides: Guide[],
  categories: Category[],
  category: Category,
): Guide[] {
  const subtreeIds = getSubtreeIds(categories, category.id);
  return guides
    .filter(
      ({ categoryId }) =>
        subtreeIds.has(categoryId) || categoryId === category.parentId,
    )
    .sort((a, b) => a.sort - b.sort);
}
