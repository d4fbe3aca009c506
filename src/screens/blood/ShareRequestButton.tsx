import { Button } from '../../components/Button';
import type { BloodRequestSummary } from '../../domain/blood/contracts';
import { getDhakaDate, getDhakaTime } from '../../domain/time/dhakaTime';
import { useExternalActions } from '../../hooks/useExternalActions';
import { useFormatter } from '../../i18n/useFormatter';

export function ShareRequestButton({
  request,
}: {
  request: BloodRequestSummary;
}) {
  const { t, formatArea, formatDate, formatTime } = useFormatter();
  const { shareText } = useExternalActions();
  // The date is absolute, because the text may be read on another day.
  const text = t('blood.request.shareText', {
    bloodGroup: request.bloodGroup,
    amount: t('blood.request.unitCount', { count: request.units }),
    hospital: request.hospital,
    area: formatArea(request.area),
    date: formatDate(getDhakaDate(request.neededBy)),
    time: formatTime(getDhakaTime(request.neededBy)),
    link: `mohona://blood/requests/${request.id}`,
  });
  return (
    <Button
      label={t('blood.request.share')}
      icon="share-social-outline"
      variant="secondary"
      onPress={() => shareText(text)}
    />
  );
}
