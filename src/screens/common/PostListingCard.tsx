import { LinkCard } from '../../components/LinkCard';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function PostListingCard({ categoryId }: { categoryId?: string }) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  return (
    <LinkCard
      icon="add-circle"
      tone="amber"
      title={t('home.post')}
      subtitle={t('home.postHint')}
      onPress={() => navigation.navigate('ListingEditor', { categoryId })}
    />
  );
}
