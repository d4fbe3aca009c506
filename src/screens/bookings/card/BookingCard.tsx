import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Divider, Row } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import { isBookingActive } from '../../../domain/bookings/status';
import { useMarkNotificationsSeen } from '../../../hooks/useNotifications';
import { useNow } from '../../../hooks/useNow';
import { useFormatter } from '../../../i18n/useFormatter';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { CallButton } from '../../common/CallButton';
import { getOtherParty } from '../bookingText';
import { BookingActions } from './BookingActions';
import { BookingHeader, type BookingProps } from './BookingHeader';
import { OverlapNotice, PatientAndNote } from './RequestDetails';
import { AnswerCountdown, Outcome, ReferenceCode } from './StatusDetails';

/** At the default text size. With less room, the buttons move to their own line. */
const MIN_STATUS_WIDTH = 110;

function ActiveBookingContent(props: BookingProps) {
  const { booking, viewer } = props;
  const { name, phone } = getOtherParty(booking, viewer, useFormatter());
  const { fontScale } = useWindowDimensions();
  const isPending = booking.status === 'pending';
  const needsAnswer = isPending && viewer === 'provider';
  // The key resets the buttons' state when the list recycles this card.
  const actions = <BookingActions key={booking.id} {...props} />;
  return (
    <>
      {viewer === 'provider' && <PatientAndNote booking={booking} />}
      {needsAnswer && <OverlapNotice booking={booking} />}
      <Divider />
      <Row wrap justify="flex-end">
        <View
          style={[styles.status, { flexBasis: MIN_STATUS_WIDTH * fontScale }]}
        >
          {isPending ? (
            <AnswerCountdown {...props} />
          ) : (
            <ReferenceCode {...props} />
          )}
        </View>
        <Row>
          {!needsAnswer && actions}
          {!!phone && <CallButton name={name} phone={phone} />}
        </Row>
      </Row>
      {needsAnswer && <Row align="stretch">{actions}</Row>}
    </>
  );
}

export function BookingCard(props: BookingProps) {
  const navigation = useAppNavigation();
  const isActive = isBookingActive(props.booking, useNow());
  useMarkNotificationsSeen('bookings', props.booking.id);
  return (
    <Card>
      <Touchable
        onPress={() =>
          navigation.navigate('BookingDetail', { bookingId: props.booking.id })
        }
      >
        <BookingHeader {...props} />
      </Touchable>
      {isActive ? <ActiveBookingContent {...props} /> : <Outcome {...props} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1 },
});
