import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { SummaryRow } from '../../components/SummaryRow';
import { getModerationHold } from '../../domain/listings/listing';
import { isBookableKind } from '../../domain/listings/permissions';
import {
  getEditableValues,
  type StoredListing,
} from '../../domain/posting/storedListing';
import { canOwnerResume } from '../../domain/posting/transitions';
import { getCategoryAppearance, useCategory } from '../../hooks/useDirectory';
import { useNow } from '../../hooks/useNow';
import { joinDetails } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Thumbnail } from '../common/Photo';
import { ListingStatusBadge } from './ListingStatusBadge';
import { ModeratorReason } from './ModeratorReason';
import { useOwnerActions } from './useOwnerActions';

function getStatusActionName(listing: StoredListing) {
  if (canOwnerResume(listing)) {
    return 'resume';
  }
  if (listing.status === 'approved') {
    return 'pause';
  }
  return listing.status === 'pending' ? 'withdraw' : null;
}

function StatusExplanation({ listing }: { listing: StoredListing }) {
  const { t } = useFormatter();
  const { status } = listing;
  if (status === 'approved' || status === 'rejected') {
    return null;
  }
  const cause =
    status === 'paused' ? (listing.pausedBy ?? 'moderator') : status;
  const message = t(`posting.explanations.${cause}`);
  return cause === getModerationHold(listing) ? (
    <Notice icon="flag-outline" message={message} />
  ) : (
    <AppText variant="small" color="textSecondary">
      {message}
    </AppText>
  );
}

function CardButton({
  listingTitle,
  ...props
}: ComponentProps<typeof Button> & { listingTitle: string }) {
  return (
    <View style={styles.button}>
      <Button
        {...props}
        accessibilityLabel={`${props.label}: ${listingTitle}`}
        variant="secondary"
        isCompact
      />
    </View>
  );
}

export function OwnedListingCard({ listing }: { listing: StoredListing }) {
  const { t, formatName, formatNumber, formatArea, formatTimeAgo } =
    useFormatter();
  const navigation = useAppNavigation();
  const now = useNow();
  const values = getEditableValues(listing, formatNumber);
  const category = useCategory(values.categoryId);
  const actions = useOwnerActions(listing.id, values);
  const statusActionName = getStatusActionName(listing);
  const title = values.title || t('posting.mine.untitled');
  const params = { listingId: listing.id };

  return (
    <Card>
      <SummaryRow
        leading={
          <Thumbnail
            {...getCategoryAppearance(category)}
            photoId={values.photos[0]}
            size={64}
          />
        }
        title={title}
        subtitle={joinDetails(
          category && formatName(category),
          formatArea(values.area),
          formatTimeAgo(listing.updatedAt, now),
        )}
        hasChevron
        onPress={() =>
          navigation.navigate(
            listing.status === 'draft' ? 'ListingEditor' : 'ListingDetail',
            params,
          )
        }
      >
        <ListingStatusBadge status={listing.status} />
      </SummaryRow>
      <StatusExplanation listing={listing} />
      <ModeratorReason listing={listing} />
      <Row wrap>
        {statusActionName && (
          <CardButton
            label={t(`posting.mine.${statusActionName}`)}
            listingTitle={title}
            {...actions[statusActionName]}
          />
        )}
        {listing.status === 'approved' && isBookableKind(values.kind) && (
          <CardButton
            label={t('posting.mine.closedDates')}
            listingTitle={title}
            onPress={() => navigation.navigate('ClosedDates', params)}
          />
        )}
        {/* Grouped, so that Delete never wraps onto a line of its own. */}
        <Row style={styles.button}>
          <CardButton
            label={t('common.edit')}
            listingTitle={title}
            onPress={() => navigation.navigate('ListingEditor', params)}
          />
          <IconButton
            {...actions.delete}
            icon="trash-outline"
            label={`${t('common.delete')}: ${title}`}
            appearance="red"
          />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, maxWidth: '100%' },
});
