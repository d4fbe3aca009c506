import { useController } from 'react-hook-form';
import { TextField } from '../../../components/form/TextField';
import { requestBookingContract } from '../../../domain/bookings/contracts';
import { createSlotFormSchema } from '../../../domain/bookings/forms';
import { SLOT_MINUTE_COUNT } from '../../../domain/bookings/slots';
import { hasErrorCode } from '../../../domain/callables/AppError';
import type { Listing } from '../../../domain/listings/listing';
import { useRequestId } from '../../../hooks/useRequestId';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useSession } from '../../../hooks/useSession';
import { joinDetails } from '../../../i18n/formatter';
import { useFormatter } from '../../../i18n/useFormatter';
import { usePlatformAdapters } from '../../../platform/PlatformContext';
import { formatLabelledPrice } from '../bookingText';
import { ListingCard } from '../ListingCard';
import { RequestScreen } from './RequestScreen';
import { SlotPicker } from './SlotPicker';
import { useRequestSubmission } from './useRequestSubmission';

interface SlotRequestFormProps {
  listing: Listing;
  /** Called when the server's visiting hours differ from those of `listing`. */
  onHoursOutdated(): void;
}

export function SlotRequestForm({
  listing,
  onHoursOutdated,
}: SlotRequestFormProps) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { clock } = usePlatformAdapters();
  const { user } = useSession();
  const requestId = useRequestId();
  const { control, formState, handleSubmit, resetField } = useSchemaForm(
    createSlotFormSchema(() => clock.now()),
    { startAt: null, patient: { name: user?.name ?? '', age: '' }, note: '' },
  );
  const { field, fieldState } = useController({ control, name: 'startAt' });
  const startAt = field.value;

  function handleRefusal(error: Error) {
    const areHoursOutdated = hasErrorCode(error, 'bookings.outsideHours');
    if (areHoursOutdated) {
      onHoursOutdated();
    }
    if (areHoursOutdated || hasErrorCode(error, 'bookings.slotTaken')) {
      resetField('startAt');
    }
  }

  const submission = useRequestSubmission(
    requestBookingContract,
    formState.isDirty,
    handleRefusal,
  );

  return (
    <RequestScreen
      title={t('listing.requestBooking')}
      period={
        startAt === null
          ? null
          : { kind: listing.kind, startAt, endAt: null, seats: null }
      }
      mutation={submission}
      formState={formState}
      onSubmit={handleSubmit(values =>
        submission.sendRequest({ ...values, requestId, listingId: listing.id }),
      )}
    >
      <ListingCard
        listing={listing}
        subtitle={joinDetails(
          t('bookings.request.visit', { count: SLOT_MINUTE_COUNT }),
          formatLabelledPrice(listing, formatter),
        )}
      />
      <SlotPicker
        listing={listing}
        startAt={startAt}
        errorMessage={fieldState.error?.message}
        onChange={newStartAt => {
          submission.clearError();
          field.onChange(newStartAt);
        }}
      />
      <TextField
        control={control}
        name="patient.name"
        label={t('bookings.request.patientName')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="patient.age"
        label={t('bookings.request.patientAge')}
        hint={t('bookings.request.patientAgeHint')}
        keyboardType="decimal-pad"
      />
      <TextField
        control={control}
        name="note"
        label={t('bookings.request.doctorNote')}
        isOptional
        multiline
      />
    </RequestScreen>
  );
}
