import { district } from '../../../src/config/district';
import {
  CONTACT_TYPES,
  emergencyContactSchema,
  type EmergencyContact,
} from '../../../src/domain/contacts/emergencyContact';
import { bn } from '../../../src/i18n/bn';
import { en } from '../../../src/i18n/en';
import { parseArea } from '../cells/location';
import { createEnumParser, toMatchKey } from '../cells/text';
import { selectColumns } from '../columns';
import type { ImportFormat } from '../parseFile';
import {
  createIdAssigner,
  readNames,
  readPhone,
  readPin,
} from './commonFields';

const DISTRICT_WIDE_KEYS = [
  'district',
  'district-wide',
  'জেলা',
  district.name,
  district.nameEn,
  en.common.districtWide,
  bn.common.districtWide,
].map(toMatchKey);

const parseType = createEnumParser(
  CONTACT_TYPES,
  en.emergency.types,
  bn.emergency.types,
  { fire: 'fire service', police: 'থানা' },
  { fire: 'ফায়ার', ambulance: 'এম্বুলেন্স' },
);

export function createContactsFormat(
  existingContacts: EmergencyContact[],
): ImportFormat {
  const assignId = createIdAssigner<Partial<EmergencyContact>>(
    existingContacts,
    ({ type, name, phone }) => [type, name, phone],
  );
  return {
    columns: selectColumns(
      'type',
      'name',
      'nameEn',
      'phone',
      'area',
      'lat',
      'lng',
    ),
    requiredColumns: ['type', 'name', 'phone'],
    schema: emergencyContactSchema,
    readFields: row =>
      assignId(row, {
        type: row.parseCell('type', parseType),
        ...readNames(row),
        phone: readPhone(row, 'contact'),
        area: row.parseCell('area', text =>
          DISTRICT_WIDE_KEYS.includes(toMatchKey(text))
            ? null
            : parseArea(text),
        ),
        ...readPin(row),
      }),
  };
}
