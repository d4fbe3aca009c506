import type { z } from 'zod';
import { categorySchema } from '../categories/category';
import { emergencyContactSchema } from '../contacts/emergencyContact';
import { eventSchema } from '../events/event';
import { guideSchema } from '../guides/guide';
import { placeSchema } from '../places/place';
import { departureSchema, stopSchema } from '../schedules/schedule';

/** The moderator-maintained collections that every phone caches in full. */
export const referenceSchemas = {
  categories: categorySchema,
  emergencyContacts: emergencyContactSchema,
  events: eventSchema,
  places: placeSchema,
  guides: guideSchema,
  stops: stopSchema,
  departures: departureSchema,
};

export type ReferenceCollection = keyof typeof referenceSchemas;

export type ReferenceRecord<Name extends ReferenceCollection> = z.infer<
  (typeof referenceSchemas)[Name]
>;

export const REFERENCE_COLLECTIONS = Object.keys(
  referenceSchemas,
) as ReferenceCollection[];
