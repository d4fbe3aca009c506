import { IconButton } from '../../components/IconButton';
import { useDialogs } from '../../hooks/useDialogs';
import { usePreference } from '../../hooks/usePreference';
import { useFormatter } from '../../i18n/useFormatter';

export function BookmarkButton({ listingId }: { listingId: string }) {
  const { t } = useFormatter();
  const { showToast } = useDialogs();
  const [bookmarkIds, setBookmarkIds] = usePreference('bookmarkIds');
  const isBookmarked = bookmarkIds.includes(listingId);

  function toggleBookmark() {
    setBookmarkIds(
      isBookmarked
        ? bookmarkIds.filter(id => id !== listingId)
        : [listingId, ...bookmarkIds],
    );
    showToast(
      t(isBookmarked ? 'listing.bookmarkRemoved' : 'listing.bookmarkAdded'),
    );
  }

  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      label={t(isBookmarked ? 'listing.removeBookmark' : 'listing.addBookmark')}
      appearance="white"
      onPress={toggleBookmark}
    />
  );
}
