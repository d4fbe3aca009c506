import { AsyncContent } from '../../components/AsyncContent';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useListingIndex } from '../../hooks/useDirectory';
import { usePreference } from '../../hooks/usePreference';
import { useFormatter } from '../../i18n/useFormatter';
import { ListingRow } from '../common/ListingRow';
import { OfflineBanner } from '../common/OfflineBanner';
import { useBrowseAction } from '../common/useBrowseAction';

export function BookmarksScreen() {
  const { t } = useFormatter();
  const browseAction = useBrowseAction();
  const listingIndex = useListingIndex();
  const [bookmarkIds] = usePreference('bookmarkIds');
  return (
    <Screen
      title={t('services.bookmarks')}
      banner={<OfflineBanner cachedAt={listingIndex.cachedAt} />}
    >
      <AsyncContent state={listingIndex}>
        {summaries => (
          <CardList
            items={summaries
              .filter(summary => bookmarkIds.includes(summary.id))
              .sort(
                (a, b) => bookmarkIds.indexOf(a.id) - bookmarkIds.indexOf(b.id),
              )}
            getKey={summary => summary.id}
            renderItem={summary => <ListingRow summary={summary} />}
            onRefresh={listingIndex.refetch}
            empty={
              <EmptyState
                icon="bookmark"
                title={t('services.noBookmarks')}
                message={t('services.noBookmarksHint')}
                action={browseAction}
              />
            }
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
