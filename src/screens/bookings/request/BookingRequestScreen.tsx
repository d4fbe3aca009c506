import { getListingPermissions } from '../../../domain/listings/permissions';
import { useListing } from '../../../hooks/useListing';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/types';
import { PeriodRequestForm } from './PeriodRequestForm';
import { RequestFallback } from './RequestFallback';
import { SlotRequestForm } from './SlotRequestForm';

export function BookingRequestScreen({ route }: ScreenProps<'BookingRequest'>) {
  const { t } = useFormatter();
  const state = useListing(route.params.listingId);
  const listing = state.data;

  // The check is a guest's, so that signing in never unmounts a filled form.
  if (!listing || !getListingPermissions(listing, null).canBook) {
    return (
      <RequestFallback
        title={t('listing.requestBooking')}
        state={state}
        phone={listing?.phone}
      />
    );
  }
  return listing.kind === 'doctor' ? (
    <SlotRequestForm
      key={listing.id}
      listing={listing}
      onHoursOutdated={state.refetch}
    />
  ) : (
    <PeriodRequestForm key={listing.id} listing={listing} />
  );
}
