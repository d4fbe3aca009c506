import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { LinkCard } from '../../components/LinkCard';
import { spacing } from '../../config/theme';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { PostListingCard } from '../common/PostListingCard';

export function NoResults({ text }: { text: string }) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  return (
    <>
      <EmptyState
        icon="search"
        title={t('search.noResults', { text })}
        message={t('search.noResultsHint')}
        action={{
          label: t('services.browse'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Services' }),
        }}
      />
      <Column gap="md" style={styles.links}>
        <LinkCard
          icon="headset"
          tone="green"
          title={t('home.support')}
          subtitle={t('search.supportHint')}
          onPress={() => navigation.navigate('Support')}
        />
        <PostListingCard />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  links: { paddingHorizontal: spacing.lg },
});
