import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, type ColorName } from '../config/theme';
import { AppText } from './AppText';
import { InlineIcon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'text',
  secondary: 'text',
  danger: 'textInverse',
  link: 'link',
  dangerLink: 'dangerText',
} satisfies Record<string, ColorName>;

export interface Action {
  label: string;
  onPress(): void;
}

interface ButtonProps extends Action {
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** The smaller size, for a button inside a card. */
  isCompact?: boolean;
  /** Shows progress and ignores taps. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Takes the remaining width of a `Row`. */
  fill?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  fill,
  accessibilityLabel,
}: ButtonProps) {
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        fill && styles.fill,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[labelColor]} />
      ) : (
        icon && <InlineIcon name={icon} size={20} color={colors[labelColor]} />
      )}
      <AppText
        variant={isCompact ? 'label' : 'subheading'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.input },
  fill: { flex: 1 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  danger: { backgroundColor: colors.danger },
  link: { paddingHorizontal: 0 },
  dangerLink: { paddingHorizontal: 0 },
});
