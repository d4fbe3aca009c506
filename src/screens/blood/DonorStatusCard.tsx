import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { FactGrid } from '../../components/FactGrid';
import { Row } from '../../components/Layout';
import { SummaryRow } from '../../components/SummaryRow';
import {
  getEligibleDate,
  isDonorEligible,
  isDonorListed,
  type DonorProfile,
} from '../../domain/blood/donor';
import { getDhakaDate } from '../../domain/time/dhakaTime';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { useFormatter } from '../../i18n/useFormatter';
import { BloodGroupBadge } from './BloodGroupBadge';

export function DonorStatusCard({ profile }: { profile: DonorProfile }) {
  const { t, formatArea, formatDate } = useFormatter();
  const now = useNow();
  const { user } = useSession();
  const { lastDonatedAt } = profile;
  const isListed =
    user?.accountState === 'active' && isDonorListed(profile, now);
  return (
    <Card>
      <SummaryRow
        leading={<BloodGroupBadge bloodGroup={profile.bloodGroup} size={64} />}
        title={user?.name ?? ''}
        subtitle={formatArea(profile.area)}
      >
        <Row>
          <Badge
            label={t(
              isListed ? 'blood.profile.listed' : 'blood.profile.unlisted',
            )}
            tone={isListed ? 'green' : 'amber'}
          />
        </Row>
      </SummaryRow>
      <FactGrid
        facts={[
          {
            label: t('blood.profile.lastDonation'),
            value:
              lastDonatedAt === null
                ? t('blood.profile.neverDonated')
                : formatDate(getDhakaDate(lastDonatedAt)),
          },
          {
            label: t('blood.profile.nextDonation'),
            value:
              lastDonatedAt === null || isDonorEligible(profile, now)
                ? t('blood.profile.eligibleNow')
                : t('blood.profile.eligibleFrom', {
                    date: formatDate(getEligibleDate(lastDonatedAt)),
                  }),
          },
          {
            label: t('blood.profile.allowedCallers'),
            value: t(`blood.profile.callers.${profile.allowedCallers}`),
          },
          {
            label: t('blood.profile.acceptsSms'),
            value: t(profile.acceptsSms ? 'common.yes' : 'common.no'),
          },
        ]}
      />
    </Card>
  );
}
