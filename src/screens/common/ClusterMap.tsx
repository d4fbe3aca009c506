import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Badge } from '../../components/Badge';
import { FloatingButton } from '../../components/FloatingButton';
import type { IconAppearance } from '../../components/IconTile';
import { Column } from '../../components/Layout';
import { ClusterPin, IconPin, PIN_SIZE } from '../../components/MapPins';
import { Sheet } from '../../components/Sheet';
import { spacing } from '../../config/theme';
import {
  clusterPoints,
  isSingleLocation,
  type Cluster,
} from '../../domain/geo/clustering';
import {
  hasCoordinates,
  type Coordinates,
  type OptionalCoordinates,
} from '../../domain/geo/coordinates';
import { fitRegion } from '../../domain/geo/regions';
import { useFormatter } from '../../i18n/useFormatter';
import { usePlatformAdapters } from '../../platform/PlatformContext';
import type { MapMarker } from '../../platform/types';

/** A tap on a cluster that would zoom in by less than this factor opens a list instead. */
const MIN_ZOOM_FACTOR = 1.2;

interface ClusterMapProps<Item> {
  /** The map fits the items that it is mounted with. Change its `key` to fit others. */
  items: readonly Item[];
  getLabel(item: Item): string;
  getAppearance(item: Item): IconAppearance;
  /** The card calls `onOpen` before it opens a screen or a dialog, which an open sheet would hide. */
  renderCard(item: Item, onOpen: () => void): ReactNode;
  onShowList(): void;
}

export function ClusterMap<Item extends OptionalCoordinates & { id: string }>({
  items,
  getLabel,
  getAppearance,
  renderCard,
  onShowList,
}: ClusterMapProps<Item>) {
  const { t, formatDigits } = useFormatter();
  const { MapView } = usePlatformAdapters();
  const points = useMemo(() => items.filter(hasCoordinates), [items]);
  const [targetRegion, setTargetRegion] = useState(() => fitRegion(points));
  const [visibleRegion, setVisibleRegion] = useState(targetRegion);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [listedItems, setListedItems] = useState<Item[]>([]);
  const [mapHeight, setMapHeight] = useState(0);
  const clusters = useMemo(
    () => clusterPoints(points, visibleRegion),
    [points, visibleRegion],
  );
  const selectedItem = points.find(point => point.id === selectedId);
  const unpinnedCount = items.length - points.length;
  const closeList = () => setListedItems([]);

  /** Centres the selected pin above the card and its button when they cover it. */
  function revealSelectedPin({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { lat, latDelta } = visibleRegion;
    const getLatitudeAt = (y: number) => lat + latDelta * (0.5 - y / mapHeight);
    if (selectedItem && selectedItem.lat < getLatitudeAt(layout.y - PIN_SIZE)) {
      setTargetRegion({
        ...visibleRegion,
        lat: lat + selectedItem.lat - getLatitudeAt(layout.y / 2),
      });
    }
  }

  function expandCluster(cluster: Cluster<Item & Coordinates>) {
    const region = fitRegion(cluster.points);
    if (
      isSingleLocation(cluster) ||
      region.lngDelta * MIN_ZOOM_FACTOR > visibleRegion.lngDelta
    ) {
      setListedItems(cluster.points);
    } else {
      setTargetRegion(region);
    }
  }

  function createMarker(cluster: Cluster<Item & Coordinates>): MapMarker {
    const { lat, lng } = cluster;
    const [item] = cluster.points;
    const count = cluster.points.length;
    if (item && count === 1) {
      const isSelected = item.id === selectedId;
      return {
        key: `${item.id}:${isSelected}`,
        lat,
        lng,
        size: PIN_SIZE,
        accessibilityLabel: getLabel(item),
        view: <IconPin {...getAppearance(item)} isSelected={isSelected} />,
        onPress: () => setSelectedId(item.id),
      };
    }
    return {
      key: `${lat}:${lng}:${count}`,
      lat,
      lng,
      size: PIN_SIZE,
      accessibilityLabel: t('common.map.cluster', { count }),
      view: <ClusterPin countText={formatDigits(count)} />,
      onPress: () => expandCluster(cluster),
    };
  }

  return (
    <Column
      fill
      onLayout={event => setMapHeight(event.nativeEvent.layout.height)}
    >
      {MapView && (
        <MapView
          isInteractive
          region={targetRegion}
          markers={clusters.map(createMarker)}
          onRegionChange={setVisibleRegion}
          onPress={() => setSelectedId(null)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {unpinnedCount > 0 && !selectedItem && (
        <View style={styles.note}>
          <Badge
            tone="amber"
            label={t('common.map.unpinned', { count: unpinnedCount })}
          />
        </View>
      )}
      <FloatingButton
        icon="list"
        label={t('common.map.showList')}
        onPress={onShowList}
        onLayout={revealSelectedPin}
      >
        {selectedItem && renderCard(selectedItem, closeList)}
      </FloatingButton>
      {listedItems.length > 0 && (
        <Sheet
          title={t('common.map.cluster', { count: listedItems.length })}
          onClose={closeList}
        >
          {listedItems.map(item => (
            <View key={item.id}>{renderCard(item, closeList)}</View>
          ))}
        </Sheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'center', padding: spacing.sm, pointerEvents: 'none' },
});
