import { z } from 'zod';
import { areaIdSchema } from '../geo/areas';
import { latitudeSchema, longitudeSchema } from '../geo/coordinates';
import { MAX_PHOTO_COUNT } from '../listings/listing';
import {
  createTextSchema,
  documentIdSchema,
  MAX_LONG_TEXT_LENGTH,
  nameFields,
} from '../validation/fields';

const historySchema = createTextSchema(0, MAX_LONG_TEXT_LENGTH).default('');
const hoursSchema = createTextSchema(0, 200).default('');

export const placeSchema = z.object({
  id: documentIdSchema,
  ...nameFields,
  area: areaIdSchema,
  history: historySchema,
  historyEn: historySchema,
  /** Opening times as free text. */
  hours: hoursSchema,
  hoursEn: hoursSchema,
  photos: z.array(documentIdSchema).max(MAX_PHOTO_COUNT).default([]),
  lat: latitudeSchema.nullable().default(null),
  lng: longitudeSchema.nullable().default(null),
});

export type Place = z.infer<typeof placeSchema>;
