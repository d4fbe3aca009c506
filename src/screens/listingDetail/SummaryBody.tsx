import { FactGrid } from '../../components/FactGrid';
import { Notice } from '../../components/Notice';
import { SkeletonCard } from '../../components/SkeletonList';
import type { ListingSummary } from '../../domain/listingIndex/summary';
import { useFormatter } from '../../i18n/useFormatter';
import { HoursSection } from '../common/HoursSection';

interface SummaryBodyProps {
  summary: ListingSummary;
  hasFailed: boolean;
  onRetry(): void;
}

/** What the cache holds of a listing, shown while its document is loading or has failed to. */
export function SummaryBody({ summary, hasFailed, onRetry }: SummaryBodyProps) {
  const { t, formatPhone } = useFormatter();
  return (
    <>
      <FactGrid
        facts={[
          {
            label: t('listing.fields.phone'),
            value: formatPhone(summary.phone),
          },
        ]}
      />
      <HoursSection intervals={summary.openIntervals} />
      {hasFailed ? (
        <Notice
          icon="cloud-offline-outline"
          message={t('listing.detailsFailed')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      ) : (
        <SkeletonCard />
      )}
    </>
  );
}
