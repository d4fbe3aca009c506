import Geolocation from '@react-native-community/geolocation';
import type { Coordinates } from '../../../src/domain/geo/coordinates';

const POSITION_UNAVAILABLE = 2;

/** Answers the next geolocation requests in order. Null fails a request. */
export function queuePositions(...positions: (Coordinates | null)[]): void {
  const getCurrentPosition = Geolocation.getCurrentPosition as jest.Mock;
  getCurrentPosition.mockReset();
  for (const position of positions) {
    getCurrentPosition.mockImplementationOnce((onSuccess, onError) =>
      position
        ? onSuccess({
            coords: { latitude: position.lat, longitude: position.lng },
          })
        : onError({ code: POSITION_UNAVAILABLE }),
    );
  }
}
