import type { Tile } from '../../components/TileGrid';
import type { Category } from '../../domain/categories/category';
import { getCategoryAppearance } from '../../hooks/useDirectory';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Returns a function that creates the tile that opens a category. */
export function useCategoryTile(): (category: Category) => Tile {
  const { formatName } = useFormatter();
  const navigation = useAppNavigation();
  return category => ({
    ...getCategoryAppearance(category),
    key: `category:${category.id}`,
    label: formatName(category),
    onPress: () => navigation.navigate('Category', { categoryId: category.id }),
  });
}
