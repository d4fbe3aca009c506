import { AREAS, type AreaId } from '../../../src/domain/geo/areas';
import { toAsciiDigits } from '../../../src/domain/text/digits';
import { CellError } from '../errors';
import { createLookup } from './text';

const BANGLADESH_BOUNDS = {
  lat: { min: 20, max: 27 },
  lng: { min: 88, max: 93 },
};

const findArea = createLookup(
  AREAS,
  area => [area.id, area.name, area.nameEn, ...area.aliases],
  `one of ${AREAS.map(area => area.nameEn).join(', ')}`,
);

export function parseArea(text: string): AreaId {
  return findArea(text.replace(/upazill?a|উপজেলা/i, '')).id;
}

export function parseCoordinate(text: string, axis: 'lat' | 'lng'): number {
  // A coordinate has no thousands, so a comma can only be a decimal comma.
  const degrees = Number(
    toAsciiDigits(text)
      .replace(',', '.')
      .replace(/\s*°?\s*[NE]?$/i, ''),
  );
  const { min, max } = BANGLADESH_BOUNDS[axis];
  if (Number.isNaN(degrees)) {
    throw new CellError('is not a number of decimal degrees');
  }
  if (degrees < min || degrees > max) {
    throw new CellError(
      `is outside Bangladesh, where ${axis} is ${min} to ${max}; check that lat and lng are not swapped`,
    );
  }
  return degrees;
}
