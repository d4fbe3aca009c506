import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { CountBadge, toBadgeText } from '../components/Badge';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { colors, radii, shadows, spacing } from '../config/theme';
import { useFormatter } from '../i18n/useFormatter';
import type { TabParamList } from './types';

/** How far the Emergency button rises above the bar. */
const RAISED_HEIGHT = 20;
/** Five labels share the width, so they cannot follow the full system text size. */
const MAX_LABEL_SCALE = 1.1;

const TAB_ICONS = {
  Home: 'home',
  Services: 'grid',
  Activity: 'calendar',
  Profile: 'person',
} as const;

interface TabIconProps {
  name: keyof TabParamList;
  isSelected: boolean;
  badgeCount: number;
}

function TabIcon({ name, isSelected, badgeCount }: TabIconProps) {
  if (name === 'Emergency') {
    return (
      <View style={styles.raisedIcon}>
        <Icon name="mdi:alarm-light" size={26} color={colors.textInverse} />
      </View>
    );
  }
  return (
    <View style={[styles.icon, isSelected && styles.selectedIcon]}>
      <Icon
        name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        size={22}
        color={isSelected ? colors.text : colors.textCaption}
      />
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </View>
  );
}

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) {
  const { t, formatDigits } = useFormatter();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom + spacing.xs }]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const badgeCount = Number(
          descriptors[route.key]?.options.tabBarBadge ?? 0,
        );
        const label = t(`tabs.${name}`);
        const labelColor = isSelected ? 'text' : 'textCaption';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={
              badgeCount > 0
                ? `${formatDigits(toBadgeText(badgeCount))} ${label}`
                : label
            }
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name, route.params)}
            style={[styles.tab, name === 'Emergency' && styles.raisedTab]}
          >
            <TabIcon
              name={name}
              isSelected={isSelected}
              badgeCount={badgeCount}
            />
            <AppText
              variant="captionStrong"
              color={name === 'Emergency' ? 'dangerText' : labelColor}
              align="center"
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', paddingTop: 6 },
  // On a small phone, the longest label is wider than its tab and would break mid-word.
  label: { marginHorizontal: -spacing.sm },
  raisedTab: { marginTop: -RAISED_HEIGHT, paddingTop: 0 },
  icon: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
  },
  selectedIcon: { backgroundColor: colors.primarySoft },
  badge: { position: 'absolute', top: -4, right: 0 },
  raisedIcon: {
    ...shadows.floating,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.danger,
  },
});
