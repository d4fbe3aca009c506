import { Notice } from '../../components/Notice';
import { SkeletonCard } from '../../components/SkeletonList';
import { TileGrid, type Tile } from '../../components/TileGrid';
import { getChildCategories } from '../../domain/categories/categoryTree';
import { useReferenceData } from '../../hooks/useDirectory';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useCategoryTile } from '../common/useCategoryTile';
import { useFeatureTiles, type FeatureKey } from '../common/useFeatureTiles';

const CATEGORY_TILE_COUNT = 7;

export function HomeTiles() {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const { data: categories, error, refetch } = useReferenceData('categories');
  const createCategoryTile = useCategoryTile();
  const featureTiles = useFeatureTiles();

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

  const getFeatureTiles = (...keys: FeatureKey[]) =>
    featureTiles.filter(tile => keys.includes(tile.key));
  const tiles = [
    ...categoryTiles.slice(0, 2),
    ...getFeatureTiles('blood', 'schedules'),
    ...categoryTiles.slice(2),
    ...getFeatureTiles('matrimony', 'places'),
    allServicesTile,
  ];

  return (
    <>
      <TileGrid tiles={tiles} />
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
