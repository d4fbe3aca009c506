import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../geo/coordinates';
import { contactPhoneSchema } from '../text/phone';
import { clockTimeSchema, weekdaySchema } from '../time/dhakaTime';
import {
  acceptNumberText,
  documentIdSchema,
  nameFields,
} from '../validation/fields';
import { getDayOffsets } from './timetable';

export const TRANSPORT_MODES = ['train', 'bus', 'launch'] as const;
export type TransportMode = (typeof TRANSPORT_MODES)[number];

export const MIN_STOP_COUNT = 2;
export const MAX_STOP_COUNT = 40;
export const MAX_FARE_CLASS_COUNT = 8;
/** A run ends at most this many days after its service date. */
const MAX_DAY_OFFSET = 2;

export const transportModeSchema = z.enum(TRANSPORT_MODES);

const fareSchema = acceptNumberText(z.number().int().min(0).max(100_000));

export const stopSchema = z.object({
  id: documentIdSchema,
  ...nameFields,
  mode: transportModeSchema,
  lat: latitudeSchema.nullable().default(null),
  lng: longitudeSchema.nullable().default(null),
});

/** A departure without the rules that span several fields. */
export const departureFieldsSchema = z.object({
  id: documentIdSchema,
  mode: transportModeSchema,
  operator: nameFields.name,
  operatorEn: nameFields.nameEn,
  routeName: nameFields.name,
  routeNameEn: nameFields.nameEn,
  stopIds: z.array(documentIdSchema).min(MIN_STOP_COUNT).max(MAX_STOP_COUNT),
  /** One per stop. A time lower than the previous one is on the next day. */
  times: z.array(clockTimeSchema).max(MAX_STOP_COUNT),
  /** The days on which it leaves the first stop. */
  daysOfWeek: z.array(weekdaySchema).min(1).max(7),
  /** The lowest full-route fare. */
  fareBDT: fareSchema,
  /** Empty, or every class including the cheapest. */
  fareClasses: z
    .array(z.object({ ...nameFields, fareBDT: fareSchema }))
    .max(MAX_FARE_CLASS_COUNT)
    .default([]),
  /** The operator's quota for the app. Null means that it takes no requests. */
  seatsTotal: acceptNumberText(
    z.number().int().min(1).max(2000).nullable(),
  ).default(null),
  counterPhone: contactPhoneSchema.nullable().default(null),
});

export type Stop = z.infer<typeof stopSchema>;
export type Departure = z.infer<typeof departureFieldsSchema>;

type IssuePath = (string | number)[];

function findDuplicateIndex(values: string[]): number {
  return values.findIndex((value, index) => values.indexOf(value) !== index);
}

/** Checks the rules that span several fields. `getStopPath` locates a stop in the validated value. */
export function validateDeparture(
  {
    stopIds,
    times,
    fareBDT,
    fareClasses,
  }: Pick<Departure, 'stopIds' | 'times' | 'fareBDT' | 'fareClasses'>,
  context: z.RefinementCtx,
  getStopPath = (index: number): IssuePath => ['stopIds', index],
): void {
  function addIssue(path: IssuePath, ruleName: string) {
    context.addIssue({
      code: 'custom',
      path,
      params: { messageKey: `schedules.validation.${ruleName}` },
    });
  }

  if (stopIds.length !== times.length) {
    addIssue(['times'], 'timeCount');
  }
  const duplicateStopIndex = findDuplicateIndex(stopIds);
  if (duplicateStopIndex >= 0) {
    addIssue(getStopPath(duplicateStopIndex), 'duplicateStop');
  }
  const lateStopIndex = getDayOffsets(times).indexOf(MAX_DAY_OFFSET + 1);
  if (lateStopIndex >= 0) {
    addIssue(getStopPath(lateStopIndex), 'timeOrder');
  }
  const duplicateClassIndex = findDuplicateIndex(
    fareClasses.map(({ name }) => name),
  );
  if (duplicateClassIndex >= 0) {
    addIssue(['fareClasses', duplicateClassIndex, 'name'], 'duplicateClass');
  }
  const classFares = fareClasses.map(fareClass => fareClass.fareBDT);
  if (classFares.length > 0 && Math.min(...classFares) !== fareBDT) {
    addIssue(['fareBDT'], 'lowestFare');
  }
}

export const departureSchema =
  departureFieldsSchema.superRefine(validateDeparture);
