import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView, {
  Marker,
  type LatLng,
  type MapPressEvent,
  type Region,
} from 'react-native-maps';
import type { Coordinates, MapRegion } from '../../domain/geo/coordinates';
import type { MapMarker, MapViewProps } from '../types';

const ANIMATION_DURATION_MS = 300;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function fromLatLng({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

function toNativeRegion(region: MapRegion): Region {
  return {
    ...toLatLng(region),
    latitudeDelta: region.latDelta,
    longitudeDelta: region.lngDelta,
  };
}

function fromNativeRegion(region: Region): MapRegion {
  return {
    ...fromLatLng(region),
    latDelta: region.latitudeDelta,
    lngDelta: region.longitudeDelta,
  };
}

/** `tracksViewChanges` stays on: the library stops redrawing an unchanged view, and turning it off can leave a marker blank. */
function renderMarker(marker: MapMarker) {
  return (
    <Marker
      key={marker.key}
      coordinate={toLatLng(marker)}
      anchor={CENTER_ANCHOR}
      accessibilityLabel={marker.accessibilityLabel}
      stopPropagation
      onPress={() => marker.onPress?.()}
    >
      <View
        collapsable={false}
        style={{ width: marker.size, height: marker.size }}
      >
        {marker.view}
      </View>
    </Marker>
  );
}

/** Google Maps on Android and Apple Maps on iOS. */
export function MapView({
  region,
  markers,
  isInteractive,
  onRegionChange,
  onPress,
  style,
}: MapViewProps) {
  const mapRef = useRef<NativeMapView>(null);
  const appliedRegionRef = useRef(region);
  const [initialRegion] = useState(() => toNativeRegion(region));
  const [isMapReady, setIsMapReady] = useState(false);

  useEffect(() => {
    // Android drops an animation that starts before the map is ready.
    if (isMapReady && region !== appliedRegionRef.current) {
      appliedRegionRef.current = region;
      mapRef.current?.animateToRegion(
        toNativeRegion(region),
        ANIMATION_DURATION_MS,
      );
    }
  }, [isMapReady, region]);

  function handlePress({ nativeEvent }: MapPressEvent) {
    if (nativeEvent.action !== 'marker-press') {
      onPress?.(fromLatLng(nativeEvent.coordinate));
    }
  }

  return (
    <View style={style} pointerEvents={isInteractive ? 'auto' : 'none'}>
      <NativeMapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        userInterfaceStyle="light"
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        onMapReady={() => setIsMapReady(true)}
        onPress={handlePress}
        onRegionChangeComplete={nativeRegion =>
          onRegionChange?.(fromNativeRegion(nativeRegion))
        }
      >
        {markers.map(renderMarker)}
      </NativeMapView>
    </View>
  );
}
