import type { ListingKind } from '../../../src/domain/categories/category';
import {
  AMENITIES,
  attributeSchemas,
  CONSULTATION_MODES,
  JOB_TYPES,
  OFFER_TYPES,
  PROPERTY_TYPES,
  SIZE_UNITS,
  TENANT_TYPES,
  VEHICLES,
} from '../../../src/domain/listings/attributes';
import { toAsciiDigits } from '../../../src/domain/text/digits';
import { bn } from '../../../src/i18n/bn';
import { en } from '../../../src/i18n/en';
import { parseArea } from '../cells/location';
import { createEnumParser } from '../cells/text';
import { parseTimes } from '../cells/times';
import type { Columns } from '../columns';
import { omitUndefined } from '../parseFile';
import type { Row } from '../Row';
import { splitList } from './commonFields';

const parseAnswer = createEnumParser(
  ['yes', 'no'],
  bn.common,
  { yes: 'true', no: 'false' },
  { yes: '1', no: '0' },
  { yes: 'আছে', no: 'নেই' },
);
const parseAmenity = createEnumParser(
  AMENITIES,
  en.listing.amenities,
  bn.listing.amenities,
);
const parseFlag = (text: string) => parseAnswer(text) === 'yes';
const parseTime = (text: string) => parseTimes([text])[0];

/** The domain schemas read every other attribute from its text. */
const ATTRIBUTE_PARSERS: Record<string, (text: string) => unknown> = {
  vehicle: createEnumParser(VEHICLES, en.listing.vehicles, bn.listing.vehicles),
  offerType: createEnumParser(
    OFFER_TYPES,
    en.listing.offerTypes,
    bn.listing.offerTypes,
  ),
  propertyType: createEnumParser(
    PROPERTY_TYPES,
    en.listing.propertyTypes,
    bn.listing.propertyTypes,
  ),
  sizeUnit: createEnumParser(
    SIZE_UNITS,
    en.listing.sizeUnits,
    bn.listing.sizeUnits,
  ),
  tenantType: createEnumParser(
    TENANT_TYPES,
    en.listing.tenantTypes,
    bn.listing.tenantTypes,
  ),
  jobType: createEnumParser(
    JOB_TYPES,
    en.listing.jobTypes,
    bn.listing.jobTypes,
  ),
  consultationMode: createEnumParser(
    CONSULTATION_MODES,
    en.listing.consultationModes,
    bn.listing.consultationModes,
  ),
  amenities: text => splitList(text).map(parseAmenity),
  areasServed: text => splitList(text).map(parseArea),
  hasAc: parseFlag,
  withDriver: parseFlag,
  checkInTime: parseTime,
  checkOutTime: parseTime,
  deadline: toAsciiDigits,
};

type FieldName = keyof typeof en.listing.fields;

/** One column per attribute, also recognised by the label that the app shows for it. */
export const ATTRIBUTE_COLUMNS: Columns = Object.fromEntries(
  Object.values(attributeSchemas)
    .flatMap(schema => Object.keys(schema.shape) as FieldName[])
    .map(name => [name, [en.listing.fields[name], bn.listing.fields[name]]]),
);

export function readAttributes(row: Row, kind: ListingKind): object {
  const entries = Object.keys(attributeSchemas[kind].shape).map(name => [
    name,
    row.parseCell(name, ATTRIBUTE_PARSERS[name] ?? String),
  ]);
  return omitUndefined(Object.fromEntries(entries));
}
