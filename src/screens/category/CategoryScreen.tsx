import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AsyncContent } from '../../components/AsyncContent';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { spacing } from '../../config/theme';
import type { Category } from '../../domain/categories/category';
import { getChildCategories } from '../../domain/categories/categoryTree';
import {
  getCategoryAppearance,
  useReferenceData,
} from '../../hooks/useDirectory';
import { useFormatter } from '../../i18n/useFormatter';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { CachedRecord } from '../common/CachedRecord';
import { OfflineBanner } from '../common/OfflineBanner';
import { PostListingCard } from '../common/PostListingCard';
import { CategoryGuides } from '../content/guides/CategoryGuides';
import { CategoryFilters } from './CategoryFilters';
import { CategoryResults, type ResultsView } from './CategoryResults';
import { DEFAULT_QUERY, useCategoryListings } from './useCategoryListings';

function CategoryContent({ category }: { category: Category }) {
  const subcategories = getChildCategories(
    useReferenceData('categories').data ?? [],
    category.id,
  );
  const { t, formatName } = useFormatter();
  const navigation = useAppNavigation();
  const [selectedId, setSelectedId] = useState(category.id);
  const [query, setQuery] = useState(DEFAULT_QUERY);
  const [view, setView] = useState<ResultsView>('list');
  const selectedCategory =
    subcategories.find(({ id }) => id === selectedId) ?? category;
  const listings = useCategoryListings(selectedCategory.id, query);
  const { isNearestFirst, priceOrder, ...filter } = query;
  const isFiltered = Object.values(filter).some(
    value => value !== null && value !== undefined,
  );

  function selectCategory({ id, kind }: Category) {
    setSelectedId(id);
    if (kind !== selectedCategory.kind) {
      // The other filters have no chip under the new kind, so they could not be removed.
      setQuery({ isNearestFirst, areaId: query.areaId });
    }
  }

  const emptyState = isFiltered ? (
    <EmptyState
      icon="funnel"
      title={t('category.noMatches')}
      message={t('category.noMatchesHint')}
      action={{
        label: t('category.clearFilters'),
        onPress: () => setQuery({ isNearestFirst, priceOrder }),
      }}
    />
  ) : (
    <EmptyState
      {...getCategoryAppearance(selectedCategory)}
      title={t('category.empty')}
      message={t('category.emptyHint')}
      action={{
        label: t('home.post'),
        onPress: () =>
          navigation.navigate('ListingEditor', {
            categoryId: selectedCategory.id,
          }),
      }}
    />
  );

  return (
    <Screen
      title={formatName(category)}
      headerAction={
        <IconButton
          icon="search-outline"
          label={t('common.search')}
          onPress={() => navigation.push('Search', { categoryId: category.id })}
        />
      }
      toolbar={
        <View style={styles.toolbar}>
          {subcategories.length > 0 && (
            <ChipRow>
              {[category, ...subcategories].map(option => (
                <Chip
                  key={option.id}
                  label={
                    option === category ? t('common.all') : formatName(option)
                  }
                  isSelected={option === selectedCategory}
                  onPress={() => selectCategory(option)}
                />
              ))}
            </ChipRow>
          )}
          <CategoryFilters
            kind={selectedCategory.kind}
            query={query}
            onChange={changes => setQuery({ ...query, ...changes })}
          />
        </View>
      }
      banner={<OfflineBanner cachedAt={listings.cachedAt} />}
    >
      <AsyncContent state={listings}>
        {summaries => (
          <CategoryResults
            // Another selection starts at the top of the list, or refits the map.
            key={JSON.stringify([selectedCategory.id, query])}
            summaries={summaries}
            view={view}
            onViewChange={setView}
            header={<CategoryGuides category={selectedCategory} />}
            footer={<PostListingCard categoryId={selectedCategory.id} />}
            empty={emptyState}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}

export function CategoryScreen({ route }: ScreenProps<'Category'>) {
  const { t } = useFormatter();
  return (
    <CachedRecord
      collection="categories"
      recordId={route.params.categoryId}
      title={t('tabs.Services')}
    >
      {category => <CategoryContent key={category.id} category={category} />}
    </CachedRecord>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingBottom: spacing.xs },
});
