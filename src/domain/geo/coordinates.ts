import { z } from 'zod';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** A record whose pin is optional. `lat` and `lng` are both set or both null. */
export interface OptionalCoordinates {
  lat: number | null;
  lng: number | null;
}

/** A map viewport: its centre and its full height and width in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function hasCoordinates<T extends OptionalCoordinates>(
  record: T,
): record is T & Coordinates {
  return record.lat !== null && record.lng !== null;
}

/** Returns the great-circle distance by the haversine formula. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine * latSine +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      lngSine *
      lngSine;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
