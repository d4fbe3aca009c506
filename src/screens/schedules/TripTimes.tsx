import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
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
  const { formatTime, formatDuration } = formatter;
  const formatStopName = useStopNameFormatter();
  const { departsAt, arrivesAt } = trip;
  const { icon, tone } = MODE_APPEARANCES[trip.departure.mode];
  const dayOffset = countDaysBetween(
    getDhakaDate(departsAt),
    getDhakaDate(arrivesAt),
  );
  return (
    <Column>
      <Row>
        <Row fill>
          <AppText variant="heading" style={styles.time}>
            {formatTime(getDhakaTime(departsAt))}
          </AppText>
          <View style={styles.line} />
        </Row>
        <Icon name={icon} size={16} color={tones[tone].foreground} />
        <Row fill>
          <View style={styles.line} />
          <AppText variant="heading" align="right" style={styles.time}>
            {formatTime(getDhakaTime(arrivesAt))}
          </AppText>
        </Row>
      </Row>
      <Row align="flex-start" gap="xs">
        <Column fill>
          <AppText variant="caption" color="textCaption">
            {formatStopName(trip.originStopId)}
          </AppText>
        </Column>
        <Column style={styles.duration}>
          <AppText variant="caption" color="textSecondary" align="center">
            {formatDuration(arrivesAt - departsAt)}
          </AppText>
        </Column>
        <Column fill>
          <AppText variant="caption" color="textCaption" align="right">
            {formatStopName(trip.destinationStopId)}
          </AppText>
          {dayOffset > 0 && (
            <AppText variant="captionStrong" color="link" align="right">
              {formatDayOffset(dayOffset, formatter)}
            </AppText>
          )}
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  time: { flexShrink: 1 },
  duration: { width: 92 },
  line: { flex: 1, height: 1, backgroundColor: colors.inputBorder },
});
