import { Badge } from '../../components/Badge';
import type { Tone } from '../../config/theme';
import { getBloodRequestStatus } from '../../domain/blood/bloodRequest';
import type { BloodRequestSummary } from '../../domain/blood/contracts';
import { HOUR_MS } from '../../domain/time/dhakaTime';
import { useNow } from '../../hooks/useNow';
import { useFormatter } from '../../i18n/useFormatter';

const URGENT_WINDOW_MS = 12 * HOUR_MS;

const STATUS_TONES = {
  urgent: 'red',
  open: 'amber',
  fulfilled: 'green',
  closed: 'neutral',
} satisfies Record<string, Tone>;

export function RequestBadges({ request }: { request: BloodRequestSummary }) {
  const { t } = useFormatter();
  const now = useNow();
  const status = getBloodRequestStatus(request, now);
  const isUrgent =
    status === 'open' && request.neededBy - now <= URGENT_WINDOW_MS;
  const displayedStatus = isUrgent ? 'urgent' : status;
  return (
    <>
      <Badge
        label={t(`blood.statuses.${displayedStatus}`)}
        tone={STATUS_TONES[displayedStatus]}
      />
      {request.isOwn && <Badge label={t('blood.request.own')} tone="blue" />}
    </>
  );
}
