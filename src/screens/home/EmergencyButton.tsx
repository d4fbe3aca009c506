import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, InlineIcon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../config/theme';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function EmergencyButton() {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Tabs', { screen: 'Emergency' })}
      style={styles.button}
    >
      <View style={styles.icon}>
        <Icon name="call" size={22} color={colors.textInverse} />
      </View>
      <Column fill>
        <AppText variant="subheading" color="dangerText">
          {t('home.emergencyTitle')}
        </AppText>
        <AppText variant="caption" color="dangerText">
          {t('home.emergencyHint')}
        </AppText>
      </Column>
      <InlineIcon name="chevron-forward" size={18} color={colors.dangerText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.dangerBorder,
    backgroundColor: colors.dangerTint,
  },
  icon: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
});
