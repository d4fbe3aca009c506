import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DetailText } from '../../components/DetailText';
import { IconText } from '../../components/IconText';
import { Row } from '../../components/Layout';
import { SummaryRow } from '../../components/SummaryRow';
import { useIsNarrow } from '../../components/useIsNarrow';
import { tones } from '../../config/theme';
import type { Coordinates } from '../../domain/geo/coordinates';
import type { ListingSummary } from '../../domain/listingIndex/summary';
import { getCategoryAppearance, useCategory } from '../../hooks/useDirectory';
import { useLocationText } from '../../hooks/useLocation';
import { useNow } from '../../hooks/useNow';
import { joinDetails } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { CallButton } from './CallButton';
import { describeAvailability, formatListingPrice } from './listingText';
import { Thumbnail } from './Photo';

function AvailabilityAndPrice({ summary }: { summary: ListingSummary }) {
  const formatter = useFormatter();
  const availability = describeAvailability(summary, useNow(), formatter);
  const price = formatListingPrice(summary, formatter);
  if (!availability && !price) {
    return null;
  }
  return (
    <Row wrap gap="lg" style={styles.statusLine}>
      {availability && (
        <AppText
          variant="captionStrong"
          style={{ color: tones[availability.tone].foreground }}
        >
          {availability.label}
        </AppText>
      )}
      {!!price && <AppText variant="captionStrong">{price}</AppText>}
    </Row>
  );
}

interface ListingRowProps {
  summary: ListingSummary;
  /** One detail line instead of three, for lists that mix categories. */
  isCompact?: boolean;
  /** Where distances are measured from, if not from the device. */
  origin?: Coordinates | null;
  /** Called before the listing or the dialer opens. */
  onOpen?(): void;
}

export const ListingRow = memo(function ListingRowContent({
  summary,
  isCompact,
  origin,
  onOpen,
}: ListingRowProps) {
  const { t, formatName } = useFormatter();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrow();
  const category = useCategory(summary.categoryId);
  const locationText = useLocationText(summary, origin);
  const categoryName = category && formatName(category);
  const { speciality, designation, offerType, jobType } = summary.attrs;

  function openListing() {
    onOpen?.();
    navigation.navigate('ListingDetail', { listingId: summary.id });
  }

  return (
    <Card>
      <SummaryRow
        leading={
          <Thumbnail
            {...getCategoryAppearance(category)}
            photoId={summary.coverPhotoId}
            size={isCompact || isNarrow ? 48 : 64}
          />
        }
        title={summary.title}
        subtitle={
          isCompact ? joinDetails(categoryName, locationText) : undefined
        }
        trailing={
          <CallButton
            name={summary.title}
            phone={summary.phone}
            onCall={onOpen}
          />
        }
        onPress={openListing}
      >
        {!isCompact && (
          <>
            <DetailText variant="small" color="textSecondary">
              {joinDetails(
                speciality || designation || categoryName,
                offerType && t(`listing.offerTypes.${offerType}`),
                jobType && t(`listing.jobTypes.${jobType}`),
              )}
            </DetailText>
            <IconText
              icon="location-outline"
              text={locationText}
              variant="caption"
              color="textCaption"
            />
            <AvailabilityAndPrice summary={summary} />
          </>
        )}
      </SummaryRow>
    </Card>
  );
});

const styles = StyleSheet.create({
  statusLine: { rowGap: 0 },
});
