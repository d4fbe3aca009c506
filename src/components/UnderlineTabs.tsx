import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../config/theme';
import { AppText, COMPACT_FONT_SCALE } from './AppText';
import { CountBadge } from './Badge';
import { Icon } from './Icon';
import type { Option } from './OptionSheet';
import { Touchable } from './Touchable';

interface UnderlineTabsProps<Value extends string> {
  tabs: readonly (Option<Value> & { badgeCount?: number })[];
  value: Value;
  onChange(value: Value): void;
}

export function UnderlineTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: UnderlineTabsProps<Value>) {
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map(tab => {
        const isSelected = tab.value === value;
        const color = isSelected ? 'text' : 'textCaption';
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            {tab.icon && (
              <Icon name={tab.icon} size={18} color={colors[color]} />
            )}
            <AppText
              variant="label"
              color={color}
              align="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.label}
            >
              {tab.label}
            </AppText>
            <CountBadge count={tab.badgeCount ?? 0} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.primary },
  label: { flexShrink: 1 },
});
