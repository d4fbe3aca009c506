import { useState } from 'react';
import { AsyncContent } from '../../../components/AsyncContent';
import { EmptyState } from '../../../components/EmptyState';
import { SearchInput } from '../../../components/SearchInput';
import { SectionHeader } from '../../../components/SectionHeader';
import { TileGrid, type Tile } from '../../../components/TileGrid';
import type { Category } from '../../../domain/categories/category';
import { getChildCategories } from '../../../domain/categories/categoryTree';
import { matchNames } from '../../../domain/search/matchNames';
import { useReferenceData } from '../../../hooks/useDirectory';
import { useFormatter } from '../../../i18n/useFormatter';
import { useCategoryTile } from '../../common/useCategoryTile';
import { useSupportAction } from '../../common/useSupportAction';

interface CategoryStepProps {
  /** The step shows the children of this category, if it has any. */
  parentId?: string | null;
  onParentChange(parentId: string | null): void;
  onSelect(category: Category): void;
}

function CategoryPicker({
  categories,
  parentId,
  onParentChange,
  onSelect,
}: CategoryStepProps & { categories: Category[] }) {
  const { t, formatName } = useFormatter();
  const createCategoryTile = useCategoryTile();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const hasChildren = ({ id }: Category) =>
    getChildCategories(categories, id).length > 0;
  const parent = categories.find(
    category => category.id === parentId && hasChildren(category),
  );

  function openCategory(category: Category) {
    if (hasChildren(category)) {
      setQuery('');
      onParentChange(category.id);
    } else {
      onSelect(category);
    }
  }

  function createTile(category: Category): Tile {
    return {
      ...createCategoryTile(category),
      onPress: () => openCategory(category),
    };
  }

  function getTiles(): Tile[] {
    if (isSearching) {
      return matchNames(categories, query, ({ name, nameEn, synonyms }) => [
        name,
        nameEn,
        ...synonyms,
      ]).map(createTile);
    }
    if (!parent) {
      return getChildCategories(categories, null).map(createTile);
    }
    return [
      ...getChildCategories(categories, parent.id).map(createTile),
      {
        ...createTile(parent),
        icon: 'ellipsis-horizontal',
        label: t('posting.editor.otherCategory'),
        onPress: () => onSelect(parent),
      },
    ];
  }

  const tiles = getTiles();
  return (
    <>
      <SearchInput
        value={query}
        onChange={setQuery}
        placeholder={t('posting.editor.searchCategories')}
      />
      {parent && !isSearching && (
        <SectionHeader
          title={formatName(parent)}
          action={{
            label: t('posting.editor.allCategories'),
            onPress: () => onParentChange(null),
          }}
        />
      )}
      {tiles.length > 0 ? (
        <TileGrid tiles={tiles} />
      ) : (
        <EmptyState
          icon="search"
          tone="neutral"
          title={t('common.noMatches')}
        />
      )}
    </>
  );
}

export function CategoryStep(props: CategoryStepProps) {
  const { t } = useFormatter();
  const supportAction = useSupportAction();
  return (
    <AsyncContent state={useReferenceData('categories')}>
      {categories =>
        categories.length > 0 ? (
          <CategoryPicker {...props} categories={categories} />
        ) : (
          <EmptyState
            icon="grid"
            tone="neutral"
            title={t('posting.editor.noCategories')}
            action={supportAction}
          />
        )
      }
    </AsyncContent>
  );
}
