import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconText } from '../../components/IconText';
import { SummaryRow } from '../../components/SummaryRow';
import type { Listing } from '../../domain/listings/listing';
import { deleteUnclaimedListingContract } from '../../domain/posting/contracts';
import { getCategoryAppearance, useCategory } from '../../hooks/useDirectory';
import { useRuntime } from '../../hooks/useRuntime';
import { joinDetails } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { invokeCallable } from '../../services/callables';
import { Thumbnail } from '../common/Photo';
import { ListingStatusBadge } from './ListingStatusBadge';
import { useListingAction } from './useListingAction';

interface UnclaimedListingCardProps {
  /** A search result may have an owner. It is shown, so that nobody adds it again. */
  listing: Listing;
}

export function UnclaimedListingCard({ listing }: UnclaimedListingCardProps) {
  const { t, formatName, formatArea, formatPhone } = useFormatter();
  const navigation = useAppNavigation();
  const { clients } = useRuntime();
  const category = useCategory(listing.categoryId);
  const { id: listingId, title } = listing;
  const isUnclaimed = listing.ownerId === null;
  const deleteButtonProps = useListingAction({
    confirmation: {
      title: t('posting.deletion.title'),
      message: t('posting.deletion.message', { title }),
      confirmLabel: t('posting.deletion.confirm'),
      isDestructive: true,
    },
    successMessage: t('common.deleted'),
    sendRequest: () =>
      invokeCallable(clients, deleteUnclaimedListingContract, { listingId }),
  });

  return (
    <Card>
      <SummaryRow
        leading={
          <Thumbnail
            {...getCategoryAppearance(category)}
            photoId={listing.photos[0]}
          />
        }
        title={title}
        subtitle={joinDetails(
          category && formatName(category),
          formatArea(listing.area),
        )}
        trailing={
          isUnclaimed && (
            <IconButton
              {...deleteButtonProps}
              icon="trash-outline"
              label={`${t('common.delete')}: ${title}`}
              appearance="red"
            />
          )
        }
        onPress={() =>
          navigation.navigate(isUnclaimed ? 'ListingEditor' : 'ListingDetail', {
            listingId,
          })
        }
      >
        <IconText
          icon="call-outline"
          text={formatPhone(listing.phone)}
          variant="caption"
        />
        {!isUnclaimed && (
          <IconText
            icon="lock-closed-outline"
            text={t('posting.editor.ownerOnly')}
            variant="caption"
            color="link"
          />
        )}
        {listing.status !== 'approved' && (
          <ListingStatusBadge status={listing.status} />
        )}
      </SummaryRow>
    </Card>
  );
}
