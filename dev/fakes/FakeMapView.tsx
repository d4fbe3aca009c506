import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { MapViewProps } from '../../src/platform/types';

/** A fixed drawing; it does not follow the region. */
function MapBackdrop() {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 390 660"
      preserveAspectRatio="xMidYMid slice"
    >
      <Path d="M0 0h70q-25 110 0 240t20 290q-5 70-18 130H0z" fill="#B7DDF4" />
      <Path
        d="M85 395q60-25 140 15t170 0"
        stroke="#B7DDF4"
        strokeWidth={26}
        fill="none"
      />
      <Path
        d="M110 0l60 660M260 0l-10 660M90 150l300 34M145 330l245-32"
        stroke="#FFF"
        strokeWidth={7}
      />
    </Svg>
  );
}

/** Positions the app's markers and reports taps. It has no tiles and no gestures. */
export function FakeMapView({
  region,
  markers,
  isInteractive,
  onRegionChange,
  onPress,
  style,
}: MapViewProps) {
  const mapRef = useRef<View>(null);
  const [{ width, height }, setSize] = useState({ width: 390, height: 600 });
  const degreesPerPoint = Math.max(
    region.lngDelta / width,
    region.latDelta / height,
  );
  const visibleRegion = useMemo(
    () => ({
      ...region,
      latDelta: height * degreesPerPoint,
      lngDelta: width * degreesPerPoint,
    }),
    [region, width, height, degreesPerPoint],
  );

  const reportRegion = useEffectEvent(() => onRegionChange?.(visibleRegion));
  useEffect(() => {
    reportRegion();
  }, [visibleRegion]);

  function reportPress({
    nativeEvent: { pageX, pageY },
  }: GestureResponderEvent) {
    mapRef.current?.measureInWindow((left, top) =>
      onPress?.({
        lat: region.lat - (pageY - top - height / 2) * degreesPerPoint,
        lng: region.lng + (pageX - left - width / 2) * degreesPerPoint,
      }),
    );
  }

  return (
    <View
      ref={mapRef}
      style={[styles.map, style]}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize(layout)
      }
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={!isInteractive}
        onPress={reportPress}
        style={StyleSheet.absoluteFill}
      >
        <MapBackdrop />
      </Pressable>
      {markers.map(marker => (
        <Pressable
          key={marker.key}
          role="button"
          aria-label={marker.accessibilityLabel}
          disabled={!isInteractive}
          onPress={marker.onPress}
          style={[
            styles.marker,
            {
              left:
                (width - marker.size) / 2 +
                (marker.lng - region.lng) / degreesPerPoint,
              top:
                (height - marker.size) / 2 -
                (marker.lat - region.lat) / degreesPerPoint,
            },
          ]}
        >
          {marker.view}
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: '#EEF1E8' },
  marker: { position: 'absolute' },
});
