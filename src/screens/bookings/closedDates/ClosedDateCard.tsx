import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { SummaryRow } from '../../../components/SummaryRow';
import type {
  Availability,
  BookingResource,
} from '../../../domain/bookings/availability';
import { reopenDateContract } from '../../../domain/bookings/contracts';
import { useCallableAction } from '../../../hooks/useCallableAction';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNow } from '../../../hooks/useNow';
import { useFormatter } from '../../../i18n/useFormatter';

interface ClosedDateCardProps {
  resource: BookingResource;
  availability: Availability;
}

export function ClosedDateCard({
  resource,
  availability: { date, closureReason },
}: ClosedDateCardProps) {
  const { t, formatRelativeDate } = useFormatter();
  const isOnline = useIsOnline();
  const dateText = formatRelativeDate(date, useNow());
  const { performAction, isPending } = useCallableAction(reopenDateContract, {
    successMessage: t('bookings.closedDates.reopened'),
  });
  return (
    <Card>
      <SummaryRow
        leading={<IconTile icon="mdi:calendar-remove-outline" tone="red" />}
        title={dateText}
        subtitle={closureReason ?? undefined}
        trailing={
          <Button
            label={t('bookings.closedDates.reopen')}
            accessibilityLabel={t('bookings.closedDates.reopenLabel', {
              date: dateText,
            })}
            variant="link"
            isCompact
            isLoading={isPending}
            isDisabled={!isOnline}
            onPress={() => performAction({ resource, date })}
          />
        }
      />
    </Card>
  );
}
