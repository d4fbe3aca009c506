import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { SummaryRow } from '../../components/SummaryRow';
import type { Listing } from '../../domain/listings/listing';
import { getCategoryAppearance, useCategory } from '../../hooks/useDirectory';
import { useFormatter } from '../../i18n/useFormatter';

interface ListingCardProps {
  listing: Pick<Listing, 'title' | 'categoryId'>;
  /** Replaces the category's name. */
  subtitle?: string;
  onPress?(): void;
}

export function ListingCard({ listing, subtitle, onPress }: ListingCardProps) {
  const { formatName } = useFormatter();
  const category = useCategory(listing.categoryId);
  return (
    <Card>
      <SummaryRow
        leading={<IconTile {...getCategoryAppearance(category)} />}
        title={listing.title}
        subtitle={subtitle || (category && formatName(category))}
        hasChevron={!!onPress}
        onPress={onPress}
      />
    </Card>
  );
}
