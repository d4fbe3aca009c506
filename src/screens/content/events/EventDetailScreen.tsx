import { ActionRow } from '../../../components/ActionRow';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Column, Row } from '../../../components/Layout';
import { SummaryRow } from '../../../components/SummaryRow';
import { TextSection } from '../../../components/TextSection';
import { district } from '../../../config/district';
import type { Event } from '../../../domain/events/event';
import { getEventPhase } from '../../../domain/events/timing';
import {
  getDhakaDate,
  getDhakaTime,
  getDhakaWeekday,
} from '../../../domain/time/dhakaTime';
import { useExternalActions } from '../../../hooks/useExternalActions';
import { useNow } from '../../../hooks/useNow';
import { joinDetails } from '../../../i18n/formatter';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/types';
import { CachedRecord } from '../../common/CachedRecord';
import { DetailScreen } from '../../common/DetailScreen';
import { EVENT_APPEARANCES, EventBadges } from '../../common/EventRow';
import { OfflineBanner } from '../../common/OfflineBanner';
import { ReminderButton } from './ReminderButton';

function EventDetail({
  event,
  cachedAt,
}: {
  event: Event;
  cachedAt: number | null;
}) {
  const { t, formatDate, formatName, formatText, formatTime, formatWeekday } =
    useFormatter();
  const { openDirections, shareText } = useExternalActions();
  const isUpcoming = getEventPhase(event, useNow()) === 'upcoming';
  const title = formatText(event.title, event.titleEn);
  const venue = formatText(event.venue, event.venueEn);
  const date = formatDate(getDhakaDate(event.startsAt));
  const time = joinDetails(
    formatWeekday(getDhakaWeekday(event.startsAt)),
    formatTime(getDhakaTime(event.startsAt)),
  );

  return (
    <DetailScreen
      {...EVENT_APPEARANCES[event.type]}
      title={title}
      photoIds={[]}
      banner={<OfflineBanner cachedAt={cachedAt} />}
      footer={isUpcoming && <ReminderButton event={event} />}
    >
      <Column gap="xs">
        <Row wrap>
          <EventBadges event={event} />
        </Row>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </Column>
      <Card>
        <SummaryRow
          leading={<IconTile icon="calendar" tone="amber" />}
          title={date}
          subtitle={time}
        />
        <SummaryRow
          leading={<IconTile icon="location" tone="green" />}
          title={venue}
          subtitle={formatName(district)}
        />
      </Card>
      <ActionRow
        actions={[
          {
            icon: 'navigate',
            label: t('common.directions'),
            onPress: () => openDirections(`${venue}, ${formatName(district)}`),
          },
          {
            icon: 'share-social',
            label: t('common.share'),
            onPress: () =>
              shareText([title, joinDetails(date, time), venue].join('\n')),
          },
        ]}
      />
      <TextSection title={t('content.events.details')} text={event.details} />
    </DetailScreen>
  );
}

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>) {
  const { t } = useFormatter();
  return (
    <CachedRecord
      collection="events"
      recordId={route.params.eventId}
      title={t('features.events')}
    >
      {(event, cachedAt) => <EventDetail event={event} cachedAt={cachedAt} />}
    </CachedRecord>
  );
}
