import { z } from 'zod';
import type { AppError } from '../callables/AppError';
import type { ListingKind } from '../categories/category';
import type { Departure } from '../schedules/schedule';
import { findTrip, type StopPair } from '../schedules/timetable';
import { clockTimeSchema, isoDateSchema, toTimestamp } from '../time/dhakaTime';
import { noteSchema, patientSchema, requestTicketContract } from './contracts';
import { findEndError, findStartError, isRangeKind } from './period';
import { createNotRunningError } from './tickets';

/** Shows a rule's error beside a field, with the text that the server's refusal would have. */
function addErrorIssue(
  context: z.RefinementCtx,
  error: AppError | null,
  path: string[] = [],
): void {
  if (error) {
    context.addIssue({
      code: 'custom',
      path,
      params: { ...error.params, messageKey: `errors.${error.code}` },
    });
  }
}

export function createSlotFormSchema(getNow: () => number) {
  return z.object({
    startAt: z
      .number()
      .nullable()
      .refine(startAt => startAt !== null, {
        params: { messageKey: 'bookings.request.chooseSlot' },
      })
      .pipe(
        z
          .number()
          .superRefine((startAt, context) =>
            addErrorIssue(context, findStartError(startAt, getNow())),
          ),
      ),
    patient: patientSchema,
    note: noteSchema,
  });
}

/** The form of every kind but doctor. Only a hotel or rental reads the end fields. */
export function createPeriodFormSchema(
  kind: ListingKind,
  getNow: () => number,
) {
  return z
    .object({
      startDate: isoDateSchema,
      startTime: clockTimeSchema,
      endDate: isRangeKind(kind) ? isoDateSchema : z.string(),
      endTime: isRangeKind(kind) ? clockTimeSchema : z.string(),
      note: noteSchema,
    })
    .transform(({ startDate, startTime, endDate, endTime, note }, context) => {
      const startAt = toTimestamp(startDate, startTime);
      addErrorIssue(context, findStartError(startAt, getNow()), ['startTime']);
      if (!isRangeKind(kind)) {
        return { startAt, endAt: null, note };
      }
      const endAt = toTimestamp(endDate, endTime);
      addErrorIssue(context, findEndError(kind, startAt, endAt), ['endDate']);
      return { startAt, endAt, note };
    });
}

export function createTicketFormSchema(
  departure: Departure,
  stops: StopPair,
  getNow: () => number,
) {
  return requestTicketContract.request
    .pick({ seats: true, fareClassName: true, note: true })
    .extend({
      serviceDate: isoDateSchema.superRefine((serviceDate, context) => {
        const trip = findTrip(departure, { ...stops, serviceDate });
        addErrorIssue(
          context,
          trip
            ? findStartError(trip.departsAt, getNow())
            : createNotRunningError(serviceDate),
        );
      }),
    });
}
