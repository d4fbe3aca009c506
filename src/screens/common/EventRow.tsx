import { StyleSheet, View } from 'react-native';
import { AppText, COMPACT_FONT_SCALE } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import type { IconAppearance } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { SummaryRow } from '../../components/SummaryRow';
import { useIsNarrow } from '../../components/useIsNarrow';
import { colors, radii, spacing } from '../../config/theme';
import type { Event, EventType } from '../../domain/events/event';
import { getEventPhase } from '../../domain/events/timing';
import {
  getDateParts,
  getDhakaDate,
  getDhakaTime,
} from '../../domain/time/dhakaTime';
import { useNow } from '../../hooks/useNow';
import { joinDetails } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export const EVENT_APPEARANCES: Record<EventType, IconAppearance> = {
  cinema: { icon: 'film', tone: 'blue' },
  event: { icon: 'ticket', tone: 'violet' },
  concert: { icon: 'musical-notes', tone: 'pink' },
};

export function EventBadges({ event }: { event: Event }) {
  const { t } = useFormatter();
  const phase = getEventPhase(event, useNow());
  return (
    <>
      <Badge
        tone={EVENT_APPEARANCES[event.type].tone}
        label={t(`content.events.types.${event.type}`)}
      />
      {phase !== 'upcoming' && (
        <Badge
          tone={phase === 'started' ? 'green' : 'neutral'}
          label={t(`content.events.${phase}`)}
        />
      )}
    </>
  );
}

/** Opens the event's detail screen unless `onPress` is given. */
export function EventRow({
  event,
  onPress,
}: {
  event: Event;
  onPress?(): void;
}) {
  const navigation = useAppNavigation();
  const { formatDigits, formatMonth, formatText, formatTime } = useFormatter();
  const isNarrow = useIsNarrow();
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
        accessory={
          !isNarrow && (
            <Column gap="xs" align="flex-end" style={styles.sideBadges}>
              <EventBadges event={event} />
            </Column>
          )
        }
        onPress={
          onPress ??
          (() => navigation.navigate('EventDetail', { eventId: event.id }))
        }
      >
        {isNarrow && (
          <Row wrap gap="xs" style={styles.bottomBadges}>
            <EventBadges event={event} />
          </Row>
        )}
      </SummaryRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  sideBadges: { maxWidth: '35%' },
  bottomBadges: { marginTop: spacing.xs },
  date: {
    minWidth: 60,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.inverse,
  },
});
