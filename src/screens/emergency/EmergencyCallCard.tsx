import { StyleSheet, View } from 'react-native';
import { AppText, COMPACT_FONT_SCALE } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { useIsNarrow } from '../../components/useIsNarrow';
import { district } from '../../config/district';
import { colors, radii, spacing } from '../../config/theme';
import { useExternalActions } from '../../hooks/useExternalActions';
import { useFormatter } from '../../i18n/useFormatter';

export function EmergencyCallCard() {
  const { t, formatDigits } = useFormatter();
  const isNarrow = useIsNarrow();
  const { callPhone } = useExternalActions();
  return (
    <Touchable
      onPress={() => callPhone(district.emergencyNumber)}
      style={styles.card}
    >
      <Column fill>
        <AppText
          variant={isNarrow ? 'title' : 'display'}
          color="textInverse"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {t('emergency.callNumber', {
            number: formatDigits(district.emergencyNumber),
          })}
        </AppText>
        <AppText variant="small" color="textInverse">
          {t('emergency.callNumberHint')}
        </AppText>
      </Column>
      <View style={styles.icon}>
        <Icon name="call" size={26} color={colors.danger} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.danger,
  },
  icon: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
