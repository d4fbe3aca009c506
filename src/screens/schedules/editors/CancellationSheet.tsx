import { useState } from 'react';
import { Card } from '../../../components/Card';
import { AppError } from '../../../domain/callables/AppError';
import type {
  Cancellation,
  DepartureEditResult,
} from '../../../domain/schedules/contracts';
import { useFormatter } from '../../../i18n/useFormatter';
import { AffectedBookingRows } from '../../bookings/AffectedBookingRows';
import { ReasonSheet } from '../../common/ReasonSheet';

export interface BlockedEdit extends DepartureEditResult {
  operation: 'save' | 'delete';
  sendEdit(cancellation: Cancellation): Promise<DepartureEditResult>;
}

interface CancellationSheetProps {
  edit: BlockedEdit;
  onApplied(): void;
  onClose(): void;
}

/** Lists the bookings that an edit invalidates, and repeats the edit with a reason for cancelling them. */
export function CancellationSheet({
  edit,
  onApplied,
  onClose,
}: CancellationSheetProps) {
  const { t } = useFormatter();
  const [bookings, setBookings] = useState(edit.affectedBookings);

  async function submitReason(reason: string) {
    const bookingIds = bookings.map(({ id }) => id);
    const { affectedBookings } = await edit.sendEdit({ bookingIds, reason });
    if (affectedBookings.length > 0) {
      setBookings(affectedBookings);
      throw new AppError(
        'bookings.affectedChanged',
        'bookingIds omits a booking that the edit invalidates',
      );
    }
    onApplied();
  }

  return (
    <ReasonSheet
      title={t('schedules.cancellation.title', { count: bookings.length })}
      message={t('schedules.cancellation.message')}
      presets={t('schedules.cancellation.presets', { returnObjects: true })}
      submitLabel={t(`schedules.cancellation.${edit.operation}`)}
      onSubmit={submitReason}
      onClose={onClose}
    >
      <Card>
        <AffectedBookingRows bookings={bookings} />
      </Card>
    </ReasonSheet>
  );
}
