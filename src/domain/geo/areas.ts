import { z } from 'zod';
import { district } from '../../config/district';
import { getDistanceMeters, type Coordinates } from './coordinates';

export type Area = (typeof district.areas)[number];
export type AreaId = Area['id'];

export const AREAS: readonly Area[] = district.areas;

export const HEADQUARTERS_AREA_ID: AreaId = district.headquartersAreaId;

export const areaIdSchema = z.enum(AREAS.map(area => area.id));

const areasById = Object.fromEntries(
  AREAS.map(area => [area.id, area]),
) as Record<AreaId, Area>;

export function getArea(areaId: AreaId): Area {
  return areasById[areaId];
}

export function isInsideDistrict({ lat, lng }: Coordinates): boolean {
  const { minLat, maxLat, minLng, maxLng } = district.bounds;
  return lat >= minLat && lat <= maxLat && lng >= minLng && lng <= maxLng;
}

/** Returns the area whose centre is nearest to `origin`. */
export function findNearestArea(origin: Coordinates): Area {
  return AREAS.reduce((nearest, area) =>
    getDistanceMeters(origin, area) < getDistanceMeters(origin, nearest)
      ? area
      : nearest,
  );
}
