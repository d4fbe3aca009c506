import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconAppearance } from '../../components/IconTile';
import { IconPin, PIN_SIZE } from '../../components/MapPins';
import { Touchable } from '../../components/Touchable';
import { radii } from '../../config/theme';
import type { Coordinates } from '../../domain/geo/coordinates';
import { fitRegion } from '../../domain/geo/regions';
import { useExternalActions } from '../../hooks/useExternalActions';
import { useFormatter } from '../../i18n/useFormatter';
import { usePlatformAdapters } from '../../platform/PlatformContext';

const PREVIEW_DEGREES = 0.006;

/** A static map that opens directions. Renders nothing in a build without a map. */
export function PinPreview({
  lat,
  lng,
  ...appearance
}: Coordinates & IconAppearance) {
  const { t } = useFormatter();
  const { MapView } = usePlatformAdapters();
  const { openDirections } = useExternalActions();
  const region = useMemo(
    () => fitRegion([{ lat, lng }], PREVIEW_DEGREES),
    [lat, lng],
  );
  if (!MapView) {
    return null;
  }
  const accessibilityLabel = t('common.map.openInMaps');
  const marker = {
    key: 'pin',
    lat,
    lng,
    size: PIN_SIZE,
    accessibilityLabel,
    view: <IconPin {...appearance} />,
  };
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => openDirections({ lat, lng })}
    >
      <View aria-hidden style={styles.frame}>
        <MapView
          isInteractive={false}
          region={region}
          markers={[marker]}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 140,
    borderRadius: radii.card,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
