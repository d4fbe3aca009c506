import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconText } from '../../../components/IconText';
import { Column, Divider } from '../../../components/Layout';
import { spacing } from '../../../config/theme';
import { getTicketMode, type Booking } from '../../../domain/bookings/booking';
import { formatReferenceCode } from '../../../domain/bookings/referenceCode';
import { getCurrentStatus } from '../../../domain/bookings/status';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time/dhakaTime';
import { useNow } from '../../../hooks/useNow';
import { useFormatter } from '../../../i18n/useFormatter';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { describeOutcome } from '../bookingText';
import type { BookingProps } from './BookingHeader';

const URGENT_ANSWER_TIME_MS = 2 * HOUR_MS;

export function AnswerCountdown({ booking, viewer }: BookingProps) {
  const { t, formatDuration } = useFormatter();
  // `useNow` can be older than a booking that has just been created.
  const now = Math.max(useNow(), booking.createdAt);
  const remainingMs = Math.max(MINUTE_MS, booking.answerDueAt - now);
  const isUrgent = viewer === 'provider' && remainingMs < URGENT_ANSWER_TIME_MS;
  return (
    <IconText
      icon={isUrgent ? 'alarm-outline' : 'time-outline'}
      variant="caption"
      color={isUrgent ? 'dangerText' : 'textCaption'}
      text={t('bookings.card.answerWithin', {
        duration: formatDuration(remainingMs),
      })}
    />
  );
}

export function ReferenceCode({
  booking: { referenceCode, trip, priceBDT },
  viewer,
  isLarge,
}: BookingProps & { isLarge?: boolean }) {
  const { t, formatPrice } = useFormatter();
  const requesterCaption = t(
    trip ? 'bookings.card.showAtCounter' : 'bookings.card.showCode',
  );
  const align = isLarge ? 'center' : undefined;
  return (
    <Column>
      <AppText variant="caption" color="textSecondary" align={align}>
        {viewer === 'provider'
          ? t('bookings.detail.referenceCode')
          : requesterCaption}
      </AppText>
      <AppText
        variant={isLarge ? 'display' : 'heading'}
        align={align}
        selectable
        style={styles.code}
      >
        {formatReferenceCode(referenceCode ?? '')}
      </AppText>
      {!!priceBDT && (
        <AppText variant="caption" color="textSecondary" align={align}>
          {t(`bookings.card.payment.${viewer}`, {
            price: formatPrice(priceBDT),
          })}
        </AppText>
      )}
    </Column>
  );
}

function FindAnotherButton({ booking }: { booking: Booking }) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const { categoryId } = booking;
  return (
    <Button
      label={t('bookings.card.findAnother')}
      variant="link"
      isCompact
      onPress={() =>
        categoryId
          ? navigation.navigate('Category', { categoryId })
          : navigation.navigate('Schedules', { mode: getTicketMode(booking) })
      }
    />
  );
}

/** Explains a declined, cancelled or expired booking. Renders nothing for a completed one. */
export function Outcome({ booking, viewer }: BookingProps) {
  const formatter = useFormatter();
  const now = useNow();
  if (getCurrentStatus(booking, now) === 'completed') {
    return null;
  }
  const description = describeOutcome(booking, viewer, now, formatter);
  return (
    <>
      <Divider />
      <Column align="flex-start">
        {description && (
          <AppText variant="small" color="textSecondary">
            {description}
          </AppText>
        )}
        {!!booking.reason && (
          <AppText variant="small" color="textSecondary">
            {formatter.t('bookings.quotation', { text: booking.reason })}
          </AppText>
        )}
        {viewer === 'requester' && booking.cancelledBy !== viewer && (
          <Column style={styles.link}>
            <FindAnotherButton booking={booking} />
          </Column>
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 2 },
  link: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
