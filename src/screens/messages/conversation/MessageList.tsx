import type { ReactNode, Ref } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { colors, spacing } from '../../../config/theme';
import { MESSAGE_PAGE_SIZE } from '../../../domain/messages/message';
import type { TimelineItem } from '../../../domain/messages/timeline';
import { getDhakaDate } from '../../../domain/time/dhakaTime';
import { useDialogs } from '../../../hooks/useDialogs';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNow } from '../../../hooks/useNow';
import { useFormatter } from '../../../i18n/useFormatter';
import { MessageBubble } from './MessageBubble';

/** Follows new messages near the bottom, and holds still while the user reads earlier ones. */
const SCROLL_ANCHORING = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: 120,
};

interface FailureHandlers {
  onRetry(messageId: string): void;
  onDiscard(messageId: string): void;
}

function DaySeparator({ timestamp }: { timestamp: number }) {
  const { formatRelativeDate } = useFormatter();
  const now = useNow();
  return (
    <Row justify="center" style={styles.separator}>
      <Badge
        label={formatRelativeDate(getDhakaDate(timestamp), now)}
        tone="neutral"
      />
    </Row>
  );
}

function FailureActions({
  messageId,
  onRetry,
  onDiscard,
}: FailureHandlers & { messageId: string }) {
  const { t } = useFormatter();
  const { requestConfirmation } = useDialogs();
  const isOnline = useIsOnline();

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('messages.discard.title'),
      message: t('messages.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onDiscard(messageId);
    }
  }

  return (
    <Row wrap gap="lg" justify="flex-end">
      <Button
        label={t('common.discard.confirm')}
        variant="dangerLink"
        isCompact
        onPress={confirmDiscard}
      />
      <Button
        label={t('common.retry')}
        icon="refresh"
        variant="link"
        isCompact
        isDisabled={!isOnline}
        onPress={() => onRetry(messageId)}
      />
    </Row>
  );
}

interface MessageListProps extends FailureHandlers {
  /** Oldest first. */
  items: TimelineItem[];
  /** Shown below the latest message. */
  footer: ReactNode;
  isLoadingEarlier: boolean;
  onLoadEarlier(): void;
  ref: Ref<FlatList<TimelineItem>>;
}

/**
 * An inverted list keeps the latest message in view when the keyboard shrinks
 * it. FlashList has no `inverted` prop, so this list is a FlatList.
 */
export function MessageList({
  items,
  footer,
  isLoadingEarlier,
  onLoadEarlier,
  ref,
  ...failureHandlers
}: MessageListProps) {
  const { t } = useFormatter();
  return (
    <FlatList
      ref={ref}
      inverted
      data={[...items].reverse()}
      keyExtractor={item => item.id}
      renderItem={({ item }) => (
        <View>
          {item.isFirstOfDay && <DaySeparator timestamp={item.sentAt} />}
          <MessageBubble item={item} />
          {item.status === 'failed' && (
            <FailureActions messageId={item.id} {...failureHandlers} />
          )}
        </View>
      )}
      ListHeaderComponent={<View>{footer}</View>}
      ListFooterComponent={
        isLoadingEarlier ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.link}
          />
        ) : null
      }
      onEndReached={onLoadEarlier}
      onEndReachedThreshold={0.3}
      initialNumToRender={MESSAGE_PAGE_SIZE}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      // Android cannot select text inside a clipped list.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  separator: { marginTop: spacing.md },
});
