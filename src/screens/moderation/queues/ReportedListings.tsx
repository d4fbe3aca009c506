import { useEffect } from 'react';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { SkeletonCard } from '../../../components/SkeletonList';
import { SummaryRow } from '../../../components/SummaryRow';
import {
  groupReports,
  type Report,
  type ReportGroup,
} from '../../../domain/moderation/report';
import { useListing } from '../../../hooks/useListing';
import { usePagedSubscription } from '../../../hooks/usePagedSubscription';
import { useFormatter } from '../../../i18n/useFormatter';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { subscribeToOpenReports } from '../../../services/moderation';
import { ListingSummaryRow } from '../ListingSummaryRow';
import { ReportInsets } from '../ReportInsets';
import { QueueList } from './QueueList';

function ReportedListingCard({
  subjectId: listingId,
  reports,
}: ReportGroup<Report>) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const { data: listing, isPending, isError, refetch } = useListing(listingId);
  const openReview = () => navigation.push('ListingReview', { listingId });

  // A further report may have paused the listing.
  useEffect(() => {
    void refetch({ cancelRefetch: false });
  }, [reports.length, refetch]);

  if (isPending) {
    return <SkeletonCard />;
  }
  return (
    <Card>
      {listing ? (
        <ListingSummaryRow listing={listing} onPress={openReview} />
      ) : (
        <SummaryRow
          leading={<IconTile icon="eye-off" tone="neutral" size={56} />}
          title={t(
            isError ? 'common.loadFailed' : 'moderation.review.withdrawn',
          )}
          hasChevron
          onPress={openReview}
        />
      )}
      <ReportInsets reports={reports} />
    </Card>
  );
}

export function ReportedListings() {
  const { t } = useFormatter();
  const reports = usePagedSubscription(subscribeToOpenReports, {});
  const groups =
    reports.data &&
    groupReports(reports.data, report => report.listingId).map(group => ({
      ...group,
      id: group.subjectId,
    }));
  return (
    <QueueList
      state={{ ...reports, data: groups }}
      renderItem={group => <ReportedListingCard {...group} />}
      empty={t('moderation.reports.noListings', { returnObjects: true })}
    />
  );
}
