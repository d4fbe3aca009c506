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
          {donor.phone !== null && (
            <AppText variant="label" selectable>
              {formatPhone(donor.phone)}
            </AppText>
          )}
          {donor.phone === null && request.status === 'open' && (
            <AppText variant="label">
              {t('blood.request.donorUnavailable')}
            </AppText>
          )}
        </DonorCard>
      ))}
    </Column>
  );
}

interface RequesterContactProps {
  name: string;
  phone: string;
  isRequestOpen: boolean;
}

export function RequesterContact({
  name,
  phone,
  isRequestOpen,
}: RequesterContactProps) {
  const { t, formatPhone } = useFormatter();
  return (
    <Column gap="sm">
      <SectionHeader
        title={t(
          isRequestOpen
            ? 'blood.request.callRequester'
            : 'blood.request.requester',
        )}
      />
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
