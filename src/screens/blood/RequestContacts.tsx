import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { IconText } from '../../components/IconText';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { SummaryRow } from '../../components/SummaryRow';
import type { BloodRequestDetail } from '../../domain/blood/contracts';
import { useFormatter } from '../../i18n/useFormatter';
import { CallButton } from '../common/CallButton';
import { DonorCard } from './DonorCard';

export function ResponderList({ request }: { request: BloodRequestDetail }) {
  const { t, formatPhone } = useFormatter();
  return (
    <Column gap="sm">
      <SectionHeader title={t('blood.request.responders')} />
      <IconText
        icon="notifications-outline"
        text={
          request.notifiedCount === 0
            ? t('blood.request.nobodyNotified')
            : t('blood.request.notifiedCount', { count: request.notifiedCount })
        }
      />
      {request.responders.length === 0 && (
        <Notice message={t('blood.request.noResponders')} />
      )}
      {request.responders.map(donor => (
        <DonorCard
          key={donor.id}
          donor={donor}
          trailing={
            donor.phone !== null && (
              <CallButton name={donor.name} phone={donor.phone} />
            )
          }
        >
          <AppText variant="label" selectable>
            {donor.phone === null
              ? t('blood.request.donorUnavailable')
              : formatPhone(donor.phone)}
          </AppText>
        </DonorCard>
      ))}
    </Column>
  );
}

export function RequesterContact({
  name,
  phone,
}: {
  name: string;
  phone: string;
}) {
  const { t, formatPhone } = useFormatter();
  return (
    <Column gap="sm">
      <SectionHeader title={t('blood.request.callRequester')} />
      <Card>
        <SummaryRow
          leading={<Avatar name={name} />}
          title={name}
          trailing={<CallButton name={name} phone={phone} />}
        >
          <AppText variant="label" selectable>
            {formatPhone(phone)}
          </AppText>
        </SummaryRow>
      </Card>
    </Column>
  );
}
