import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../geo/coordinates';
import { contactPhoneSchema } from '../text/phone';
import { clockTimeSchema, weekdaySchema } from '../time/dhakaTime';
import {
  acceptNumberText,
  documentIdSchema,
  nameFields,
} from '../validation/fields';

export const TRANSPORT_MODES = ['train', 'bus', 'launch'] as const;
export type TransportMode = (typeof TRANSPORT_MODES)[number];

const MAX_STOP_COUNT = 40;

const fareSchema = acceptNumberText(z.number().int().min(0).max(100_000));

export const stopSchema = z.object({
  id: documentIdSchema,
  ...nameFields,
  mode: z.enum(TRANSPORT_MODES),
  lat: latitudeSchema.nullable().default(null),
  lng: longitudeSchema.nullable().default(null),
});

export const departureSchema = z
  .object({
    id: documentIdSchema,
    mode: z.enum(TRANSPORT_MODES),
    operator: nameFields.name,
    operatorEn: nameFields.nameEn,
    routeName: nameFields.name,
    routeNameEn: nameFields.nameEn,
    stopIds: z.array(documentIdSchema).min(2).max(MAX_STOP_COUNT),
    /** One per stop. A time lower than the previous one is on the next day. */
    times: z.array(clockTimeSchema).max(MAX_STOP_COUNT),
    /** The days on which it leaves the first stop. */
    daysOfWeek: z.array(weekdaySchema).min(1).max(7),
    /** The lowest full-route fare. */
    fareBDT: fareSchema,
    fareClasses: z
      .array(z.object({ ...nameFields, fareBDT: fareSchema }))
      .max(8)
      .default([]),
    /** The operator's quota for the app. Null means that it takes no requests. */
    seatsTotal: acceptNumberText(
      z.number().int().min(1).max(2000).nullable(),
    ).default(null),
    counterPhone: contactPhoneSchema.nullable().default(null),
  })
  .refine(({ stopIds, times }) => stopIds.length === times.length, {
    path: ['times'],
  });

export type Stop = z.infer<typeof stopSchema>;
export type Departure = z.infer<typeof departureSchema>;
