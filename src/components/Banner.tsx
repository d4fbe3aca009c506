import { StyleSheet } from 'react-native';
import { colors, spacing } from '../config/theme';
import { AppText } from './AppText';
import { InlineIcon, type IconName } from './Icon';
import { Row } from './Layout';

/** The dark strip below a header that reports the connection's state. */
export function Banner({ icon, message }: { icon: IconName; message: string }) {
  return (
    <Row aria-live="polite" style={styles.banner}>
      <InlineIcon name={icon} size={18} color={colors.textInverse} />
      <AppText variant="small" color="textInverse" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    backgroundColor: colors.inverse,
  },
  message: { flex: 1 },
});
