import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { LinkCard } from '../../components/LinkCard';
import { spacing } from '../../config/theme';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { PostListingCard } from '../common/PostListingCard';
import { useBrowseAction } from '../common/useBrowseAction';

export function NoResults({ text }: { text: string }) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const browseAction = useBrowseAction();
  return (
    <>
      <EmptyState
        icon="search"
        title={t('search.noResults', { text })}
        message={t('search.noResultsHint')}
        action={browseAction}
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
