import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import type { FlatList } from 'react-native';
import {
  AsyncContent,
  type AsyncState,
} from '../../../components/AsyncContent';
import { Screen } from '../../../components/Screen';
import { MESSAGE_PAGE_SIZE } from '../../../domain/messages/message';
import type { Thread, ThreadSubject } from '../../../domain/messages/thread';
import {
  buildTimeline,
  type TimelineItem,
} from '../../../domain/messages/timeline';
import { useMarkNotificationsSeen } from '../../../hooks/useNotifications';
import { usePagedSubscription } from '../../../hooks/usePagedSubscription';
import { useSession } from '../../../hooks/useSession';
import { subscribeToMessages } from '../../../services/messages/messages';
import { useOwnPresence } from '../presence/useOwnPresence';
import { ResolveBar } from '../support/ResolveBar';
import { SupportNotices } from '../support/SupportNotices';
import { Composer } from './Composer';
import { ConnectionBanner } from './ConnectionBanner';
import { ConversationHeader } from './ConversationHeader';
import { ConversationIntro } from './ConversationIntro';
import { ConversationMenu } from './ConversationMenu';
import { getConversationTarget } from './conversationTarget';
import { TypingBubble } from './MessageBubble';
import { MessageList } from './MessageList';
import { RestrictionNotice } from './RestrictionNotice';
import { useOutbox } from './useOutbox';
import { usePartnerStatus } from './usePartnerStatus';
import { useReadReceipts } from './useReadReceipts';

interface ConversationProps {
  subject: ThreadSubject;
  /** Holds null until the first message creates the thread. */
  threadState: AsyncState<Thread | null>;
}

/** The one screen of direct and support chat, for either side. */
export function Conversation({ subject, threadState }: ConversationProps) {
  const { user } = useSession();
  const isFocused = useIsFocused();
  const listRef = useRef<FlatList<TimelineItem>>(null);
  const target = getConversationTarget(subject, threadState.data ?? null, user);
  const { thread, side, restriction } = target;

  const messages = usePagedSubscription(
    subscribeToMessages,
    thread && { threadId: thread.id },
    MESSAGE_PAGE_SIZE,
  );
  const outbox = useOutbox(target, messages.data);
  const timeline = buildTimeline(messages.data ?? [], outbox.messages, side);
  const partnerStatus = usePartnerStatus(target);
  const reportTyping = useOwnPresence(
    thread && isFocused && !restriction ? { threadId: thread.id, side } : null,
  );
  useReadReceipts(side, messages.data);
  // The empty id matches nothing, whereas an omitted one matches every thread.
  useMarkNotificationsSeen('messages', thread?.id ?? '');

  function submitMessage(senderId: string, body: string) {
    outbox.submitMessage(senderId, body);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen
      headerContent={
        <ConversationHeader target={target} partnerStatus={partnerStatus} />
      }
      headerAction={
        thread?.kind === 'direct' &&
        !thread.isClosed && (
          <ConversationMenu
            thread={thread}
            isPartnerBlocked={restriction === 'blockedByUser'}
          />
        )
      }
      toolbar={
        side === 'responder' &&
        thread?.supportStatus && (
          <ResolveBar
            status={thread.supportStatus}
            lastMessage={messages.data?.at(-1)}
          />
        )
      }
      banner={
        <ConnectionBanner
          hasListenerError={!!(threadState.error || messages.error)}
        />
      }
      footer={
        restriction ? (
          <RestrictionNotice restriction={restriction} threadId={thread?.id} />
        ) : (
          <Composer
            conversationKey={target.key}
            onTyping={reportTyping}
            onSubmit={submitMessage}
          />
        )
      }
    >
      {timeline.length > 0 ? (
        <MessageList
          ref={listRef}
          items={timeline}
          footer={
            <>
              {partnerStatus === 'typing' && <TypingBubble />}
              {subject.kind === 'support' && side === 'resident' && (
                <SupportNotices
                  isResolved={thread?.supportStatus === 'resolved'}
                  isTeamOffline={partnerStatus === 'offline'}
                />
              )}
            </>
          }
          isLoadingEarlier={messages.isLoadingMore}
          onLoadEarlier={messages.loadMore}
          onRetry={outbox.retryMessage}
          onDiscard={outbox.discardMessage}
        />
      ) : (
        <AsyncContent<unknown> state={thread ? messages : threadState}>
          {() => (
            <ConversationIntro
              kind={subject.kind}
              isPartnerOffline={partnerStatus === 'offline'}
            />
          )}
        </AsyncContent>
      )}
    </Screen>
  );
}
