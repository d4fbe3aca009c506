import { useState } from 'react';
import { Button } from '../../../components/Button';
import type { Booking } from '../../../domain/bookings/booking';
import {
  acceptBookingContract,
  cancelBookingContract,
  declineBookingContract,
} from '../../../domain/bookings/contracts';
import {
  canCancelBooking,
  getCurrentStatus,
} from '../../../domain/bookings/status';
import type { CallableContract } from '../../../domain/callables/contract';
import { useCallableMutation } from '../../../hooks/useCallable';
import { useCallableAction } from '../../../hooks/useCallableAction';
import { useDialogs } from '../../../hooks/useDialogs';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNow } from '../../../hooks/useNow';
import { useFormatter } from '../../../i18n/useFormatter';
import { ReasonSheet } from '../../common/ReasonSheet';
import { formatRequesterName } from '../bookingText';
import type { BookingProps } from './BookingHeader';

type Refusal = 'decline' | 'cancel';

const REFUSAL_CONTRACTS: Record<Refusal, CallableContract> = {
  decline: declineBookingContract,
  cancel: cancelBookingContract,
};

interface ActionProps {
  booking: Booking;
  /** Takes the remaining width of the row. */
  fill?: boolean;
}

function AcceptButton({ booking }: ActionProps) {
  const { t } = useFormatter();
  const isOnline = useIsOnline();
  const { performAction, isPending } = useCallableAction(
    acceptBookingContract,
    {
      successMessage: t('bookings.accept.success'),
    },
  );
  return (
    <Button
      label={t('bookings.accept.action')}
      isCompact
      fill
      isLoading={isPending}
      isDisabled={!isOnline}
      onPress={() => performAction({ bookingId: booking.id })}
    />
  );
}

/** A provider's decline or cancellation, each of which needs a reason. */
function RefusalButton({
  booking,
  fill,
  action,
}: ActionProps & { action: Refusal }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { showToast } = useDialogs();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const refusal = useCallableMutation(REFUSAL_CONTRACTS[action], {
    onSuccess: () => showToast(t(`bookings.${action}.success`)),
  });
  return (
    <>
      <Button
        label={t(`bookings.${action}.action`)}
        variant="secondary"
        isCompact
        fill={fill}
        isDisabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReasonSheet
          title={t(`bookings.${action}.title`)}
          message={t('bookings.reasonHint', {
            name: formatRequesterName(booking, formatter),
          })}
          presets={t('bookings.reasonPresets', { returnObjects: true })}
          submitLabel={t(`bookings.${action}.confirm`)}
          onSubmit={reason =>
            refusal.mutateAsync({ bookingId: booking.id, reason })
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function RequesterCancelButton({ booking, fill }: ActionProps) {
  const { t } = useFormatter();
  const isOnline = useIsOnline();
  const { performAction, isPending } = useCallableAction(
    cancelBookingContract,
    {
      successMessage: t('bookings.cancel.success'),
    },
  );
  const confirmation = {
    title: t('bookings.cancel.title'),
    message: t('bookings.cancel.message'),
    confirmLabel: t('bookings.cancel.confirm'),
    cancelLabel: t('bookings.cancel.keep'),
    isDestructive: true,
  };
  return (
    <Button
      label={t('bookings.cancel.action')}
      variant="secondary"
      isCompact
      fill={fill}
      isLoading={isPending}
      isDisabled={!isOnline}
      onPress={() => performAction({ bookingId: booking.id }, confirmation)}
    />
  );
}

/** The buttons that `viewer` has for the booking's status. The parent is a `Row`. */
export function BookingActions({
  booking,
  viewer,
  fill,
}: BookingProps & ActionProps) {
  const now = useNow();
  if (viewer === 'provider' && getCurrentStatus(booking, now) === 'pending') {
    return (
      <>
        <RefusalButton key="decline" booking={booking} action="decline" fill />
        <AcceptButton booking={booking} />
      </>
    );
  }
  if (!canCancelBooking(booking, viewer, now)) {
    return null;
  }
  return viewer === 'provider' ? (
    <RefusalButton key="cancel" booking={booking} action="cancel" fill={fill} />
  ) : (
    <RequesterCancelButton booking={booking} fill={fill} />
  );
}
