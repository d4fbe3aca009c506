import { stopSchema, type Stop } from '../../../src/domain/schedules/schedule';
import { selectColumns } from '../columns';
import type { ImportFormat } from '../parseFile';
import {
  createIdAssigner,
  parseMode,
  readNames,
  readPin,
} from './commonFields';

export function createStopsFormat(existingStops: Stop[]): ImportFormat {
  const assignId = createIdAssigner<Partial<Stop>>(
    existingStops,
    ({ mode, name }) => [mode, name],
  );
  return {
    columns: selectColumns('mode', 'name', 'nameEn', 'lat', 'lng'),
    requiredColumns: ['mode', 'name'],
    schema: stopSchema,
    readFields: row =>
      assignId(row, {
        mode: row.parseCell('mode', parseMode),
        ...readNames(row),
        ...readPin(row),
      }),
  };
}
