import { district } from '../../config/district';
import type { Coordinates, MapRegion } from './coordinates';

const REGION_PADDING_FACTOR = 1.5;
/** About 220 m, so that a single point does not zoom in without limit. */
const MIN_REGION_DEGREES = 0.002;

/** Returns a viewport around `points`, or around the district when there are none. */
export function fitRegion(
  points: readonly Coordinates[],
  minDegrees = MIN_REGION_DEGREES,
): MapRegion {
  const lats = points.map(point => point.lat);
  const lngs = points.map(point => point.lng);
  const { minLat, maxLat, minLng, maxLng } =
    points.length === 0
      ? district.bounds
      : {
          minLat: Math.min(...lats),
          maxLat: Math.max(...lats),
          minLng: Math.min(...lngs),
          maxLng: Math.max(...lngs),
        };
  return {
    lat: (minLat + maxLat) / 2,
    lng: (minLng + maxLng) / 2,
    latDelta: Math.max(minDegrees, (maxLat - minLat) * REGION_PADDING_FACTOR),
    lngDelta: Math.max(minDegrees, (maxLng - minLng) * REGION_PADDING_FACTOR),
  };
}

/** Returns a link that any phone opens in its map app. */
export function getMapUrl({ lat, lng }: Coordinates): string {
  return `https://www.google.com/maps/search/?api=1&query=${lat.toFixed(5)}%2C${lng.toFixed(5)}`;
}
