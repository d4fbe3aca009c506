import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Layout';
import { spacing, type Tone } from '../../config/theme';
import type { ListingStatus } from '../../domain/listings/listing';
import { useFormatter } from '../../i18n/useFormatter';

const STATUS_TONES: Record<ListingStatus, Tone> = {
  draft: 'neutral',
  pending: 'amber',
  approved: 'green',
  rejected: 'red',
  paused: 'blue',
};

export function ListingStatusBadge({ status }: { status: ListingStatus }) {
  const { t } = useFormatter();
  return (
    <Row style={styles.row}>
      <Badge
        label={t(`posting.statuses.${status}`)}
        tone={STATUS_TONES[status]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.xs },
});
