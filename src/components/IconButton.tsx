import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, tones } from '../config/theme';
import { CountBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const APPEARANCES = {
  ...tones,
  plain: { background: 'transparent', foreground: colors.text },
  white: { background: colors.card, foreground: colors.text },
  primary: { background: colors.primary, foreground: colors.text },
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  appearance?: keyof typeof APPEARANCES;
  badgeCount?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  appearance = 'plain',
  badgeCount,
  isLoading,
  isDisabled,
}: IconButtonProps) {
  const { background, foreground } = APPEARANCES[appearance];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, { backgroundColor: background }]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={foreground} />
      ) : (
        <Icon name={icon} size={22} color={foreground} />
      )}
      {!!badgeCount && (
        <View style={styles.badge}>
          <CountBadge count={badgeCount} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', top: -2, right: -2 },
});
