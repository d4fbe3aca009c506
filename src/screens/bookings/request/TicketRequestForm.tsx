import { useController } from 'react-hook-form';
import { AppText } from '../../../components/AppText';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { Field } from '../../../components/form/Field';
import { TextField } from '../../../components/form/TextField';
import { Row } from '../../../components/Layout';
import { requestTicketContract } from '../../../domain/bookings/contracts';
import { createTicketFormSchema } from '../../../domain/bookings/forms';
import {
  findFareClass,
  getTotalFare,
  MAX_SEAT_COUNT,
} from '../../../domain/bookings/tickets';
import type { Departure } from '../../../domain/schedules/schedule';
import {
  findTrip,
  type Trip,
  type TripKey,
} from '../../../domain/schedules/timetable';
import { useRequestId } from '../../../hooks/useRequestId';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useSeatAvailability } from '../../../hooks/useSeatAvailability';
import { joinDetails } from '../../../i18n/formatter';
import { useFormatter } from '../../../i18n/useFormatter';
import { usePlatformAdapters } from '../../../platform/PlatformContext';
import { DepartureCard } from '../../schedules/DepartureCard';
import { RequestScreen } from './RequestScreen';
import { SeatStepper } from './SeatStepper';
import { TripDatePicker } from './TripDatePicker';
import { useRequestSubmission } from './useRequestSubmission';

interface FareProps {
  trip: Trip;
  fareClassName: string | null;
  seats: number;
}

function Fare({ trip, fareClassName, seats }: FareProps) {
  const { t, formatPrice } = useFormatter();
  const totalBDT = getTotalFare(trip, fareClassName, seats);
  if (totalBDT !== null) {
    return (
      <AppText variant="heading">
        {t('bookings.ticket.total', { price: formatPrice(totalBDT) })}
      </AppText>
    );
  }
  const { fareBDT } = findFareClass(trip, fareClassName) ?? trip.departure;
  return (
    <AppText variant="small" color="textSecondary">
      {t('bookings.ticket.fullRouteFare', { price: formatPrice(fareBDT) })}
    </AppText>
  );
}

interface TicketRequestFormProps {
  departure: Departure;
  /** The stops, and the date that is selected first. */
  initialTripKey: TripKey;
}

export function TicketRequestForm({
  departure,
  initialTripKey,
}: TicketRequestFormProps) {
  const { t, formatName, formatPrice } = useFormatter();
  const { clock } = usePlatformAdapters();
  const requestId = useRequestId();
  const { id: departureId, mode, fareClasses } = departure;
  const { control, formState, handleSubmit, watch } = useSchemaForm(
    createTicketFormSchema(departure, initialTripKey, () => clock.now()),
    {
      serviceDate: initialTripKey.serviceDate,
      seats: 1,
      fareClassName: fareClasses[0]?.name ?? null,
      note: '',
    },
  );
  const dateController = useController({ control, name: 'serviceDate' });
  const seatsController = useController({ control, name: 'seats' });
  const submission = useRequestSubmission(
    requestTicketContract,
    formState.isDirty,
  );

  const { serviceDate, seats, fareClassName = null } = watch();
  const tripKey = { ...initialTripKey, serviceDate };
  const trip = findTrip(departure, tripKey);
  const run = { departure, serviceDate };
  const getSeatAvailability = useSeatAvailability([run]);
  const { isClosed, availableSeatCount = null } =
    getSeatAvailability(run) ?? {};

  return (
    <RequestScreen
      title={t('bookings.ticket.title')}
      period={
        trip && { kind: mode, startAt: trip.departsAt, endAt: null, seats }
      }
      mutation={submission}
      formState={formState}
      onSubmit={handleSubmit(values =>
        submission.sendRequest({
          ...tripKey,
          ...values,
          // A moderator may have removed the classes while the form was open.
          fareClassName: fareClasses.length > 0 ? values.fareClassName : null,
          requestId,
          departureId,
        }),
      )}
    >
      <DepartureCard departure={departure} />
      <TripDatePicker
        departure={departure}
        tripKey={tripKey}
        errorMessage={dateController.fieldState.error?.message}
        onChange={newServiceDate => {
          submission.clearError();
          dateController.field.onChange(newServiceDate);
        }}
      />
      {fareClasses.length > 0 && (
        <ChoiceField
          control={control}
          name="fareClassName"
          label={t('bookings.ticket.fareClass')}
          options={fareClasses.map(fareClass => ({
            value: fareClass.name,
            label: joinDetails(
              formatName(fareClass),
              formatPrice(fareClass.fareBDT),
            ),
          }))}
        />
      )}
      <Field
        label={t('bookings.ticket.seats')}
        hint={
          trip && !isClosed && availableSeatCount !== null
            ? t('bookings.ticket.availableSeats', { count: availableSeatCount })
            : undefined
        }
      >
        <Row wrap justify="space-between">
          <SeatStepper
            seats={seats}
            maxSeatCount={Math.min(
              MAX_SEAT_COUNT,
              availableSeatCount ?? MAX_SEAT_COUNT,
            )}
            onChange={seatsController.field.onChange}
          />
          {trip && (
            <Fare trip={trip} fareClassName={fareClassName} seats={seats} />
          )}
        </Row>
      </Field>
      <TextField
        control={control}
        name="note"
        label={t('bookings.request.note')}
        isOptional
        multiline
      />
    </RequestScreen>
  );
}
