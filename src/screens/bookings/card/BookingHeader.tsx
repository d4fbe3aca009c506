import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { DetailText } from '../../../components/DetailText';
import { IconTile } from '../../../components/IconTile';
import { Column, Row } from '../../../components/Layout';
import type { Tone } from '../../../config/theme';
import {
  getTicketMode,
  type Booking,
  type BookingParty,
  type BookingStatus,
} from '../../../domain/bookings/booking';
import { getCurrentStatus } from '../../../domain/bookings/status';
import {
  getCategoryAppearance,
  useCategory,
} from '../../../hooks/useDirectory';
import { useNow } from '../../../hooks/useNow';
import { joinDetails } from '../../../i18n/formatter';
import { useFormatter } from '../../../i18n/useFormatter';
import { MODE_APPEARANCES } from '../../common/modeAppearances';
import {
  formatBookingTitle,
  formatPeriod,
  formatRequesterName,
} from '../bookingText';

/** At the default text size. With less room, the status moves below the title. */
const MIN_TITLE_WIDTH = 110;

const STATUS_TONES: Record<BookingStatus, Tone> = {
  pending: 'amber',
  accepted: 'green',
  declined: 'red',
  cancelled: 'neutral',
  completed: 'blue',
  expired: 'neutral',
};

export interface BookingProps {
  booking: Booking;
  /** The party that the signed-in user is. */
  viewer: BookingParty;
}

export function StatusBadge({ status }: { status: BookingStatus }) {
  const { t } = useFormatter();
  return (
    <Badge
      label={t(`bookings.statuses.${status}`)}
      tone={STATUS_TONES[status]}
    />
  );
}

/** A requester sees what they booked first; a provider sees who booked it. */
export function BookingHeader({ booking, viewer }: BookingProps) {
  const formatter = useFormatter();
  const now = useNow();
  const flexBasis = MIN_TITLE_WIDTH * useWindowDimensions().fontScale;
  const category = useCategory(booking.categoryId);
  const mode = getTicketMode(booking);
  const appearance = mode
    ? MODE_APPEARANCES[mode]
    : getCategoryAppearance(category);
  const title = formatBookingTitle(booking, formatter);
  const { trip } = booking;
  const details = joinDetails(
    viewer === 'provider' && title,
    trip && formatter.formatText(booking.title, booking.titleEn),
    trip?.fareClass && formatter.formatName(trip.fareClass),
  );

  return (
    <Row gap="md" align="flex-start">
      <IconTile {...appearance} />
      <Column fill>
        <Row wrap align="flex-start" style={styles.titleRow}>
          <AppText variant="subheading" style={[styles.title, { flexBasis }]}>
            {viewer === 'provider'
              ? formatRequesterName(booking, formatter)
              : title}
          </AppText>
          <StatusBadge status={getCurrentStatus(booking, now)} />
        </Row>
        <DetailText variant="captionStrong" color="textSecondary">
          {formatPeriod(booking, now, formatter)}
        </DetailText>
        {!!details && (
          <DetailText variant="caption" color="textCaption">
            {details}
          </DetailText>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  titleRow: { rowGap: 0 },
  title: { flexGrow: 1, flexShrink: 1 },
});
