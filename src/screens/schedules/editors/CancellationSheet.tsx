import { useState } from 'react';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { SummaryRow } from '../../../components/SummaryRow';
import { AppError } from '../../../domain/callables/AppError';
import type {
  Cancellation,
  DepartureEditResult,
} from '../../../domain/schedules/contracts';
import { useNow } from '../../../hooks/useNow';
import { joinDetails } from '../../../i18n/formatter';
import { useFormatter } from '../../../i18n/useFormatter';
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
  const { t, formatDateTime } = useFormatter();
  const now = useNow();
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
        {[...bookings]
          .sort((a, b) => a.startAt - b.startAt)
          .map(({ id, requesterName, startAt, seats }) => (
            <SummaryRow
              key={id}
              leading={<IconTile icon="ticket" tone="red" size={36} />}
              title={requesterName}
              subtitle={joinDetails(
                formatDateTime(startAt, now),
                seats !== null && t('bookings.seats', { count: seats }),
              )}
            />
          ))}
      </Card>
    </ReasonSheet>
  );
}
