import { StyleSheet, View } from 'react-native';
import { LinkCard } from '../../../components/LinkCard';
import { spacing } from '../../../config/theme';
import type { Category } from '../../../domain/categories/category';
import { getChildCategories } from '../../../domain/categories/categoryTree';
import {
  getCategoryAppearance,
  useCategory,
} from '../../../hooks/useDirectory';
import { joinDetails } from '../../../i18n/formatter';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/types';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { RecordListScreen } from '../../editors/RecordListScreen';

function sortInTreeOrder(categories: Category[]): Category[] {
  return getChildCategories(categories, null).flatMap(parent => [
    parent,
    ...getChildCategories(categories, parent.id),
  ]);
}

function CategoryRow({ category }: { category: Category }) {
  const { t, formatName } = useFormatter();
  const navigation = useAppNavigation();
  const parent = useCategory(category.parentId);
  return (
    <View style={parent && styles.child}>
      <LinkCard
        {...getCategoryAppearance(category)}
        title={formatName(category)}
        subtitle={joinDetails(
          parent ? formatName(parent) : t('moderation.categories.topLevel'),
          t('moderation.categories.sortValue', { sort: category.sort }),
        )}
        onPress={() =>
          navigation.navigate('CategoryEditor', { recordId: category.id })
        }
      />
    </View>
  );
}

export function ManageCategoriesScreen({
  navigation,
}: ScreenProps<'ManageCategories'>) {
  const { t } = useFormatter();
  return (
    <RecordListScreen
      collection="categories"
      title={t('moderation.collections.categories')}
      icon="grid"
      addAction={{
        label: t('moderation.categories.add'),
        onPress: () => navigation.navigate('CategoryEditor'),
      }}
      selectRecords={sortInTreeOrder}
      getNames={({ name, nameEn, synonyms }) => [name, nameEn, ...synonyms]}
      renderRecord={category => <CategoryRow category={category} />}
    />
  );
}

const styles = StyleSheet.create({ child: { marginLeft: spacing.xl } });
