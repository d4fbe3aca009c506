import type { z } from 'zod';
import { categorySchema } from '../categories/category';
import { emergencyContactSchema } from '../contacts/emergencyContact';
import { eventSchema } from '../events/event';

/** The moderator-maintained collections that every phone caches in full. */
export const referenceSchemas = {
  categories: categorySchema,
  emergencyContacts: emergencyContactSchema,
  events: eventSchema,
};

export type ReferenceCollection = keyof typeof referenceSchemas;

export type ReferenceRecord<Name extends ReferenceCollection> = z.infer<
  (typeof referenceSchemas)[Name]
>;

export const REFERENCE_COLLECTIONS = Object.keys(
  referenceSchemas,
) as ReferenceCollection[];
