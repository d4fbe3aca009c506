import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { InlineIcon } from '../../components/Icon';
import { Column, Divider, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Touchable } from '../../components/Touchable';
import { colors, sizes } from '../../config/theme';
import type { Trip } from '../../domain/schedules/timetable';
import { getTripStatus } from '../../domain/schedules/tripStatus';
import { useNow } from '../../hooks/useNow';
import type { SeatAvailability } from '../../hooks/useSeatAvailability';
import { useFormatter } from '../../i18n/useFormatter';
import { TripAction } from './TripAction';
import { TripBadge } from './TripBadge';
import { TripDetails } from './TripDetails';
import { TripTimes } from './TripTimes';

/** At the default text size. With less room, the action moves below the fare. */
const MIN_FARE_WIDTH = 90;

interface DetailsToggleProps {
  trip: Trip;
  isExpanded: boolean;
  onToggle(): void;
}

/** The fare and the number of stops. */
function DetailsToggle({ trip, isExpanded, onToggle }: DetailsToggleProps) {
  const { t, formatPrice } = useFormatter();
  const { mode, fareBDT, fareClasses, stopIds } = trip.departure;
  const flexBasis = MIN_FARE_WIDTH * useWindowDimensions().fontScale;
  const price = formatPrice(fareBDT);
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={onToggle}
      style={[styles.toggle, { flexBasis }]}
    >
      <Row wrap style={styles.fare}>
        <AppText variant="subheading">
          {fareClasses.length > 1 ? t('category.priceFrom', { price }) : price}
        </AppText>
        <Row gap="xs">
          <AppText variant="caption" color="textCaption">
            {t(`schedules.stopCount.${mode}`, { count: stopIds.length })}
          </AppText>
          <InlineIcon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={14}
            color={colors.textCaption}
          />
        </Row>
      </Row>
      {!trip.isFullRoute && (
        <AppText variant="caption" color="textCaption">
          {t('schedules.fullRouteFare')}
        </AppText>
      )}
    </Touchable>
  );
}

interface TripCardProps extends DetailsToggleProps {
  /** Undefined while loading and offline. */
  availability: SeatAvailability | undefined;
}

export function TripCard({ availability, ...toggleProps }: TripCardProps) {
  const { formatText } = useFormatter();
  const { trip, isExpanded } = toggleProps;
  const { operator, operatorEn } = trip.departure;
  const status = getTripStatus(trip, availability, useNow());
  return (
    <Card>
      <Row wrap justify="space-between">
        <AppText role="heading" variant="subheading" style={styles.operator}>
          {formatText(operator, operatorEn)}
        </AppText>
        <TripBadge
          status={status}
          availableSeatCount={availability?.availableSeatCount}
        />
      </Row>
      <TripTimes trip={trip} />
      {!!availability?.closureReason && (
        <Notice
          icon="alert-circle-outline"
          message={availability.closureReason}
        />
      )}
      <Column gap="sm">
        <Divider />
        <Row wrap justify="flex-end">
          <DetailsToggle {...toggleProps} />
          <TripAction trip={trip} status={status} />
        </Row>
      </Column>
      {isExpanded && <TripDetails trip={trip} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  operator: { flexShrink: 1 },
  toggle: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  fare: { rowGap: 0 },
});
