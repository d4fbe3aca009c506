import { z } from 'zod';
import { contactPhoneSchema, mobilePhoneSchema } from '../text/phone';
import { clockTimeSchema, WEEKDAYS } from '../time/dhakaTime';
import { documentIdSchema } from '../validation/fields';
import {
  departureFieldsSchema,
  validateDeparture,
  type Departure,
  type TransportMode,
} from './schedule';

export const EMPTY_ROUTE_STOP = { stopId: '', time: '' };

function acceptBlankText(schema: z.ZodType<string, string>) {
  return z
    .string()
    .transform(text => text.trim() || null)
    .pipe(schema.nullable());
}

function splitRouteStops(stops: (typeof EMPTY_ROUTE_STOP)[]) {
  return {
    stopIds: stops.map(({ stopId }) => stopId),
    times: stops.map(({ time }) => time),
  };
}

/** The editor pairs each stop with its time, where the record has two arrays. */
export const departureFormSchema = departureFieldsSchema
  .omit({ stopIds: true, times: true })
  .extend({
    stops: z.array(
      z.object({ stopId: documentIdSchema, time: clockTimeSchema }),
    ),
    counterPhone: acceptBlankText(contactPhoneSchema),
    managerPhone: acceptBlankText(mobilePhoneSchema),
  })
  .superRefine((values, context) =>
    validateDeparture(
      { ...values, ...splitRouteStops(values.stops) },
      context,
      index => ['stops', index, 'stopId'],
    ),
  )
  .transform(({ stops, managerPhone, ...fields }) => ({
    record: { ...fields, ...splitRouteStops(stops) },
    managerPhone,
  }));

export type DepartureFormValues = z.input<typeof departureFormSchema>;
export type DepartureFormOutput = z.output<typeof departureFormSchema>;

export function createDepartureFormValues(
  id: string,
  mode: TransportMode,
): DepartureFormValues {
  return {
    id,
    mode,
    operator: '',
    operatorEn: '',
    routeName: '',
    routeNameEn: '',
    stops: [EMPTY_ROUTE_STOP, EMPTY_ROUTE_STOP],
    daysOfWeek: [...WEEKDAYS],
    fareBDT: '',
    fareClasses: [],
    seatsTotal: '',
    counterPhone: '',
    managerPhone: '',
  };
}

export function toDepartureFormValues(
  { stopIds, times, counterPhone, ...fields }: Departure,
  managerPhone: string | null,
): DepartureFormValues {
  return {
    ...fields,
    stops: stopIds.map((stopId, index) => ({
      stopId,
      time: times[index] ?? '',
    })),
    counterPhone: counterPhone ?? '',
    managerPhone: managerPhone ?? '',
  };
}
