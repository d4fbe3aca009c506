import { useState } from 'react';
import { AsyncContent } from '../../../components/AsyncContent';
import { CardList } from '../../../components/CardList';
import { Chip, ChipRow } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import {
  EVENT_TYPES,
  type Event,
  type EventType,
} from '../../../domain/events/event';
import { isThisWeek, sortNewestFirst } from '../../../domain/events/timing';
import { useReferenceData } from '../../../hooks/useDirectory';
import { useNow } from '../../../hooks/useNow';
import { useFormatter } from '../../../i18n/useFormatter';
import { EventRow } from '../../common/EventRow';
import { LastUpdated, OfflineBanner } from '../../common/OfflineBanner';

export function EventsScreen() {
  const { t } = useFormatter();
  const now = useNow();
  const dataset = useReferenceData('events');
  const [selectedType, setSelectedType] = useState<EventType | null>(null);
  const [isWeekOnly, setIsWeekOnly] = useState(false);

  function matchesFilters(event: Event): boolean {
    return (
      (!selectedType || event.type === selectedType) &&
      (!isWeekOnly || isThisWeek(event, now))
    );
  }

  function clearFilters() {
    setSelectedType(null);
    setIsWeekOnly(false);
  }

  return (
    <Screen
      title={t('features.events')}
      toolbar={
        <ChipRow>
          <Chip
            type="toggle"
            icon="calendar-outline"
            label={t('content.events.thisWeek')}
            isSelected={isWeekOnly}
            onPress={() => setIsWeekOnly(!isWeekOnly)}
          />
          {[null, ...EVENT_TYPES].map(type => (
            <Chip
              key={String(type)}
              label={type ? t(`content.events.types.${type}`) : t('common.all')}
              isSelected={type === selectedType}
              onPress={() => setSelectedType(type)}
            />
          ))}
        </ChipRow>
      }
      banner={<OfflineBanner cachedAt={dataset.cachedAt} />}
    >
      <AsyncContent state={dataset}>
        {events => (
          <CardList
            items={sortNewestFirst(events.filter(matchesFilters))}
            getKey={event => event.id}
            renderItem={event => <EventRow event={event} />}
            footer={<LastUpdated cachedAt={dataset.cachedAt} />}
            empty={
              <EmptyState
                icon="ticket"
                title={t('content.events.empty')}
                message={t('content.events.emptyHint')}
                action={
                  selectedType || isWeekOnly
                    ? {
                        label: t('category.clearFilters'),
                        onPress: clearFilters,
                      }
                    : undefined
                }
              />
            }
            onRefresh={dataset.refetch}
            scrollResetKey={`${selectedType}:${isWeekOnly}`}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
