import { Notice } from '../../components/Notice';
import type { ListingState } from '../../domain/listings/listing';
import { useFormatter } from '../../i18n/useFormatter';

/** Shows why a moderator rejected or paused the listing, or nothing. */
export function ModeratorReason({ listing }: { listing: ListingState }) {
  const { t } = useFormatter();
  if (!listing.rejectReason) {
    return null;
  }
  return (
    <Notice
      isError
      icon="alert-circle"
      message={t('posting.mine.rejectReason', { reason: listing.rejectReason })}
    />
  );
}
