import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { sizes, spacing, type Tone } from '../../../config/theme';
import { resolveSupportThreadContract } from '../../../domain/messages/contracts';
import type { SupportStatus } from '../../../domain/messages/thread';
import type { ListenedMessage } from '../../../domain/messages/timeline';
import { useCallableMutation } from '../../../hooks/useCallable';
import { useDialogs } from '../../../hooks/useDialogs';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useFormatter } from '../../../i18n/useFormatter';

const STATUS_TONES: Record<SupportStatus, Tone> = {
  waiting: 'amber',
  answered: 'blue',
  resolved: 'green',
};

interface ResolveBarProps {
  status: SupportStatus;
  lastMessage: ListenedMessage | undefined;
}

/** The agent's view of a support thread's status, with the action that resolves it. */
export function ResolveBar({ status, lastMessage }: ResolveBarProps) {
  const { t } = useFormatter();
  const { showToast, showError } = useDialogs();
  const isOnline = useIsOnline();
  const resolution = useCallableMutation(resolveSupportThreadContract, {
    onSuccess: ({ isResolved }) =>
      showToast(
        t(
          isResolved
            ? 'messages.queue.markedResolved'
            : 'messages.queue.stillOpen',
        ),
        { isError: !isResolved },
      ),
    onError: showError,
  });

  return (
    <Row wrap justify="space-between" style={styles.bar}>
      <Badge
        label={t(`messages.queue.statuses.${status}`)}
        tone={STATUS_TONES[status]}
      />
      {status !== 'resolved' && lastMessage && (
        <Button
          label={t('messages.queue.markResolved')}
          icon="checkmark-circle-outline"
          variant="link"
          isCompact
          isLoading={resolution.isPending}
          isDisabled={!isOnline || lastMessage.isPending}
          onPress={() =>
            resolution.mutate({
              threadId: lastMessage.threadId,
              lastMessageId: lastMessage.id,
            })
          }
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    alignContent: 'center',
    paddingHorizontal: spacing.lg,
  },
});
