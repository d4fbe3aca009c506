import { sortNewestFirst } from '../../../domain/events/timing';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/types';
import { EventRow } from '../../common/EventRow';
import { RecordListScreen } from '../../editors/RecordListScreen';

export function ManageEventsScreen({
  navigation,
}: ScreenProps<'ManageEvents'>) {
  const { t } = useFormatter();
  return (
    <RecordListScreen
      collection="events"
      title={t('features.events')}
      icon="ticket"
      addAction={{
        label: t('content.events.add'),
        onPress: () => navigation.navigate('EventEditor'),
      }}
      selectRecords={sortNewestFirst}
      getNames={event => [event.title, event.titleEn, event.venue]}
      renderRecord={event => (
        <EventRow
          event={event}
          onPress={() =>
            navigation.navigate('EventEditor', { recordId: event.id })
          }
        />
      )}
    />
  );
}
