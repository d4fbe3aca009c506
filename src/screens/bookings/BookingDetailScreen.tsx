import { StyleSheet } from 'react-native';
import { AsyncContent } from '../../components/AsyncContent';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Layout';
import { LinkCard } from '../../components/LinkCard';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SummaryRow } from '../../components/SummaryRow';
import { TextSection } from '../../components/TextSection';
import { colors } from '../../config/theme';
import {
  canCancelBooking,
  getCurrentStatus,
  isBookingActive,
} from '../../domain/bookings/status';
import { useMarkNotificationsSeen } from '../../hooks/useNotifications';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { joinDetails } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/useFormatter';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { subscribeToBooking } from '../../services/bookings/bookings';
import { AccountGate } from '../common/AccountGate';
import { CallButton } from '../common/CallButton';
import { OfflineBanner } from '../common/OfflineBanner';
import { BookingFacts } from './BookingFacts';
import { getOtherParty } from './bookingText';
import { BookingActions } from './card/BookingActions';
import { BookingHeader, type BookingProps } from './card/BookingHeader';
import { OverlapNotice } from './card/RequestDetails';
import { AnswerCountdown, Outcome, ReferenceCode } from './card/StatusDetails';
import { PassengerListLink } from './PassengerListLink';
import { useActiveBookings } from './useActiveBookings';

function OtherPartyCard({ booking, viewer }: BookingProps) {
  const formatter = useFormatter();
  const { name, phone } = getOtherParty(booking, viewer, formatter);
  const party = viewer === 'provider' ? 'requester' : 'provider';
  return (
    <Card>
      <SummaryRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={joinDetails(
          formatter.t(`bookings.detail.${party}`),
          phone && formatter.formatPhone(phone),
        )}
        trailing={phone && <CallButton name={name} phone={phone} />}
      />
    </Card>
  );
}

function BookingContent(props: BookingProps) {
  const { booking, viewer } = props;
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const now = useNow();
  const status = getCurrentStatus(booking, now);
  const { listingId } = booking;
  useMarkNotificationsSeen('bookings', booking.id);
  return (
    <ScrollContent>
      <Card>
        <BookingHeader {...props} />
        {status === 'pending' && <AnswerCountdown {...props} />}
        {!isBookingActive(booking, now) && <Outcome {...props} />}
      </Card>
      {status === 'accepted' && (
        <Card style={styles.codeCard}>
          <ReferenceCode {...props} isLarge />
        </Card>
      )}
      {viewer === 'provider' && <OverlapNotice booking={booking} />}
      <BookingFacts booking={booking} />
      <TextSection title={t('bookings.detail.note')} text={booking.note} />
      <OtherPartyCard {...props} />
      {viewer === 'provider' && <PassengerListLink ticket={booking} />}
      {listingId && (
        <LinkCard
          icon="location"
          tone="neutral"
          title={t('bookings.detail.openListing')}
          subtitle={t('bookings.detail.openListingHint')}
          onPress={() => navigation.navigate('ListingDetail', { listingId })}
        />
      )}
    </ScrollContent>
  );
}

/** Falls back on the cache, so that a reminder opens its booking offline. */
function useBooking(bookingId: string | null) {
  const state = useSubscription(subscribeToBooking, bookingId);
  const cachedBooking = useActiveBookings().data?.find(
    ({ id }) => id === bookingId,
  );
  return state.data === undefined ? { ...state, data: cachedBooking } : state;
}

export function BookingDetailScreen({
  route,
  navigation,
}: ScreenProps<'BookingDetail'>) {
  const { t } = useFormatter();
  const { user } = useSession();
  const now = useNow();
  const state = useBooking(user && route.params.bookingId);
  const booking = state.data;
  const viewer = booking?.requesterId === user?.id ? 'requester' : 'provider';
  const hasActions =
    !!booking &&
    (viewer === 'provider'
      ? isBookingActive(booking, now)
      : canCancelBooking(booking, viewer, now));

  return (
    <Screen
      title={t('bookings.detail.title')}
      background="card"
      banner={<OfflineBanner reason={t('bookings.offline')} />}
      footer={
        hasActions && (
          <Row>
            <BookingActions
              key={booking.id}
              booking={booking}
              viewer={viewer}
              fill
            />
          </Row>
        )
      }
    >
      <AccountGate icon="calendar" message={t('activity.signInHint')}>
        {() => (
          <AsyncContent state={state}>
            {() =>
              booking ? (
                <BookingContent booking={booking} viewer={viewer} />
              ) : (
                <EmptyState
                  icon="calendar"
                  tone="neutral"
                  title={t('bookings.detail.unavailable')}
                  message={t('bookings.detail.unavailableHint')}
                  action={{
                    label: t('activity.bookings'),
                    onPress: () =>
                      navigation.popTo('Tabs', {
                        screen: 'Activity',
                        params: { tab: 'bookings' },
                      }),
                  }}
                />
              )
            }
          </AsyncContent>
        )}
      </AccountGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  codeCard: {
    borderColor: colors.primaryBorder,
    backgroundColor: colors.primaryTint,
  },
});
