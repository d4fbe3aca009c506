import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, sizes } from '../../../config/theme';

interface ChoiceTileProps {
  accessibilityLabel: string;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One day of a day strip, or one slot of a slot grid. */
export function ChoiceTile({
  accessibilityLabel,
  isSelected,
  isDisabled,
  style,
  ...props
}: ChoiceTileProps) {
  return (
    <Touchable
      {...props}
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      style={[
        styles.tile,
        isDisabled && styles.disabled,
        isSelected && styles.selected,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  disabled: {
    opacity: 1,
    borderColor: colors.border,
    backgroundColor: colors.muted,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
