import { createHash } from 'node:crypto';
import { TRANSPORT_MODES } from '../../../src/domain/schedules/schedule';
import { parseCoordinate } from '../cells/location';
import { parsePhones } from '../cells/phone';
import { createEnumParser, toMatchKey } from '../cells/text';
import type { Row } from '../Row';

const ID_LENGTH = 16;

export const parseMode = createEnumParser(TRANSPORT_MODES, {
  train: 'ট্রেন',
  bus: 'বাস',
  launch: 'লঞ্চ',
});

/** Derives a document id from the values that identify a record, so that a second import finds it. */
export function createRecordId(
  ...keyValues: (string | null | undefined)[]
): string {
  const key = keyValues.map(value => toMatchKey(value ?? '')).join('|');
  return createHash('sha256').update(key).digest('hex').slice(0, ID_LENGTH);
}

/** Returns a function that gives fields the id of the existing record with the same key, or a new id. */
export function createIdAssigner<Key extends object>(
  existingRecords: (NoInfer<Key> & { id: string })[],
  getKeyValues: (fields: Key) => (string | null | undefined)[],
) {
  const existingIds = new Set(existingRecords.map(({ id }) => id));
  const existingIdsByKey = new Map(
    existingRecords.map(record => [
      createRecordId(...getKeyValues(record)),
      record.id,
    ]),
  );
  return <Fields extends Key>(row: Row, fields: Fields) => {
    const derivedId = createRecordId(...getKeyValues(fields));
    const existingId = existingIdsByKey.get(derivedId);
    if (!existingId && existingIds.has(derivedId)) {
      row.markSkipped(
        'its record was corrected in the app after an earlier import',
      );
    }
    return { id: existingId ?? derivedId, ...fields };
  };
}

/** Returns the text of a cell that is shown on one line. */
export function readLine(row: Row, column: string): string | undefined {
  return row.getText(column)?.replace(/\s+/g, ' ');
}

export function readNames(row: Row) {
  return { name: readLine(row, 'name'), nameEn: readLine(row, 'nameEn') };
}

export function readPin(row: Row) {
  if (!row.getText('lat') !== !row.getText('lng')) {
    row.addProblem(
      row.getText('lat') ? 'lng' : 'lat',
      'is empty; give both lat and lng, or neither',
    );
  }
  return {
    lat: row.parseCell('lat', text => parseCoordinate(text, 'lat')),
    lng: row.parseCell('lng', text => parseCoordinate(text, 'lng')),
  };
}

export function readPhone(
  row: Row,
  type: 'mobile' | 'contact',
): string | undefined {
  const [phone, ...otherPhones] =
    row.parseCell('phone', text => parsePhones(text, type)) ?? [];
  if (otherPhones.length > 0) {
    row.addWarning('phone', `holds several numbers; ${phone} is imported`);
  }
  return phone;
}

export function splitList(text: string): string[] {
  return text
    .split(/->|[,;|>→\n]/)
    .map(item => item.trim())
    .filter(Boolean);
}
