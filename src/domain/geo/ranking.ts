import { getLocalizedName, type Language } from '../text/language';
import { AREAS, getArea, HEADQUARTERS_AREA_ID, type AreaId } from './areas';
import {
  getDistanceMeters,
  hasCoordinates,
  type Coordinates,
  type OptionalCoordinates,
} from './coordinates';

export interface Locatable extends OptionalCoordinates {
  /** Null for a district-wide record, which ranks with the district's headquarters. */
  area: AreaId | null;
}

/** Either the device's position, or every area in the order in which it is listed. */
export type Ordering = { position: Coordinates } | { areaIds: AreaId[] };

/** Orders the areas by distance from `homeAreaId`, or by name when it is null. */
export function getAreaOrdering(
  homeAreaId: AreaId | null,
  language: Language,
): Ordering {
  const home = homeAreaId && getArea(homeAreaId);
  const areas = [...AREAS].sort((a, b) => {
    if (home) {
      return getDistanceMeters(home, a) - getDistanceMeters(home, b);
    }
    return getLocalizedName(a, language) < getLocalizedName(b, language)
      ? -1
      : 1;
  });
  return { areaIds: areas.map(area => area.id) };
}

/** Returns the distance to the record's pin, or null when either end is unknown. */
export function getPinDistance(
  position: Coordinates | null,
  record: OptionalCoordinates,
): number | null {
  return position && hasCoordinates(record)
    ? getDistanceMeters(position, record)
    : null;
}

function getRank(record: Locatable, ordering: Ordering): number {
  const areaId = record.area ?? HEADQUARTERS_AREA_ID;
  if ('areaIds' in ordering) {
    return ordering.areaIds.indexOf(areaId);
  }
  return getDistanceMeters(
    ordering.position,
    hasCoordinates(record) ? record : getArea(areaId),
  );
}

/** Returns `records` in `ordering`. A record without a pin ranks by its area's centre. */
export function sortByLocation<T extends Locatable>(
  records: readonly T[],
  ordering: Ordering,
): T[] {
  return records
    .map(record => ({ record, rank: getRank(record, ordering) }))
    .sort((a, b) => a.rank - b.rank)
    .map(entry => entry.record);
}
