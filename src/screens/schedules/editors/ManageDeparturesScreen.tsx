import { useState } from 'react';
import { IconText } from '../../../components/IconText';
import type { Departure } from '../../../domain/schedules/schedule';
import { toMinuteOfDay, type ClockTime } from '../../../domain/time/dhakaTime';
import { joinDetails } from '../../../i18n/formatter';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/types';
import { MODE_APPEARANCES } from '../../common/modeAppearances';
import { RecordListScreen } from '../../editors/RecordListScreen';
import { DepartureCard } from '../DepartureCard';
import { formatRunningDays } from '../departureText';
import { DEFAULT_MODE, ModeTabs } from '../ModeTabs';

function getStartTime({ times }: Departure): ClockTime {
  return times[0] ?? '';
}

function DaysAndSeats({ departure }: { departure: Departure }) {
  const formatter = useFormatter();
  const { daysOfWeek, seatsTotal } = departure;
  return (
    <IconText
      icon="calendar-outline"
      variant="caption"
      text={joinDetails(
        formatRunningDays(daysOfWeek, formatter),
        seatsTotal !== null &&
          formatter.t('bookings.seats', { count: seatsTotal }),
      )}
    />
  );
}

export function ManageDeparturesScreen({
  navigation,
}: ScreenProps<'ManageDepartures'>) {
  const { t } = useFormatter();
  const [mode, setMode] = useState(DEFAULT_MODE);
  return (
    <RecordListScreen
      collection="departures"
      title={t('schedules.departures.title')}
      icon={MODE_APPEARANCES[mode].icon}
      toolbar={<ModeTabs value={mode} onChange={setMode} />}
      addAction={{
        label: t('schedules.departures.add'),
        onPress: () => navigation.navigate('EditDeparture', { mode }),
      }}
      selectRecords={departures =>
        departures
          .filter(departure => departure.mode === mode)
          .sort(
            (a, b) =>
              toMinuteOfDay(getStartTime(a)) - toMinuteOfDay(getStartTime(b)),
          )
      }
      getNames={({ operator, operatorEn, routeName, routeNameEn }) => [
        operator,
        operatorEn,
        routeName,
        routeNameEn,
      ]}
      renderRecord={departure => (
        <DepartureCard
          departure={departure}
          onPress={() =>
            navigation.navigate('EditDeparture', { departureId: departure.id })
          }
        >
          <DaysAndSeats departure={departure} />
        </DepartureCard>
      )}
    />
  );
}
