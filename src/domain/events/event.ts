import { z } from 'zod';
import { MAX_TITLE_LENGTH, MIN_TITLE_LENGTH } from '../listings/listing';
import {
  createTextSchema,
  documentIdSchema,
  MAX_LONG_TEXT_LENGTH,
  nameFields,
  timestampSchema,
} from '../validation/fields';

export const EVENT_TYPES = ['cinema', 'event', 'concert'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const eventSchema = z.object({
  id: documentIdSchema,
  type: z.enum(EVENT_TYPES),
  title: createTextSchema(MIN_TITLE_LENGTH, MAX_TITLE_LENGTH),
  titleEn: nameFields.nameEn,
  venue: nameFields.name,
  venueEn: nameFields.nameEn,
  startsAt: timestampSchema,
  details: createTextSchema(0, MAX_LONG_TEXT_LENGTH).default(''),
});

export type Event = z.infer<typeof eventSchema>;
