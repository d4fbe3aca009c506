import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../geo/coordinates';
import { toAsciiDigits } from '../text/digits';

const PAIR_PATTERN = /(-?\d+\.\d+)(?:[,\s°N]|%2C)+(-?\d+\.\d+)/i;
/** The marker in a Google Maps link, whose `@lat,lng` is only the centre of the view. */
const MARKER_PATTERN = /!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)/;
const MAX_TEXT_LENGTH = 1000;

const coordinatesSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
});

/** Reads `23.2262, 90.6547` or `23.2262° N, 90.6547° E` in either script, alone or inside a map link. */
export const coordinatesTextSchema = z
  .string()
  .max(MAX_TEXT_LENGTH)
  .transform((text, context) => {
    const asciiText = toAsciiDigits(text);
    const [, lat, lng] =
      MARKER_PATTERN.exec(asciiText) ?? PAIR_PATTERN.exec(asciiText) ?? [];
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
