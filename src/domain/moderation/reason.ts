import { z } from 'zod';
import { createTextSchema, MAX_NOTE_LENGTH } from '../validation/fields';

/** The stored reason of a rejection, decline, cancellation or report. */
export const reasonSchema = createTextSchema(1, MAX_NOTE_LENGTH);

/** Leaves room in `reasonSchema` for the longest preset. */
const MAX_DETAILS_LENGTH = MAX_NOTE_LENGTH - 100;

/** Joins a preset and free text, of which one is required, into a reason. */
export const reasonFormSchema = z
  .object({
    preset: z.string(),
    details: createTextSchema(0, MAX_DETAILS_LENGTH),
  })
  .refine(({ preset, details }) => preset !== '' || details !== '', {
    path: ['details'],
    params: { messageKey: 'moderation.reason.required' },
  })
  .transform(({ preset, details }) => ({
    reason: [preset, details].filter(Boolean).join(': '),
  }));
