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
    <Row align="flex-start">
      <Column fill>
        <AppText variant="heading">
          {formatTime(getDhakaTime(departsAt))}
        </AppText>
        <AppText variant="caption" color="textCaption">
          {formatStopName(trip.originStopId)}
        </AppText>
      </Column>
      <Column fill style={styles.duration}>
        <AppText variant="caption" color="textCaption" align="center">
          {formatDuration(arrivesAt - departsAt)}
        </AppText>
        <Row gap="xs">
          <View style={styles.line} />
          <Icon name={icon} size={16} color={tones[tone].foreground} />
          <View style={styles.line} />
        </Row>
      </Column>
      <Column fill>
        <AppText variant="heading" align="right">
          {formatTime(getDhakaTime(arrivesAt))}
        </AppText>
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
  );
}

const styles = StyleSheet.create({
  duration: { paddingTop: 6 },
  line: { flex: 1, height: 1, backgroundColor: colors.inputBorder },
});
