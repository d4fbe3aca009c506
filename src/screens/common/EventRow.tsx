import { StyleSheet, View } from 'react-native';
import { AppText, COMPACT_FONT_SCALE } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { SummaryRow } from '../../components/SummaryRow';
import { colors, radii, type Tone } from '../../config/theme';
import type { Event, EventType } from '../../domain/events/event';
import {
  getDateParts,
  getDhakaDate,
  getDhakaTime,
} from '../../domain/time/dhakaTime';
import { joinDetails } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/useFormatter';

const EVENT_TONES: Record<EventType, Tone> = {
  cinema: 'blue',
  event: 'violet',
  concert: 'pink',
};

export function EventRow({ event }: { event: Event }) {
  const { t, formatDigits, formatMonth, formatText, formatTime } =
    useFormatter();
  const { day, month } = getDateParts(getDhakaDate(event.startsAt));
  return (
    <Card>
      <SummaryRow
        leading={
          <View style={styles.date}>
            <AppText
              variant="title"
              color="primary"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {formatDigits(day)}
            </AppText>
            <AppText
              variant="caption"
              color="textInverse"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {formatMonth(month, 'short')}
            </AppText>
          </View>
        }
        title={formatText(event.title, event.titleEn)}
        subtitle={joinDetails(
          formatText(event.venue, event.venueEn),
          formatTime(getDhakaTime(event.startsAt)),
        )}
        trailing={
          <Badge
            tone={EVENT_TONES[event.type]}
            label={t(`home.eventTypes.${event.type}`)}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  date: {
    minWidth: 60,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.inverse,
  },
});
