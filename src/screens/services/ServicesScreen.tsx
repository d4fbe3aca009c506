import { AsyncContent } from '../../components/AsyncContent';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { TileGrid } from '../../components/TileGrid';
import type { Category } from '../../domain/categories/category';
import { getChildCategories } from '../../domain/categories/categoryTree';
import { useReferenceData } from '../../hooks/useDirectory';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { LastUpdated, OfflineBanner } from '../common/OfflineBanner';
import { useCategoryTile } from '../common/useCategoryTile';
import { useFeatureTiles } from '../common/useFeatureTiles';

function CategoryGroups({ categories }: { categories: Category[] }) {
  const { t } = useFormatter();
  const createCategoryTile = useCategoryTile();
  const groups = getChildCategories(categories, null).map(parent => ({
    parentTile: createCategoryTile(parent),
    childTiles: getChildCategories(categories, parent.id).map(
      createCategoryTile,
    ),
  }));
  const childlessTiles = groups
    .filter(group => group.childTiles.length === 0)
    .map(group => group.parentTile);

  return (
    <>
      {groups
        .filter(group => group.childTiles.length > 0)
        .map(({ parentTile: { key, label, onPress }, childTiles }) => (
          <Card key={key}>
            <SectionHeader
              title={label}
              action={{
                label: t('common.seeAll'),
                accessibilityLabel: t('services.seeAllOf', { name: label }),
                onPress,
              }}
            />
            <TileGrid tiles={childTiles} />
          </Card>
        ))}
      {childlessTiles.length > 0 && (
        <Card>
          <SectionHeader title={t('services.otherCategories')} />
          <TileGrid tiles={childlessTiles} />
        </Card>
      )}
    </>
  );
}

export function ServicesScreen() {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const categories = useReferenceData('categories');
  const featureTiles = useFeatureTiles();
  return (
    <Screen
      title={t('services.title')}
      headerAction={
        <IconButton
          icon="search-outline"
          label={t('common.search')}
          onPress={() => navigation.navigate('Search')}
        />
      }
      banner={<OfflineBanner cachedAt={categories.cachedAt} />}
    >
      <ScrollContent onRefresh={categories.refetch}>
        <Card>
          <SectionHeader title={t('services.features')} />
          <TileGrid tiles={featureTiles} />
        </Card>
        <AsyncContent state={categories}>
          {data => <CategoryGroups categories={data} />}
        </AsyncContent>
        <LastUpdated cachedAt={categories.cachedAt} />
      </ScrollContent>
    </Screen>
  );
}
