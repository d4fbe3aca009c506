import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../config/theme';
import { useFormatter } from '../i18n/useFormatter';
import { usePlatformAdapters } from '../platform/PlatformContext';
import { Card } from './Card';

export function SkeletonCard() {
  const { t } = useFormatter();
  const { Skeleton } = usePlatformAdapters();
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')}>
      <Skeleton>
        <View style={styles.row}>
          <View style={styles.picture} />
          <View style={styles.lines}>
            <View style={styles.longLine} />
            <View style={styles.shortLine} />
            <View style={styles.mediumLine} />
          </View>
        </View>
      </Skeleton>
    </Card>
  );
}

export function SkeletonList({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <View style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <SkeletonCard key={index} />
      ))}
    </View>
  );
}

const line = { height: 12, borderRadius: 6 };

const styles = StyleSheet.create({
  list: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  picture: { width: 64, height: 64, borderRadius: radii.card },
  lines: { flex: 1, gap: spacing.sm },
  longLine: { ...line, width: '72%' },
  shortLine: { ...line, width: '46%' },
  mediumLine: { ...line, width: '58%' },
});
