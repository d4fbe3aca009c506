import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones, type Tone } from '../config/theme';
import { useFormatter } from '../i18n/useFormatter';
import { AppText, COMPACT_FONT_SCALE } from './AppText';

const MAX_DISPLAYED_COUNT = 99;

export function Badge({ label, tone }: { label: string; tone: Tone }) {
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].background }]}>
      <AppText
        variant="captionStrong"
        style={{ color: tones[tone].foreground }}
      >
        {label}
      </AppText>
    </View>
  );
}

export function toBadgeText(count: number): string {
  return count > MAX_DISPLAYED_COUNT
    ? `${MAX_DISPLAYED_COUNT}+`
    : String(count);
}

/** Renders nothing when `count` is 0. */
export function CountBadge({ count }: { count: number }) {
  const { formatDigits } = useFormatter();
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.count}>
      <AppText
        variant="captionStrong"
        color="textInverse"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {formatDigits(toBadgeText(count))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.input,
  },
  count: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
});
