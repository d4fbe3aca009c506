import { Platform } from 'react-native';
import { createNativeAdapters } from '../../../src/platform/native/createNativeAdapters';
import { MapView } from '../../../src/platform/native/MapView';

it('provides the map when the build has a Google Maps key', () => {
  process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY = 'maps-key';

  expect(createNativeAdapters().MapView).toBe(MapView);
});

it('provides the map only on iOS when the key is empty', () => {
  process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY = '';

  expect(createNativeAdapters().MapView).toBe(
    Platform.OS === 'ios' ? MapView : null,
  );
});
