import { StyleSheet, useWindowDimensions } from 'react-native';
import { colors, radii, sizes, spacing } from '../config/theme';
import { useFormatter } from '../i18n/useFormatter';
import { Button, type Action } from './Button';
import { DetailText } from './DetailText';
import { InlineIcon, type IconName } from './Icon';
import { Row } from './Layout';

/** At the default text size. With less room, the action moves below the message. */
const MIN_MESSAGE_WIDTH = 170;

interface NoticeProps {
  message: string;
  icon?: IconName;
  action?: Action;
  isError?: boolean;
}

/** An inline prompt, explanation or failure. */
export function Notice({
  message,
  icon = 'information-circle-outline',
  action,
  isError,
}: NoticeProps) {
  const flexBasis = MIN_MESSAGE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row
      wrap
      justify="flex-end"
      style={[styles.notice, isError && styles.error]}
    >
      <Row style={[styles.content, { flexBasis }]}>
        <InlineIcon
          name={icon}
          size={20}
          color={isError ? colors.dangerText : colors.link}
        />
        <DetailText
          role={isError ? 'alert' : undefined}
          aria-live="polite"
          variant="small"
          color={isError ? 'dangerText' : 'text'}
          style={styles.message}
        >
          {message}
        </DetailText>
      </Row>
      {action && <Button {...action} variant="link" isCompact />}
    </Row>
  );
}

/** Shows the translation of `error`, or nothing when there is none. */
export function ErrorNotice({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?(): void;
}) {
  const { t, formatError } = useFormatter();
  if (!error) {
    return null;
  }
  return (
    <Notice
      isError
      icon="alert-circle"
      message={formatError(error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    rowGap: 0,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.primaryBorder,
    backgroundColor: colors.primaryTint,
  },
  error: {
    borderColor: colors.dangerBorder,
    backgroundColor: colors.dangerTint,
  },
  content: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md },
  message: { flex: 1 },
});
