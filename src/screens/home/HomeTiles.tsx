import { TileGrid, type Tile } from '../../components/TileGrid';
import { getChildCategories } from '../../domain/categories/categoryTree';
import { useReferenceData } from '../../hooks/useDirectory';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useCategoryTile } from '../common/useCategoryTile';
import { Notice } from '../../components/Notice';
import { SkeletonCard } from '../../components/SkeletonList';

const CATEGORY_TILE_COUNT = 7;

export function HomeTiles() {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const { data: categories, error, refetch } = useReferenceData('categories');
  const createCategoryTile = useCategoryTile();

  const categoryTiles = getChildCategories(categories ?? [], null)
    .slice(0, CATEGORY_TILE_COUNT)
    .map(createCategoryTile);
  const allServicesTile: Tile = {
    key: 'allServices',
    icon: 'grid',
    tone: 'neutral',
    label: t('home.allServices'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Services' }),
  };

  return (
    <>
      <TileGrid tiles={[...categoryTiles, allServicesTile]} />
      {!categories && !error && <SkeletonCard />}
      {!categories && error && (
        <Notice
          icon="cloud-offline-outline"
          message={t('home.categoriesFailed')}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
    </>
  );
}
