import { z } from 'zod';
import { defineContract, type CallableContract } from '../callables/contract';
import { documentIdSchema } from '../validation/fields';
import {
  referenceSchemas,
  type ReferenceCollection,
  type ReferenceRecord,
} from './collections';

const deleteRequestSchema = z.object({ id: documentIdSchema });

export interface EditorContracts<Row> {
  /** Creates or replaces the record with the id `record.id`. */
  save: CallableContract<
    z.ZodType<{ record: Row }, { record: unknown }>,
    z.ZodNull
  >;
  /** Succeeds when the record is already deleted. */
  delete: CallableContract<typeof deleteRequestSchema, z.ZodNull>;
}

function defineEditorContracts<Row>(
  entityName: string,
  recordSchema: z.ZodType<Row>,
): EditorContracts<Row> {
  return {
    save: defineContract({
      name: `save${entityName}`,
      request: z.object({ record: recordSchema }),
      response: z.null(),
    }),
    delete: defineContract({
      name: `delete${entityName}`,
      request: deleteRequestSchema,
      response: z.null(),
    }),
  };
}

export const referenceContracts: {
  [Name in ReferenceCollection]: EditorContracts<ReferenceRecord<Name>>;
} = {
  categories: defineEditorContracts('Category', referenceSchemas.categories),
  emergencyContacts: defineEditorContracts(
    'Contact',
    referenceSchemas.emergencyContacts,
  ),
  events: defineEditorContracts('Event', referenceSchemas.events),
  places: defineEditorContracts('Place', referenceSchemas.places),
  guides: defineEditorContracts('Guide', referenceSchemas.guides),
  stops: defineEditorContracts('Stop', referenceSchemas.stops),
  departures: defineEditorContracts('Departure', referenceSchemas.departures),
};
