import { useState } from 'react';
import { Card } from '../../../components/Card';
import { IconText } from '../../../components/IconText';
import { IconTile } from '../../../components/IconTile';
import { SummaryRow } from '../../../components/SummaryRow';
import type { Departure } from '../../../domain/schedules/schedule';
import { toMinuteOfDay, type ClockTime } from '../../../domain/time/dhakaTime';
import { joinDetails } from '../../../i18n/formatter';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/types';
import { MODE_APPEARANCES } from '../../common/modeAppearances';
import { RecordListScreen } from '../../editors/RecordListScreen';
import { formatRunningDays } from '../departureText';
import { DEFAULT_MODE, ModeTabs } from '../ModeTabs';

function getStartTime({ times }: Departure): ClockTime {
  return times[0] ?? '';
}

function DepartureCard({
  departure,
  onPress,
}: {
  departure: Departure;
  onPress(): void;
}) {
  const formatter = useFormatter();
  const { t, formatText, formatTime } = formatter;
  const { seatsTotal } = departure;
  return (
    <Card>
      <SummaryRow
        leading={<IconTile {...MODE_APPEARANCES[departure.mode]} />}
        title={formatText(departure.operator, departure.operatorEn)}
        subtitle={formatText(departure.routeName, departure.routeNameEn)}
        hasChevron
        onPress={onPress}
      >
        <IconText
          icon="time-outline"
          variant="caption"
          text={joinDetails(
            formatTime(getStartTime(departure)),
            formatRunningDays(departure.daysOfWeek, formatter),
            seatsTotal !== null && t('bookings.seats', { count: seatsTotal }),
          )}
        />
      </SummaryRow>
    </Card>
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
        />
      )}
    />
  );
}
