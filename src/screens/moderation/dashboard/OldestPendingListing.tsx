import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Column } from '../../../components/Layout';
import { SectionHeader } from '../../../components/SectionHeader';
import { SummaryRow } from '../../../components/SummaryRow';
import { getModerationHold } from '../../../domain/listings/listing';
import { useFormatter } from '../../../i18n/useFormatter';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { ListingReviewCard } from '../ListingReviewCard';
import { ChangeInsets } from '../review/ChangeInsets';
import { DecisionButtons } from '../review/DecisionButtons';
import type { WaitingWork } from '../useWaitingWork';

/** An edit is decided here, from its changes. A new, reported or paused listing needs the full review. */
export function OldestPendingListing({
  pendingListings: [listing],
  reportedListingIds,
}: WaitingWork) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();

  if (!listing) {
    return (
      <Card>
        <SummaryRow
          leading={<IconTile icon="checkmark-done" tone="green" isRound />}
          title={t('moderation.pending.empty.title')}
          subtitle={t('moderation.pending.empty.message')}
        />
      </Card>
    );
  }

  const { id: listingId, approvedContent } = listing;
  const isFlagged =
    reportedListingIds.has(listingId) || getModerationHold(listing) !== null;
  return (
    <Column gap="sm">
      <SectionHeader
        title={t('moderation.pending.oldest')}
        action={{
          label: t('common.seeAll'),
          onPress: () => navigation.navigate('PendingListings'),
        }}
      />
      <ListingReviewCard key={listingId} listing={listing}>
        {approvedContent && (
          <ChangeInsets approvedContent={approvedContent} content={listing} />
        )}
        {approvedContent && !isFlagged ? (
          <DecisionButtons
            listingId={listingId}
            listing={listing}
            reportIds={[]}
            isCompact
          />
        ) : (
          <Button
            label={t('moderation.review.open')}
            isCompact
            onPress={() => navigation.navigate('ListingReview', { listingId })}
          />
        )}
      </ListingReviewCard>
    </Column>
  );
}
