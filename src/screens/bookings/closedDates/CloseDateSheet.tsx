import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ErrorNotice } from '../../../components/Notice';
import { SkeletonCard } from '../../../components/SkeletonList';
import type { BookingResource } from '../../../domain/bookings/availability';
import {
  closeDateContract,
  previewDateClosureContract,
  type AffectedBooking,
} from '../../../domain/bookings/contracts';
import type { IsoDate } from '../../../domain/time/dhakaTime';
import {
  useCallableMutation,
  useCallableQuery,
} from '../../../hooks/useCallable';
import { useDialogs } from '../../../hooks/useDialogs';
import { useFormatter } from '../../../i18n/useFormatter';
import { ReasonSheet } from '../../common/ReasonSheet';
import { AffectedBookingRows } from '../AffectedBookingRows';

function AffectedBookings({ bookings }: { bookings: AffectedBooking[] }) {
  const { t } = useFormatter();
  if (bookings.length === 0) {
    return (
      <AppText variant="label">
        {t('bookings.closedDates.noneAffected')}
      </AppText>
    );
  }
  return (
    <Card>
      <AppText variant="label" color="dangerText">
        {t('bookings.closedDates.affected', { count: bookings.length })}
      </AppText>
      <AffectedBookingRows bookings={bookings} />
    </Card>
  );
}

interface CloseDateSheetProps {
  resource: BookingResource;
  date: IsoDate;
  onClose(): void;
}

export function CloseDateSheet({
  resource,
  date,
  onClose,
}: CloseDateSheetProps) {
  const { t, formatDate } = useFormatter();
  const { showToast } = useDialogs();
  const preview = useCallableQuery(previewDateClosureContract, {
    resource,
    date,
  });
  const closure = useCallableMutation(closeDateContract, {
    invalidates: [previewDateClosureContract],
    onSuccess: () => showToast(t('bookings.closedDates.closed')),
  });
  const bookingIds = preview.data?.bookings.map(({ id }) => id) ?? [];
  const resourceType = 'listingId' in resource ? 'listing' : 'departure';

  return (
    <ReasonSheet
      title={t('bookings.closedDates.closeTitle', { date: formatDate(date) })}
      message={t('bookings.closedDates.reasonHint')}
      presets={t(`bookings.closedDates.presets.${resourceType}`, {
        returnObjects: true,
      })}
      submitLabel={t('bookings.closedDates.confirm')}
      onSubmit={reason =>
        closure.mutateAsync({ resource, date, reason, bookingIds })
      }
      onClose={onClose}
    >
      {preview.isPending && <SkeletonCard />}
      <ErrorNotice error={preview.error} onRetry={preview.refetch} />
      {preview.data && <AffectedBookings bookings={preview.data.bookings} />}
    </ReasonSheet>
  );
}
