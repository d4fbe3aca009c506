import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { SummaryRow } from '../../../components/SummaryRow';
import type { ListingReview } from '../../../domain/moderation/contracts';
import { useFormatter } from '../../../i18n/useFormatter';
import { CallButton } from '../../common/CallButton';
import { SuspendButton } from '../SuspendButton';

export function OwnerCard({
  owner,
}: {
  owner: NonNullable<ListingReview['owner']>;
}) {
  const { t, formatPhone } = useFormatter();
  const { id, name, phone, role, accountState } = owner;
  const isActive = accountState === 'active';
  return (
    <Card>
      <SummaryRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={
          phone ? formatPhone(phone) : t('moderation.review.unconfirmedPhone')
        }
        trailing={!!phone && <CallButton name={name} phone={phone} />}
      />
      {!isActive && (
        <Notice icon="ban" message={t('moderation.review.ownerInactive')} />
      )}
      {isActive && role === 'resident' && (
        <Row>
          <SuspendButton
            userId={id}
            name={name}
            label={t('moderation.suspension.submit')}
            variant="dangerLink"
          />
        </Row>
      )}
    </Card>
  );
}
