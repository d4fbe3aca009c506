import { EmptyState } from '../../../components/EmptyState';
import { FactGrid } from '../../../components/FactGrid';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { SectionHeader } from '../../../components/SectionHeader';
import { TextSection } from '../../../components/TextSection';
import type { Listing } from '../../../domain/listings/listing';
import type { ListingReview } from '../../../domain/moderation/contracts';
import { useFormatter } from '../../../i18n/useFormatter';
import { CallButton } from '../../common/CallButton';
import { ListingBody } from '../../common/ListingBody';
import { formatAmounts } from '../../common/listingText';
import { ListingReviewCard } from '../ListingReviewCard';
import { ListingSummaryRow } from '../ListingSummaryRow';
import { PhotoGrid } from '../PhotoGrid';
import { ReportInsets } from '../ReportInsets';
import { ChangeInsets } from './ChangeInsets';
import { OwnerCard } from './OwnerCard';

function FullListing({ listing }: { listing: Listing }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const priceFact = {
    label: t(`listing.priceLabels.${listing.kind}`),
    value: formatAmounts(listing, formatter),
  };
  return (
    <Column gap="md">
      <SectionHeader title={t('moderation.review.fullListing')} />
      <PhotoGrid photoIds={listing.photos} />
      <FactGrid facts={[priceFact]} />
      <ListingBody listing={listing} />
    </Column>
  );
}

/** The sections of a review, as siblings for a parent with a gap. */
export function ReviewContent({
  listing,
  owner,
  reports,
  samePhoneListings,
}: ListingReview) {
  const { t } = useFormatter();
  const isPhoneShared = samePhoneListings.some(
    ({ ownerId }) => ownerId !== listing?.ownerId,
  );
  return (
    <>
      {listing ? (
        <ListingSummaryRow
          listing={listing}
          trailing={<CallButton name={listing.title} phone={listing.phone} />}
        />
      ) : (
        <EmptyState
          icon="eye-off"
          tone="neutral"
          title={t('moderation.review.withdrawn')}
          message={t('moderation.review.withdrawnHint')}
        />
      )}
      {isPhoneShared && (
        <Notice
          icon="warning-outline"
          message={t('moderation.review.sharedPhone')}
        />
      )}
      <TextSection title={t('moderation.reports.title')}>
        {reports.length > 0 && <ReportInsets reports={reports} />}
      </TextSection>
      <TextSection title={t('moderation.changes.title')}>
        {listing?.approvedContent && (
          <ChangeInsets
            approvedContent={listing.approvedContent}
            content={listing}
          />
        )}
      </TextSection>
      {listing && <FullListing listing={listing} />}
      <TextSection title={t('moderation.review.samePhone')}>
        {samePhoneListings.length > 0 && (
          <Column gap="sm">
            {samePhoneListings.map(otherListing => (
              <ListingReviewCard key={otherListing.id} listing={otherListing} />
            ))}
          </Column>
        )}
      </TextSection>
      <TextSection title={t('moderation.review.owner')}>
        {owner && <OwnerCard owner={owner} />}
      </TextSection>
    </>
  );
}
