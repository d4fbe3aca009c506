import type { IconAppearance } from '../../components/IconTile';
import type { Tile } from '../../components/TileGrid';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const FEATURES = [
  { key: 'blood', icon: 'water', tone: 'red', screen: 'Blood' },
  { key: 'schedules', icon: 'boat', tone: 'sky', screen: 'Schedules' },
  { key: 'matrimony', icon: 'heart', tone: 'pink', screen: 'Matrimony' },
  { key: 'places', icon: 'map', tone: 'sky', screen: 'Places' },
  { key: 'events', icon: 'ticket', tone: 'violet', screen: 'Events' },
  {
    key: 'administration',
    icon: 'mdi:bank',
    tone: 'blue',
    screen: 'Administration',
  },
  { key: 'support', icon: 'headset', tone: 'green', screen: 'Support' },
  { key: 'bookmarks', icon: 'bookmark', tone: 'amber', screen: 'Bookmarks' },
] as const satisfies (IconAppearance & { key: string; screen: string })[];

export type FeatureKey = (typeof FEATURES)[number]['key'];

/** Returns the tiles of the built-in features, which are not categories. */
export function useFeatureTiles(): (Tile & { key: FeatureKey })[] {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  return FEATURES.map(({ screen, ...tile }) => ({
    ...tile,
    label: t(`features.${tile.key}`),
    onPress: () => navigation.navigate(screen),
  }));
}
