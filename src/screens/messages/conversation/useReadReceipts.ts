import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { markThreadReadContract } from '../../../domain/messages/contracts';
import type { Message, ThreadSide } from '../../../domain/messages/message';
import { useCallableMutation } from '../../../hooks/useCallable';
import { useIsOnline } from '../../../hooks/useIsOnline';

/** Tells the server whenever the screen shows a new unread message of the other side. */
export function useReadReceipts(
  side: ThreadSide,
  messages: Message[] = [],
): void {
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const { mutate: markThreadRead } = useCallableMutation(
    markThreadReadContract,
  );
  const latestUnread = messages
    .filter(({ senderSide, readAt }) => senderSide !== side && readAt === null)
    .pop();
  const { id: messageId, threadId } = latestUnread ?? {};

  useEffect(() => {
    if (messageId && threadId && isOnline && isFocused) {
      markThreadRead({ threadId });
    }
  }, [messageId, threadId, isOnline, isFocused, markThreadRead]);
}
