import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Layout';
import { spacing } from '../../config/theme';
import { getModerationHold, type Listing } from '../../domain/listings/listing';
import { useFormatter } from '../../i18n/useFormatter';
import { ListingStatusBadge } from '../posting/ListingStatusBadge';

export function StateBadges({ listing }: { listing: Listing }) {
  const { t } = useFormatter();
  const hold = getModerationHold(listing);
  if (listing.status === 'pending') {
    return (
      <Row wrap gap="xs" style={styles.badges}>
        {listing.approvedContent ? (
          <Badge tone="blue" label={t('moderation.badges.edited')} />
        ) : (
          <Badge tone="amber" label={t('moderation.badges.new')} />
        )}
        {hold && <Badge tone="red" label={t('moderation.badges.wasPaused')} />}
      </Row>
    );
  }
  if (listing.status === 'paused' && hold) {
    return (
      <Row style={styles.badges}>
        <Badge tone="red" label={t(`moderation.badges.pausedBy.${hold}`)} />
      </Row>
    );
  }
  return <ListingStatusBadge status={listing.status} />;
}

const styles = StyleSheet.create({ badges: { marginTop: spacing.xs } });
