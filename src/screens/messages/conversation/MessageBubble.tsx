import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, InlineIcon, type IconName } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { colors, radii, spacing, tones } from '../../../config/theme';
import type {
  MessageStatus,
  TimelineItem,
} from '../../../domain/messages/timeline';
import { getDhakaTime } from '../../../domain/time/dhakaTime';
import { useFormatter } from '../../../i18n/useFormatter';

const STATUS_ICONS: Record<MessageStatus, { name: IconName; color: string }> = {
  sending: { name: 'time-outline', color: colors.textSecondary },
  sent: { name: 'checkmark', color: colors.textSecondary },
  read: { name: 'checkmark-done', color: tones.blue.foreground },
  failed: { name: 'alert-circle', color: colors.dangerText },
};

export function MessageBubble({ item }: { item: TimelineItem }) {
  const { t, formatTime } = useFormatter();
  const { body, sentAt, status } = item;
  const isFailed = status === 'failed';
  return (
    <View
      style={[
        styles.bubble,
        status ? styles.outgoing : styles.incoming,
        isFailed && styles.failed,
      ]}
    >
      <AppText selectable>{body}</AppText>
      <Row gap="xs" justify="flex-end">
        <AppText
          variant="caption"
          color={isFailed ? 'dangerText' : 'textSecondary'}
        >
          {isFailed
            ? t('messages.status.failed')
            : formatTime(getDhakaTime(sentAt))}
        </AppText>
        {status && (
          <View
            accessible
            role="img"
            aria-label={t(`messages.status.${status}`)}
          >
            <InlineIcon {...STATUS_ICONS[status]} size={16} />
          </View>
        )}
      </Row>
    </View>
  );
}

/** Decorative: the header announces typing. */
export function TypingBubble() {
  return (
    <View style={[styles.bubble, styles.incoming]}>
      <Icon name="ellipsis-horizontal" color={colors.textCaption} />
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    marginTop: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 1,
  },
  outgoing: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.xs,
    borderColor: colors.primarySoft,
    backgroundColor: colors.primarySoft,
  },
  incoming: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  failed: {
    borderColor: colors.dangerBorder,
    backgroundColor: colors.dangerTint,
  },
});
