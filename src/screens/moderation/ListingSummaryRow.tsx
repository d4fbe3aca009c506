import type { ReactNode } from 'react';
import { SummaryRow } from '../../components/SummaryRow';
import type { Listing } from '../../domain/listings/listing';
import { getCategoryAppearance, useCategory } from '../../hooks/useDirectory';
import { useNow } from '../../hooks/useNow';
import { joinDetails } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/useFormatter';
import { Thumbnail } from '../common/Photo';
import { StateBadges } from './StateBadges';

interface ListingSummaryRowProps {
  listing: Listing;
  trailing?: ReactNode;
  onPress?(): void;
}

/** A listing's title, category, area, age and moderation state. */
export function ListingSummaryRow({
  listing,
  trailing,
  onPress,
}: ListingSummaryRowProps) {
  const { formatName, formatArea, formatTimeAgo } = useFormatter();
  const category = useCategory(listing.categoryId);
  const now = useNow();
  const changedAt =
    (listing.status === 'pending' && listing.submittedAt) || listing.updatedAt;
  return (
    <SummaryRow
      leading={
        <Thumbnail
          {...getCategoryAppearance(category)}
          photoId={listing.photos[0]}
          size={56}
        />
      }
      title={listing.title}
      subtitle={joinDetails(
        category && formatName(category),
        formatArea(listing.area),
        formatTimeAgo(changedAt, now),
      )}
      trailing={trailing}
      hasChevron={!!onPress}
      onPress={onPress}
    >
      <StateBadges listing={listing} />
    </SummaryRow>
  );
}
