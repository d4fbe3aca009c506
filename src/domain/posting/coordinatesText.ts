import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../geo/coordinates';
import { toAsciiDigits } from '../text/digits';

const PAIR_PATTERN = /(-?\d+\.\d+)(?:[,\s]|%2C)+(-?\d+\.\d+)/i;
const MAX_TEXT_LENGTH = 1000;

const coordinatesSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
});

/** Reads `23.2262, 90.6547` in either script, alone or inside a map link. */
export const coordinatesTextSchema = z
  .string()
  .max(MAX_TEXT_LENGTH)
  .transform((text, context) => {
    const [, lat, lng] = PAIR_PATTERN.exec(toAsciiDigits(text)) ?? [];
    const result = coordinatesSchema.safeParse({
      lat: Number(lat),
      lng: Number(lng),
    });
    if (!result.success) {
      context.addIssue({
        code: 'custom',
        params: { messageKey: 'posting.pin.invalidCoordinates' },
      });
      return z.NEVER;
    }
    return result.data;
  });
