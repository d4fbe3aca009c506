import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { IconText } from '../../components/IconText';
import { Column, Row } from '../../components/Layout';
import type { ListingSummary } from '../../domain/listingIndex/summary';
import { useCategory } from '../../hooks/useDirectory';
import { useLocationText } from '../../hooks/useLocation';
import { useNow } from '../../hooks/useNow';
import { useFormatter } from '../../i18n/useFormatter';
import { describeAvailability } from '../common/listingText';

export function ListingHeading({ summary }: { summary: ListingSummary }) {
  const formatter = useFormatter();
  const category = useCategory(summary.categoryId);
  const availability = describeAvailability(summary, useNow(), formatter);
  const locationText = useLocationText(summary);
  return (
    <Column gap="xs">
      <Row wrap>
        {category && (
          <Badge tone={category.tone} label={formatter.formatName(category)} />
        )}
        {availability && (
          <Badge
            tone={availability.tone}
            label={availability.detailedLabel ?? availability.label}
          />
        )}
      </Row>
      <AppText role="heading" variant="title" selectable>
        {summary.title}
      </AppText>
      <IconText icon="location-outline" text={locationText} />
    </Column>
  );
}
