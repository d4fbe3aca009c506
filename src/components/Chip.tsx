import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../config/theme';
import { AppText } from './AppText';
import { InlineIcon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import {
  CenterItemContext,
  useCenteredItem,
  useCenteringScroll,
} from './useCenteringScroll';

const ROLES = {
  choice: 'radio',
  toggle: 'checkbox',
  menu: 'button',
  action: 'button',
} as const;

interface ChipProps {
  label: string;
  onPress(): void;
  /** `choice` is one of several, `toggle` is on or off, `menu` opens a sheet. */
  type?: keyof typeof ROLES;
  icon?: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function Chip({
  label,
  onPress,
  type = 'choice',
  icon,
  isSelected = false,
  isDisabled,
}: ChipProps) {
  const role = ROLES[type];
  const selectedColor = type === 'choice' ? 'text' : 'link';
  const color = isSelected ? selectedColor : 'textSecondary';
  const onLayout = useCenteredItem(isSelected && type === 'choice');
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={onPress}
      onLayout={onLayout}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.chip,
          isSelected && (type === 'choice' ? styles.filled : styles.tinted),
        ]}
      >
        {icon && <InlineIcon name={icon} size={16} color={colors[color]} />}
        <AppText variant="label" color={color} style={styles.label}>
          {label}
        </AppText>
        {type === 'menu' && (
          <InlineIcon name="chevron-down" size={16} color={colors[color]} />
        )}
      </View>
    </Touchable>
  );
}

/** Chips that wrap onto further lines. Their touch targets already space the lines. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={styles.group}>{children}</View>;
}

interface ChipRowProps {
  /** Extends the row over the side padding of its parent. */
  isInsideGutters?: boolean;
  children: ReactNode;
}

/** A horizontally scrolling row of chips that spans the screen's width and centres the chosen one. */
export function ChipRow({ isInsideGutters, children }: ChipRowProps) {
  const { scrollRef, centerItem } = useCenteringScroll();
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, isInsideGutters && styles.overGutters]}
      contentContainerStyle={styles.rowContent}
    >
      <CenterItemContext value={centerItem}>{children}</CenterItemContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 36,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
  filled: { borderColor: colors.primary, backgroundColor: colors.primary },
  tinted: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  row: { flexGrow: 0, flexShrink: 0 },
  overGutters: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
