import { placeSchema, type Place } from '../../../src/domain/places/place';
import { parseArea } from '../cells/location';
import { selectColumns } from '../columns';
import type { ImportFormat } from '../parseFile';
import { createIdAssigner, readNames, readPin } from './commonFields';

export function createPlacesFormat(existingPlaces: Place[]): ImportFormat {
  const assignId = createIdAssigner<Partial<Place>>(
    existingPlaces,
    ({ name, area }) => [name, area],
  );
  return {
    columns: selectColumns(
      'name',
      'nameEn',
      'area',
      'history',
      'historyEn',
      'hours',
      'hoursEn',
      'lat',
      'lng',
    ),
    requiredColumns: ['name', 'area'],
    schema: placeSchema,
    readFields: row =>
      assignId(row, {
        ...readNames(row),
        area: row.parseCell('area', parseArea),
        history: row.getText('history'),
        historyEn: row.getText('historyEn'),
        hours: row.getText('hours'),
        hoursEn: row.getText('hoursEn'),
        ...readPin(row),
      }),
  };
}
