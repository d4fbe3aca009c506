import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../config/theme';
import { AppText } from './AppText';
import type { Action } from './Button';
import { InlineIcon, type IconName } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';
import { useIsNarrow, useIsStacked } from './useIsNarrow';

/** The share of the row that the gaps leave. */
const CONTENT_PERCENTAGE = 88;

export interface IconAction extends Action {
  icon: IconName;
}

/** The row of equal actions on a detail screen. */
export function ActionRow({ actions }: { actions: IconAction[] }) {
  const isNarrow = useIsNarrow();
  const columnCount = useIsStacked() ? 2 : actions.length;
  // Equal shares, unless a label is wider and wraps the row.
  const minWidth = `${CONTENT_PERCENTAGE / columnCount}%` as const;
  return (
    <Row wrap align="stretch">
      {actions.map(({ icon, label, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={onPress}
          style={[styles.action, { minWidth }]}
        >
          <InlineIcon name={icon} size={22} color={colors.link} />
          <AppText
            variant={isNarrow ? 'captionStrong' : 'label'}
            align="center"
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
