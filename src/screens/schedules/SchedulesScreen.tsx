import { useState } from 'react';
import { AsyncContent } from '../../components/AsyncContent';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { TransportMode } from '../../domain/schedules/schedule';
import { getDhakaDate } from '../../domain/time/dhakaTime';
import { useReferenceData } from '../../hooks/useDirectory';
import { useNow } from '../../hooks/useNow';
import { useFormatter } from '../../i18n/useFormatter';
import type { ScreenProps } from '../../navigation/types';
import { MODE_APPEARANCES } from '../common/modeAppearances';
import { LastUpdated, OfflineBanner } from '../common/OfflineBanner';
import { DateChips } from './DateChips';
import { ModeTabs } from './ModeTabs';
import { StopPairPicker } from './StopPairPicker';
import { TripList } from './TripList';
import { useRouteSelection } from './useRouteSelection';

export function SchedulesScreen({
  navigation,
  route,
}: ScreenProps<'Schedules'>) {
  const { t } = useFormatter();
  const stopDataset = useReferenceData('stops');
  const departureDataset = useReferenceData('departures');
  const { cachedAt, refetch } = departureDataset;
  const { mode, departures, stopPair, setLastMode, setStopPair } =
    useRouteSelection(route.params?.mode);
  const today = getDhakaDate(useNow());
  const [pickedDate, setPickedDate] = useState(today);
  // The screen may stay open past midnight.
  const date = pickedDate < today ? today : pickedDate;

  function selectMode(newMode: TransportMode) {
    setLastMode(newMode);
    navigation.setParams({ mode: newMode });
  }

  return (
    <Screen
      title={t('schedules.title')}
      toolbar={<ModeTabs value={mode} onChange={selectMode} />}
      banner={
        <OfflineBanner cachedAt={cachedAt} reason={t('schedules.offline')} />
      }
    >
      <AsyncContent
        state={{
          data: stopDataset.data && departureDataset.data,
          error: stopDataset.error ?? departureDataset.error,
          refetch,
        }}
      >
        {() =>
          stopPair ? (
            <TripList
              key={mode}
              departures={departures}
              stopPair={stopPair}
              date={date}
              onDateChange={setPickedDate}
              onRefresh={refetch}
              header={
                <>
                  <StopPairPicker
                    mode={mode}
                    value={stopPair}
                    onChange={setStopPair}
                  />
                  <DateChips value={date} onChange={setPickedDate} />
                </>
              }
              footer={<LastUpdated cachedAt={cachedAt} />}
            />
          ) : (
            <EmptyState
              {...MODE_APPEARANCES[mode]}
              title={t(`schedules.noTimetable.${mode}`)}
              message={t('schedules.noTimetable.hint')}
              action={{
                label: t('schedules.noTimetable.action'),
                onPress: () => navigation.navigate('Support'),
              }}
            />
          )
        }
      </AsyncContent>
    </Screen>
  );
}
