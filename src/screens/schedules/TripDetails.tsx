import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FactGrid } from '../../components/FactGrid';
import { Column, Row } from '../../components/Layout';
import { colors, spacing } from '../../config/theme';
import type { Trip } from '../../domain/schedules/timetable';
import { useFormatter } from '../../i18n/useFormatter';
import { formatRunningDays } from './departureText';
import { useStopNameFormatter } from './useStops';

const MARKER_SIZE = 12;

/** Every stop of the route, with the trip's part highlighted. */
function StopTimeline({ trip }: { trip: Trip }) {
  const { formatTime } = useFormatter();
  const formatStopName = useStopNameFormatter();
  const { stopIds, times } = trip.departure;
  const originIndex = stopIds.indexOf(trip.originStopId);
  const destinationIndex = stopIds.indexOf(trip.destinationStopId);

  /** Styles the line from the stop at `index` to the next one. */
  function getSegmentStyle(index: number) {
    return [
      styles.segment,
      index >= 0 && index < stopIds.length - 1 && styles.onRoute,
      index >= originIndex && index < destinationIndex && styles.onTrip,
    ];
  }

  return (
    <View role="list">
      {stopIds.map((stopId, index) => {
        const isOnTrip = index >= originIndex && index <= destinationIndex;
        const isTripEnd = index === originIndex || index === destinationIndex;
        const textProps = {
          variant: isTripEnd ? 'label' : 'small',
          color: isOnTrip ? 'text' : 'textCaption',
        } as const;
        return (
          <Row key={stopId} role="listitem" gap="md">
            <View style={styles.track}>
              <View style={getSegmentStyle(index - 1)} />
              <View
                style={[
                  styles.marker,
                  isOnTrip && styles.tripMarker,
                  isTripEnd && styles.onTrip,
                ]}
              />
              <View style={getSegmentStyle(index)} />
            </View>
            <Column fill style={styles.name}>
              <AppText {...textProps}>{formatStopName(stopId)}</AppText>
            </Column>
            <AppText {...textProps}>{formatTime(times[index] ?? '')}</AppText>
          </Row>
        );
      })}
    </View>
  );
}

export function TripDetails({ trip }: { trip: Trip }) {
  const formatter = useFormatter();
  const { t, formatText, formatName, formatPrice, formatPhone } = formatter;
  const { routeName, routeNameEn, daysOfWeek, counterPhone, fareClasses } =
    trip.departure;
  return (
    <Column gap="sm">
      <AppText variant="label">{formatText(routeName, routeNameEn)}</AppText>
      <StopTimeline trip={trip} />
      <FactGrid
        facts={[
          {
            label: t('schedules.runningDays'),
            value: formatRunningDays(daysOfWeek, formatter),
          },
          {
            label: t('schedules.counterPhone'),
            value: counterPhone && formatPhone(counterPhone),
          },
          ...fareClasses.map(fareClass => ({
            label: formatName(fareClass),
            value: formatPrice(fareClass.fareBDT),
          })),
        ]}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', alignItems: 'center' },
  segment: { flex: 1, width: 2 },
  onRoute: { backgroundColor: colors.inputBorder },
  onTrip: { backgroundColor: colors.link },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.inputBorder,
  },
  tripMarker: { borderColor: colors.link },
  name: { paddingVertical: spacing.xs },
});
