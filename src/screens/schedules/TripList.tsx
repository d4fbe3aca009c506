import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { Column } from '../../components/Layout';
import { SectionHeader } from '../../components/SectionHeader';
import type { Departure } from '../../domain/schedules/schedule';
import type { StopPair, Trip } from '../../domain/schedules/timetable';
import {
  findNextRunningDate,
  listDayTrips,
} from '../../domain/schedules/tripSearch';
import {
  addDays,
  getDhakaDate,
  type IsoDate,
} from '../../domain/time/dhakaTime';
import { useNow } from '../../hooks/useNow';
import { useSeatAvailability } from '../../hooks/useSeatAvailability';
import { useFormatter } from '../../i18n/useFormatter';
import { NoTrips } from './NoTrips';
import { TripCard } from './TripCard';

interface TripListProps {
  departures: Departure[];
  stopPair: StopPair;
  date: IsoDate;
  header: ReactNode;
  footer: ReactNode;
  onDateChange(date: IsoDate): void;
  onRefresh(): unknown;
}

function getTripKey({ departure, serviceDate }: Trip): string {
  return `${departure.id}:${serviceDate}`;
}

export function TripList({
  departures,
  stopPair,
  date,
  header,
  footer,
  onDateChange,
  onRefresh,
}: TripListProps) {
  const { t, formatDayMonth } = useFormatter();
  const now = useNow();
  const [showsDeparted, setShowsDeparted] = useState(false);
  const [expandedKey, setExpandedKey] = useState<string | null>(null);

  const dayTrips = listDayTrips(departures, stopPair, date);
  const upcomingTrips = dayTrips.filter(({ departsAt }) => departsAt > now);
  const departedCount = dayTrips.length - upcomingTrips.length;
  const firstNextDayTrip = dayTrips.find(
    ({ departsAt }) => getDhakaDate(departsAt) !== date,
  );
  const getSeatAvailability = useSeatAvailability(upcomingTrips);

  function renderTrip(trip: Trip) {
    const key = getTripKey(trip);
    return (
      <Column gap="sm">
        {trip === firstNextDayTrip && (
          <SectionHeader
            title={t('schedules.afterMidnight', {
              date: formatDayMonth(addDays(date, 1), 'long'),
            })}
          />
        )}
        <TripCard
          trip={trip}
          availability={getSeatAvailability(trip)}
          isExpanded={key === expandedKey}
          onToggle={() => setExpandedKey(key === expandedKey ? null : key)}
        />
      </Column>
    );
  }

  return (
    <CardList
      items={showsDeparted ? dayTrips : upcomingTrips}
      getKey={getTripKey}
      renderItem={renderTrip}
      header={
        <>
          {header}
          {departedCount > 0 && (
            <Button
              label={
                showsDeparted
                  ? t('schedules.hideDeparted')
                  : t('schedules.showDeparted', { count: departedCount })
              }
              icon="time-outline"
              variant="link"
              isCompact
              onPress={() => setShowsDeparted(!showsDeparted)}
            />
          )}
        </>
      }
      empty={
        <NoTrips
          haveAllDeparted={departedCount > 0}
          nextDate={findNextRunningDate(departures, stopPair, date)}
          onDateChange={onDateChange}
        />
      }
      footer={footer}
      onRefresh={onRefresh}
    />
  );
}
