import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import {
  findNearestArea,
  isInsideDistrict,
  type AreaId,
} from '../domain/geo/areas';
import type { Coordinates } from '../domain/geo/coordinates';
import {
  getAreaOrdering,
  getPinDistance,
  type Locatable,
  type Ordering,
} from '../domain/geo/ranking';
import { joinDetails } from '../i18n/formatter';
import { useFormatter } from '../i18n/useFormatter';
import { usePreference } from './usePreference';
import { useRuntime } from './useRuntime';

export function useLocation() {
  return useStore(useRuntime().location);
}

export function usePosition() {
  return useStore(useRuntime().location, state => state.position);
}

/** Returns the area of a device that is in the district, else the one that the user picked. */
export function useCurrentAreaId(): AreaId | null {
  const position = usePosition();
  const [pickedAreaId] = usePreference('areaId');
  return position && isInsideDistrict(position)
    ? findNearestArea(position).id
    : pickedAreaId;
}

/**
 * Returns how to sort a list: by distance when the position is known and
 * `isNearestFirst` is set, else by area. The first such list asks for permission.
 */
export function useOrdering(isNearestFirst = true): Ordering {
  const { position, requestLocationOnce } = useLocation();
  const [areaId] = usePreference('areaId');
  const [language] = usePreference('language');

  useEffect(() => {
    void requestLocationOnce();
  }, [requestLocationOnce]);

  return useMemo(
    () =>
      position && isNearestFirst
        ? { position }
        : getAreaOrdering(position ? null : areaId, language),
    [position, isNearestFirst, areaId, language],
  );
}

/** Returns the record's area and its distance, if known, from `origin` (by default the device). */
export function useLocationText(
  record: Locatable,
  origin?: Coordinates | null,
): string {
  const { formatArea, formatDistance } = useFormatter();
  const position = usePosition();
  const distanceMeters = getPinDistance(
    origin === undefined ? position : origin,
    record,
  );
  return joinDetails(
    formatArea(record.area),
    distanceMeters !== null && formatDistance(distanceMeters),
  );
}
