import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FloatingButton } from '../../components/FloatingButton';
import type { IconAppearance } from '../../components/IconTile';
import { Column } from '../../components/Layout';
import { ClusterPin, IconPin, PIN_SIZE } from '../../components/MapPins';
import { Badge } from '../../components/Badge';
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
  /** The card calls `onOpen` before it navigates. */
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
  const clusters = useMemo(
    () => clusterPoints(points, visibleRegion),
    [points, visibleRegion],
  );
  const selectedItem = points.find(point => point.id === selectedId);
  const unpinnedCount = items.length - points.length;
  const closeList = () => setListedItems([]);

  function selectItem({ id, lat }: Item & Coordinates) {
    setSelectedId(id);
    // The item's card would cover a pin in the lower half of the map.
    if (lat < visibleRegion.lat) {
      setTargetRegion({ ...visibleRegion, lat });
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
        onPress: () => selectItem(item),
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
    <Column fill>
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
      {unpinnedCount > 0 && (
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
