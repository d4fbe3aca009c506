import { useMemo } from 'react';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { createListingSummary } from '../../domain/listingIndex/summary';
import { getListingPermissions } from '../../domain/listings/permissions';
import {
  getCategoryAppearance,
  useCategory,
  useListingIndex,
} from '../../hooks/useDirectory';
import { useListing } from '../../hooks/useListing';
import { useSession } from '../../hooks/useSession';
import { useFormatter } from '../../i18n/useFormatter';
import type { ScreenProps } from '../../navigation/types';
import { DetailScreen } from '../common/DetailScreen';
import { ListingBody } from '../common/ListingBody';
import { MissingListingScreen } from '../common/MissingListingScreen';
import { OfflineBanner } from '../common/OfflineBanner';
import { ModeratorReason } from '../posting/ModeratorReason';
import { BookmarkButton } from './BookmarkButton';
import { ListingActions } from './ListingActions';
import { ListingFooter } from './ListingFooter';
import { ListingHeading } from './ListingHeading';
import { SummaryBody } from './SummaryBody';

/** Opens from the cached summary, and adds the rest once the listing document has loaded. */
export function ListingDetailScreen({
  route,
  navigation,
}: ScreenProps<'ListingDetail'>) {
  const { listingId } = route.params;
  const { t } = useFormatter();
  const { user } = useSession();
  const listingIndex = useListingIndex();
  const listingQuery = useListing(listingId);
  const listing = listingQuery.data;
  const summary = useMemo(
    () =>
      listing
        ? createListingSummary(listing)
        : listingIndex.data?.find(({ id }) => id === listingId),
    [listing, listingIndex.data, listingId],
  );
  const category = useCategory(summary?.categoryId);

  if (!summary || listing === null) {
    return <MissingListingScreen state={listingQuery} />;
  }

  const permissions = listing && getListingPermissions(listing, user);
  const coverPhotoIds = summary.coverPhotoId ? [summary.coverPhotoId] : [];
  return (
    <DetailScreen
      key={listingId}
      title={summary.title}
      {...getCategoryAppearance(category)}
      photoIds={listing?.photos ?? coverPhotoIds}
      headerActions={
        <>
          <BookmarkButton listingId={listingId} />
          {permissions?.canReport && (
            <IconButton
              icon="flag-outline"
              label={t('listing.report')}
              appearance="white"
              onPress={() =>
                navigation.navigate('ReportListing', { listingId })
              }
            />
          )}
        </>
      }
      banner={<OfflineBanner cachedAt={listingIndex.cachedAt} />}
      footer={<ListingFooter summary={summary} permissions={permissions} />}
      onRefresh={listingQuery.refetch}
    >
      <ListingHeading summary={summary} />
      {listing && listing.status !== 'approved' && (
        <>
          <Notice
            icon="eye-off-outline"
            message={t('listing.notPublic', {
              status: t(`posting.statuses.${listing.status}`),
            })}
          />
          <ModeratorReason listing={listing} />
        </>
      )}
      <ListingActions
        summary={summary}
        listing={listing}
        permissions={permissions}
      />
      {listing ? (
        <ListingBody listing={listing} />
      ) : (
        <SummaryBody
          summary={summary}
          hasFailed={listingQuery.isError}
          onRetry={listingQuery.refetch}
        />
      )}
      {permissions?.canClaim && (
        <Notice
          icon="storefront-outline"
          message={t('listing.claimPrompt')}
          action={{
            label: t('listing.claim'),
            onPress: () => navigation.navigate('ClaimListing', { listingId }),
          }}
        />
      )}
    </DetailScreen>
  );
}
