import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../config/theme';
import type { IconAction } from './ActionRow';
import { AppText } from './AppText';
import { InlineIcon } from './Icon';
import { Touchable } from './Touchable';

interface FloatingButtonProps extends IconAction {
  /** Reports the frame of the button and `children` together. */
  onLayout?: ViewProps['onLayout'];
  children?: ReactNode;
}

/** A dark pill over the bottom of a list or map, above `children` if there are any. */
export function FloatingButton({
  icon,
  label,
  onPress,
  onLayout,
  children,
}: FloatingButtonProps) {
  return (
    <View onLayout={onLayout} style={styles.overlay}>
      <Touchable aria-label={label} onPress={onPress} style={styles.button}>
        <InlineIcon name={icon} size={18} color={colors.textInverse} />
        <AppText variant="label" color="textInverse">
          {label}
        </AppText>
      </Touchable>
      {children}
    </View>
  );
}

/** Ends a list, so that its last row can scroll clear of the button. */
export function FloatingButtonSpacer() {
  return <View style={styles.spacer} />;
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.lg,
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  button: {
    ...shadows.floating,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 20,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  spacer: { height: sizes.touchTarget },
});
