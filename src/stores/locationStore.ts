import { createStore } from 'zustand';
import type { AreaId } from '../domain/geo/areas';
import { getDistanceMeters, type Coordinates } from '../domain/geo/coordinates';
import type { LocationAdapter, PermissionStatus } from '../platform/types';
import type { PreferencesStore } from './preferencesStore';

/** A smaller change is measurement noise, and would reorder a list under the user's thumb. */
const MIN_MOVEMENT_METERS = 50;

export interface LocationState {
  /** `manual` means that the user picked an area although permission is granted. */
  status:
    'locating' | 'located' | 'unavailable' | 'manual' | 'denied' | 'blocked';
  position: Coordinates | null;
  /** Updates the position without showing a dialog. */
  refreshLocation(): Promise<void>;
  /** Shows the system dialog, unless the app has already shown it once. */
  requestLocationOnce(): Promise<void>;
  /** Shows the system dialog, or the settings when it is blocked. */
  requestLocation(): Promise<void>;
  selectArea(areaId: AreaId): void;
}

export function createLocationStore(
  location: LocationAdapter,
  preferences: PreferencesStore,
) {
  return createStore<LocationState>()((set, get) => {
    async function applyPermission(permission: PermissionStatus) {
      if (permission !== 'granted') {
        // Android reports `blocked` only from a request, so a later check must not reset it.
        set({
          status: get().status === 'blocked' ? 'blocked' : permission,
          position: null,
        });
        return;
      }
      const position = await location.getCurrentPosition();
      const previous = get();
      const isUnchanged =
        position &&
        previous.position &&
        getDistanceMeters(previous.position, position) < MIN_MOVEMENT_METERS;
      if (previous.status !== 'manual') {
        set({
          status: position ? 'located' : 'unavailable',
          position: isUnchanged ? previous.position : position,
        });
      }
    }

    return {
      status: 'locating',
      position: null,
      async refreshLocation() {
        await applyPermission(await location.checkPermission());
      },
      async requestLocationOnce() {
        if (!preferences.getState().hasRequestedLocation) {
          preferences.setState({ hasRequestedLocation: true });
          await applyPermission(await location.requestPermission());
        }
      },
      async requestLocation() {
        if (get().status === 'blocked') {
          await location.openSettings();
          return;
        }
        preferences.setState({ hasRequestedLocation: true });
        set({ status: 'locating' });
        await applyPermission(await location.requestPermission());
      },
      selectArea(areaId) {
        preferences.setState({ areaId });
        if (get().status === 'located' || get().status === 'locating') {
          set({ status: 'manual', position: null });
        }
      },
    };
  });
}
