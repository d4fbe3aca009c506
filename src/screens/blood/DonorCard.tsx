import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { SummaryRow } from '../../components/SummaryRow';
import type { DonorSummary } from '../../domain/blood/contracts';
import { useNow } from '../../hooks/useNow';
import { joinDetails } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/useFormatter';
import { BloodGroupBadge } from './BloodGroupBadge';

interface DonorCardProps {
  donor: DonorSummary;
  trailing: ReactNode;
  children?: ReactNode;
}

export function DonorCard({ donor, trailing, children }: DonorCardProps) {
  const { t, formatArea, formatTimeAgo } = useFormatter();
  const now = useNow();
  const donationText =
    donor.lastDonatedAt === null
      ? t('blood.search.newDonor')
      : t('blood.search.lastDonated', {
          time: formatTimeAgo(donor.lastDonatedAt, now),
        });
  return (
    <Card>
      <SummaryRow
        leading={<BloodGroupBadge bloodGroup={donor.bloodGroup} />}
        title={donor.name}
        subtitle={joinDetails(formatArea(donor.area), donationText)}
        trailing={trailing}
      >
        {children}
      </SummaryRow>
    </Card>
  );
}
