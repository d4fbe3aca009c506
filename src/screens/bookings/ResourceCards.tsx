import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { SummaryRow } from '../../components/SummaryRow';
import type { Listing } from '../../domain/listings/listing';
import type { Departure } from '../../domain/schedules/schedule';
import { getCategoryAppearance, useCategory } from '../../hooks/useDirectory';
import { joinDetails } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/useFormatter';
import { MODE_APPEARANCES } from '../common/modeAppearances';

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

export function DepartureCard({
  departure,
  onPress,
}: {
  departure: Departure;
  onPress?(): void;
}) {
  const { formatText, formatTime } = useFormatter();
  const [firstTime] = departure.times;
  const routeText = joinDetails(
    formatText(departure.routeName, departure.routeNameEn),
    firstTime && formatTime(firstTime),
  );
  return (
    <Card>
      <SummaryRow
        leading={<IconTile {...MODE_APPEARANCES[departure.mode]} />}
        title={formatText(departure.operator, departure.operatorEn)}
        subtitle={routeText}
        hasChevron={!!onPress}
        onPress={onPress}
      />
    </Card>
  );
}
