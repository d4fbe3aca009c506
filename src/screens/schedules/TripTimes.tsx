import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { InlineIcon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { useIsStacked } from '../../components/useIsNarrow';
import { colors, tones } from '../../config/theme';
import type { Trip } from '../../domain/schedules/timetable';
import {
  countDaysBetween,
  getDhakaDate,
  getDhakaTime,
} from '../../domain/time/dhakaTime';
import { useFormatter } from '../../i18n/useFormatter';
import { MODE_APPEARANCES } from '../common/modeAppearances';
import { formatDayOffset } from './departureText';
import { useStopNameFormatter } from './useStops';

export function TripTimes({ trip }: { trip: Trip }) {
  const formatter = useFormatter();
  const formatStopName = useStopNameFormatter();
  const isStacked = useIsStacked();
  const { departsAt, arrivesAt } = trip;
  const { icon, tone } = MODE_APPEARANCES[trip.departure.mode];
  const dayOffset = countDaysBetween(
    getDhakaDate(departsAt),
    getDhakaDate(arrivesAt),
  );
  const arrivalAlign = isStacked ? undefined : 'right';

  const departureTime = (
    <AppText variant="heading" style={styles.time}>
      {formatter.formatTime(getDhakaTime(departsAt))}
    </AppText>
  );
  const origin = (
    <AppText variant="caption" color="textCaption">
      {formatStopName(trip.originStopId)}
    </AppText>
  );
  const modeIcon = (
    <InlineIcon name={icon} size={16} color={tones[tone].foreground} />
  );
  const duration = (
    <AppText variant="caption" color="textSecondary" align="center">
      {formatter.formatDuration(arrivesAt - departsAt)}
    </AppText>
  );
  const arrivalTime = (
    <AppText variant="heading" align={arrivalAlign} style={styles.time}>
      {formatter.formatTime(getDhakaTime(arrivesAt))}
    </AppText>
  );
  const destination = (
    <>
      <AppText variant="caption" color="textCaption" align={arrivalAlign}>
        {formatStopName(trip.destinationStopId)}
      </AppText>
      {dayOffset > 0 && (
        <AppText variant="captionStrong" color="link" align={arrivalAlign}>
          {formatDayOffset(dayOffset, formatter)}
        </AppText>
      )}
    </>
  );
  const line = <View style={styles.line} />;

  if (isStacked) {
    return (
      <Column gap="sm">
        <Column>
          {departureTime}
          {origin}
        </Column>
        <Row>
          {modeIcon}
          {duration}
          {line}
        </Row>
        <Column>
          {arrivalTime}
          {destination}
        </Column>
      </Column>
    );
  }
  return (
    <Column>
      <Row>
        <Row fill>
          {departureTime}
          {line}
        </Row>
        {modeIcon}
        <Row fill>
          {line}
          {arrivalTime}
        </Row>
      </Row>
      <Row align="flex-start" gap="xs">
        <Column fill>{origin}</Column>
        <Column style={styles.duration}>{duration}</Column>
        <Column fill>{destination}</Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  time: { flexShrink: 1 },
  duration: { width: 92 },
  line: { flex: 1, height: 1, backgroundColor: colors.inputBorder },
});
