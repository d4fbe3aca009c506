import type { Tile } from '../../components/TileGrid';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Returns the tiles of the built-in features, which are not categories. */
export function useFeatureTiles() {
  const { t } = useFormatter();
  const { navigate } = useAppNavigation();
  return {
    bookmarks: {
      key: 'bookmarks',
      icon: 'bookmark',
      tone: 'amber',
      label: t('services.bookmarks'),
      onPress: () => navigate('Bookmarks'),
    },
  } satisfies Record<string, Tile>;
}
