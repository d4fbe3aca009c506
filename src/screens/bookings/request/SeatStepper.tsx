import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { sizes } from '../../../config/theme';
import { useFormatter } from '../../../i18n/useFormatter';

interface SeatStepperProps {
  seats: number;
  maxSeatCount: number;
  onChange(seats: number): void;
}

export function SeatStepper({
  seats,
  maxSeatCount,
  onChange,
}: SeatStepperProps) {
  const { t, formatDigits } = useFormatter();
  return (
    <Row gap="xs">
      <IconButton
        icon="remove"
        label={t('bookings.ticket.removeSeat')}
        appearance="amber"
        isDisabled={seats <= 1}
        onPress={() => onChange(seats - 1)}
      />
      <AppText
        variant="title"
        align="center"
        aria-live="polite"
        style={styles.count}
      >
        {formatDigits(seats)}
      </AppText>
      <IconButton
        icon="add"
        label={t('bookings.ticket.addSeat')}
        appearance="amber"
        isDisabled={seats >= maxSeatCount}
        onPress={() => onChange(seats + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  count: { minWidth: sizes.touchTarget },
});
