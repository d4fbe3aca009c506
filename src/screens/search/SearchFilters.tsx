import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { MenuChip } from '../../components/MenuChip';
import { spacing } from '../../config/theme';
import { getChildCategories } from '../../domain/categories/categoryTree';
import { getCategoryNames } from '../../domain/search/facets';
import {
  getCategoryAppearance,
  useReferenceData,
} from '../../hooks/useDirectory';
import { useFormatter } from '../../i18n/useFormatter';
import { AreaChip } from '../common/AreaChip';
import type { SearchFilter } from './useSearchResults';

/** Offers the top-level categories, and `selectedId` when Search was opened from a child. */
function useCategoryOptions(selectedId: string | null) {
  const { formatName } = useFormatter();
  const categories = useReferenceData('categories').data ?? [];
  return [
    ...categories.filter(({ id, parentId }) => parentId && id === selectedId),
    ...getChildCategories(categories, null),
  ].map(category => ({
    value: category.id,
    label: formatName(category),
    icon: getCategoryAppearance(category).icon,
    aliases: [category, ...getChildCategories(categories, category.id)].flatMap(
      getCategoryNames,
    ),
  }));
}

interface SearchFiltersProps {
  filter: SearchFilter;
  onChange(filter: SearchFilter): void;
}

export const SearchFilters = memo(function SearchFiltersContent({
  filter,
  onChange,
}: SearchFiltersProps) {
  const { t } = useFormatter();
  return (
    <View style={styles.toolbar}>
      <ChipRow>
        <MenuChip
          label={t('services.title')}
          clearLabel={t('common.all')}
          options={useCategoryOptions(filter.categoryId)}
          value={filter.categoryId}
          onChange={categoryId => onChange({ ...filter, categoryId })}
        />
        <AreaChip
          value={filter.areaId}
          onChange={areaId => onChange({ ...filter, areaId })}
        />
        <Chip
          type="toggle"
          label={t('category.openNow')}
          isSelected={filter.isOpenNow}
          onPress={() => onChange({ ...filter, isOpenNow: !filter.isOpenNow })}
        />
      </ChipRow>
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: { paddingBottom: spacing.xs },
});
