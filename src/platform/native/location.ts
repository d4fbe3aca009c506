import Geolocation from '@react-native-community/geolocation';
import type { Coordinates } from '../../domain/geo/coordinates';
import { MINUTE_MS, SECOND_MS } from '../../domain/time/dhakaTime';
import type { LocationAdapter } from '../types';
import { canUseGps, locationPermission } from './permissions';

interface PositionRequest {
  enableHighAccuracy: boolean;
  timeout: number;
}

const NETWORK_REQUEST = { enableHighAccuracy: false, timeout: 6 * SECOND_MS };
const GPS_REQUEST = { enableHighAccuracy: true, timeout: 12 * SECOND_MS };
const MAX_POSITION_AGE_MS = 2 * MINUTE_MS;

function requestPosition(request: PositionRequest) {
  return new Promise<Coordinates | null>(resolve => {
    // The Android module calls neither callback after a SecurityException.
    const timer = setTimeout(() => resolve(null), request.timeout + SECOND_MS);
    function resolvePosition(position: Coordinates | null) {
      clearTimeout(timer);
      resolve(position);
    }
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolvePosition({ lat: coords.latitude, lng: coords.longitude }),
      () => resolvePosition(null),
      { ...request, maximumAge: MAX_POSITION_AGE_MS },
    );
  });
}

/** The network provider is fast and works indoors. GPS works without a connection. */
async function findPosition(): Promise<Coordinates | null> {
  const networkPosition = await requestPosition(NETWORK_REQUEST);
  if (networkPosition) {
    return networkPosition;
  }
  return (await canUseGps()) ? requestPosition(GPS_REQUEST) : null;
}

export function createLocationAdapter(): LocationAdapter {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The Play services provider ignores `timeout` and crashes on overlapping requests.
    locationProvider: 'android',
  });
  let pendingPosition: Promise<Coordinates | null> | null = null;

  return {
    ...locationPermission,
    getCurrentPosition() {
      pendingPosition ??= findPosition().finally(() => {
        pendingPosition = null;
      });
      return pendingPosition;
    },
  };
}
