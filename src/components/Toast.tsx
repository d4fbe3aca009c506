import { StyleSheet } from 'react-native';
import { colors, radii, shadows, spacing } from '../config/theme';
import { AppText } from './AppText';
import { InlineIcon } from './Icon';
import { Column, Row } from './Layout';
import { useBottomInset } from './useBottomInset';

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 92;

export function Toast({
  message,
  isError,
}: {
  message: string;
  isError: boolean;
}) {
  const bottom = useBottomInset() + BOTTOM_OFFSET;
  return (
    <Row style={[styles.toast, isError && styles.error, { bottom }]}>
      <InlineIcon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        size={20}
        color={isError ? colors.textInverse : colors.primary}
      />
      <Column fill>
        <AppText variant="small" color="textInverse">
          {message}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...shadows.floating,
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.inverse,
    pointerEvents: 'none',
  },
  error: { backgroundColor: colors.dangerText },
});
