import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import type { Listing } from '../../domain/listings/listing';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ListingSummaryRow } from './ListingSummaryRow';

/** A card that opens the review of `listing`. */
export function ListingReviewCard({
  listing,
  children,
}: {
  listing: Listing;
  children?: ReactNode;
}) {
  const navigation = useAppNavigation();
  return (
    <Card>
      <ListingSummaryRow
        listing={listing}
        onPress={() =>
          navigation.push('ListingReview', { listingId: listing.id })
        }
      />
      {children}
    </Card>
  );
}
