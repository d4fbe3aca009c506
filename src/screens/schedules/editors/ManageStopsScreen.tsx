import { useState } from 'react';
import { LinkCard } from '../../../components/LinkCard';
import type { Stop } from '../../../domain/schedules/schedule';
import { useReferenceData } from '../../../hooks/useDirectory';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/types';
import { MODE_APPEARANCES } from '../../common/modeAppearances';
import { RecordListScreen } from '../../editors/RecordListScreen';
import { DEFAULT_MODE, ModeTabs } from '../ModeTabs';

export function ManageStopsScreen({ navigation }: ScreenProps<'ManageStops'>) {
  const { t, formatName } = useFormatter();
  const { data: departures = [] } = useReferenceData('departures');
  const [mode, setMode] = useState(DEFAULT_MODE);

  function formatUsage({ id }: Stop): string {
    const count = departures.filter(({ stopIds }) =>
      stopIds.includes(id),
    ).length;
    return count > 0
      ? t('schedules.stops.usage', { count })
      : t('schedules.stops.unused');
  }

  return (
    <RecordListScreen
      collection="stops"
      title={t('schedules.stops.title')}
      icon="location"
      toolbar={<ModeTabs value={mode} onChange={setMode} />}
      addAction={{
        label: t('schedules.stops.add'),
        onPress: () => navigation.navigate('EditStop', { mode }),
      }}
      selectRecords={stops =>
        stops
          .filter(stop => stop.mode === mode)
          .sort((a, b) => (formatName(a) < formatName(b) ? -1 : 1))
      }
      getNames={stop => [stop.name, stop.nameEn]}
      renderRecord={stop => (
        <LinkCard
          icon="location"
          tone={MODE_APPEARANCES[stop.mode].tone}
          title={formatName(stop)}
          subtitle={formatUsage(stop)}
          onPress={() => navigation.navigate('EditStop', { stopId: stop.id })}
        />
      )}
    />
  );
}
