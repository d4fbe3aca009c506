import { useState } from 'react';
import { AsyncContent } from '../../../components/AsyncContent';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import type { BookingResource } from '../../../domain/bookings/availability';
import { bookingResourceSchema } from '../../../domain/bookings/contracts';
import { getBookableDateRange } from '../../../domain/bookings/period';
import type { IsoDate } from '../../../domain/time/dhakaTime';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useListing } from '../../../hooks/useListing';
import { useSession } from '../../../hooks/useSession';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/types';
import { usePlatformAdapters } from '../../../platform/PlatformContext';
import { AccountGate } from '../../common/AccountGate';
import { OfflineBanner } from '../../common/OfflineBanner';
import { DepartureCard } from '../../schedules/DepartureCard';
import { ListingCard } from '../ListingCard';
import { useClosedDates } from '../useClosedDates';
import { useDeparture } from '../useDeparture';
import { ClosedDateCard } from './ClosedDateCard';
import { CloseDateSheet } from './CloseDateSheet';
import { ManagedResources } from './ManagedResources';

function ListingHeader({ listingId }: { listingId: string }) {
  const { data: listing } = useListing(listingId);
  return listing && <ListingCard listing={listing} />;
}

function DepartureHeader({ departureId }: { departureId: string }) {
  const { data: departure } = useDeparture(departureId);
  return departure && <DepartureCard departure={departure} />;
}

function ClosedDateList({ resource }: { resource: BookingResource }) {
  const { t } = useFormatter();
  const state = useClosedDates(resource);
  return (
    <AsyncContent state={state}>
      {closedDates => (
        <CardList
          items={closedDates}
          getKey={({ id }) => id}
          renderItem={availability => (
            <ClosedDateCard
              key={availability.id}
              resource={resource}
              availability={availability}
            />
          )}
          header={
            <>
              {'listingId' in resource ? (
                <ListingHeader listingId={resource.listingId} />
              ) : (
                <DepartureHeader departureId={resource.departureId} />
              )}
              {closedDates.length > 0 && (
                <SectionHeader title={t('bookings.closedDates.listTitle')} />
              )}
            </>
          }
          empty={
            <EmptyState
              icon="mdi:calendar-check"
              title={t('bookings.closedDates.empty')}
              message={t('bookings.closedDates.emptyHint')}
            />
          }
          onRefresh={state.refetch}
        />
      )}
    </AsyncContent>
  );
}

function ResourceClosedDates({ resource }: { resource: BookingResource }) {
  const { t } = useFormatter();
  const { datePicker, clock } = usePlatformAdapters();
  const { user } = useSession();
  const isOnline = useIsOnline();
  const [dateToClose, setDateToClose] = useState<IsoDate | null>(null);

  async function pickDateToClose() {
    const dateRange = getBookableDateRange(clock.now());
    setDateToClose(
      await datePicker.pickDate({ value: dateRange.minDate, ...dateRange }),
    );
  }

  return (
    <Screen
      title={t('bookings.closedDates.title')}
      banner={<OfflineBanner reason={t('bookings.offline')} />}
      footer={
        user && (
          <Button
            icon="add"
            label={t('bookings.closedDates.add')}
            isDisabled={!isOnline}
            onPress={pickDateToClose}
          />
        )
      }
    >
      <AccountGate>{() => <ClosedDateList resource={resource} />}</AccountGate>
      {dateToClose && (
        <CloseDateSheet
          resource={resource}
          date={dateToClose}
          onClose={() => setDateToClose(null)}
        />
      )}
    </Screen>
  );
}

export function ClosedDatesScreen({ route }: ScreenProps<'ClosedDates'>) {
  const resource = bookingResourceSchema.safeParse(route.params).data;
  return resource ? (
    <ResourceClosedDates resource={resource} />
  ) : (
    <ManagedResources />
  );
}
