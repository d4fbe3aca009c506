import { memo } from 'react';
import { AppText } from '../../components/AppText';
import { Chip, ChipGroup } from '../../components/Chip';
import type { IconName } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { TileGrid } from '../../components/TileGrid';
import { getChildCategories } from '../../domain/categories/categoryTree';
import { useReferenceData } from '../../hooks/useDirectory';
import { useFormatter } from '../../i18n/useFormatter';
import { useCategoryTile } from '../common/useCategoryTile';
import { useRecentSearches } from './useRecentSearches';

const EXAMPLES = [
  'childDoctor',
  'pharmacy',
  'launch',
  'blood',
  'electrician',
  'toLet',
] as const;

interface SearchSuggestionsProps {
  onSelect(text: string): void;
}

function QueryChips({
  texts,
  icon,
  onSelect,
}: SearchSuggestionsProps & { texts: string[]; icon: IconName }) {
  return (
    <ChipGroup>
      {texts.map(text => (
        <Chip
          key={text}
          type="action"
          icon={icon}
          label={text}
          onPress={() => onSelect(text)}
        />
      ))}
    </ChipGroup>
  );
}

export const SearchSuggestions = memo(function SearchSuggestionsContent({
  onSelect,
}: SearchSuggestionsProps) {
  const { t } = useFormatter();
  const { recentSearches, clearSearches } = useRecentSearches();
  const categories = useReferenceData('categories').data ?? [];
  const createCategoryTile = useCategoryTile();

  return (
    <ScrollContent>
      {recentSearches.length > 0 && (
        <Column gap="xs">
          <SectionHeader
            title={t('search.recent')}
            action={{ label: t('search.clearRecent'), onPress: clearSearches }}
          />
          <QueryChips
            texts={recentSearches}
            icon="time-outline"
            onSelect={onSelect}
          />
        </Column>
      )}
      <Column gap="xs">
        <SectionHeader title={t('search.suggestions')} />
        <AppText variant="small" color="textSecondary">
          {t('search.scriptHint')}
        </AppText>
        <QueryChips
          texts={EXAMPLES.map(example => t(`search.examples.${example}`))}
          icon="search-outline"
          onSelect={onSelect}
        />
      </Column>
      {categories.length > 0 && (
        <Column gap="md">
          <SectionHeader title={t('services.browse')} />
          <TileGrid
            tiles={getChildCategories(categories, null).map(createCategoryTile)}
          />
        </Column>
      )}
    </ScrollContent>
  );
});
