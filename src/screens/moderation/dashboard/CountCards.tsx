import { StyleSheet } from 'react-native';
import { AppText, COMPACT_FONT_SCALE } from '../../../components/AppText';
import type { Action } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile, type IconAppearance } from '../../../components/IconTile';
import { Row } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import { useFormatter } from '../../../i18n/useFormatter';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { MAX_COUNTED_DOCUMENTS, type WaitingWork } from '../useWaitingWork';

interface CountCardProps extends IconAppearance, Action {
  count: number;
}

function CountCard({ icon, tone, label, count, onPress }: CountCardProps) {
  const { formatDigits } = useFormatter();
  return (
    <Touchable onPress={onPress} style={styles.touchTarget}>
      <Card style={styles.card}>
        <IconTile icon={icon} tone={tone} size={32} />
        <AppText variant="title">
          {formatDigits(
            count < MAX_COUNTED_DOCUMENTS
              ? count
              : `${MAX_COUNTED_DOCUMENTS - 1}+`,
          )}
        </AppText>
        <AppText
          variant="caption"
          color="textCaption"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {label}
        </AppText>
      </Card>
    </Touchable>
  );
}

export function CountCards({
  pendingListings,
  reportedListingIds,
  personReportCount,
  ticketCount,
}: WaitingWork) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const hasOnlyPersonReports =
    reportedListingIds.size === 0 && personReportCount > 0;
  return (
    <Row wrap align="stretch">
      <CountCard
        icon="time"
        tone="amber"
        label={t('moderation.counts.pending')}
        count={pendingListings.length}
        onPress={() => navigation.navigate('PendingListings')}
      />
      <CountCard
        icon="flag"
        tone="red"
        label={t('moderation.counts.reported')}
        count={reportedListingIds.size + personReportCount}
        onPress={() =>
          navigation.navigate('Reports', {
            tab: hasOnlyPersonReports ? 'people' : 'listings',
          })
        }
      />
      <CountCard
        icon="ticket"
        tone="sky"
        label={t('moderation.counts.tickets')}
        count={ticketCount}
        onPress={() => navigation.navigate('TicketQueue')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  touchTarget: { flexGrow: 1, minWidth: '30%' },
  card: { flexGrow: 1, gap: 0 },
});
