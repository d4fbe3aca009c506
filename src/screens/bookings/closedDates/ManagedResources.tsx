import { AppText } from '../../../components/AppText';
import { AsyncContent } from '../../../components/AsyncContent';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { listManagedResourcesContract } from '../../../domain/bookings/contracts';
import { useCallableQuery } from '../../../hooks/useCallable';
import { useReferenceData } from '../../../hooks/useDirectory';
import { useFormatter } from '../../../i18n/useFormatter';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { AccountGate } from '../../common/AccountGate';
import { OfflineBanner } from '../../common/OfflineBanner';
import { DepartureCard } from '../../schedules/DepartureCard';
import { ListingCard } from '../ListingCard';

function ResourceList() {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const state = useCallableQuery(listManagedResourcesContract, {});
  const { data: departures = [] } = useReferenceData('departures');
  return (
    <AsyncContent state={state}>
      {({ listings, departureIds }) => (
        <ScrollContent onRefresh={state.refetch}>
          {listings.length + departureIds.length > 0 ? (
            <AppText variant="small" color="textSecondary">
              {t('bookings.closedDates.chooseResource')}
            </AppText>
          ) : (
            <EmptyState
              icon="storefront"
              title={t('bookings.closedDates.noResources')}
              message={t('bookings.closedDates.noResourcesHint')}
              action={{
                label: t('bookings.inbox.openListings'),
                onPress: () => navigation.navigate('MyListings'),
              }}
            />
          )}
          {listings.map(listing => (
            <ListingCard
              key={listing.id}
              listing={listing}
              onPress={() =>
                navigation.push('ClosedDates', { listingId: listing.id })
              }
            />
          ))}
          {departures
            .filter(({ id }) => departureIds.includes(id))
            .map(departure => (
              <DepartureCard
                key={departure.id}
                departure={departure}
                onPress={() =>
                  navigation.push('ClosedDates', { departureId: departure.id })
                }
              />
            ))}
        </ScrollContent>
      )}
    </AsyncContent>
  );
}

/** Lets a provider choose the listing or departure whose dates to close. */
export function ManagedResources() {
  const { t } = useFormatter();
  return (
    <Screen
      title={t('bookings.closedDates.title')}
      banner={<OfflineBanner reason={t('bookings.offline')} />}
    >
      <AccountGate>{() => <ResourceList />}</AccountGate>
    </Screen>
  );
}
