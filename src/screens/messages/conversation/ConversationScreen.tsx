import type { ReactNode } from 'react';
import {
  AsyncContent,
  type AsyncState,
} from '../../../components/AsyncContent';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { hasErrorCode } from '../../../domain/callables/AppError';
import {
  getListingSubject,
  SUPPORT_SUBJECT,
  type ThreadSubject,
} from '../../../domain/messages/thread';
import { documentIdSchema } from '../../../domain/validation/fields';
import { useListing } from '../../../hooks/useListing';
import { useSession } from '../../../hooks/useSession';
import { useSubscription } from '../../../hooks/useSubscription';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/types';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import {
  subscribeToResidentThread,
  subscribeToThread,
} from '../../../services/messages/threads';
import { AccountGate } from '../../common/AccountGate';
import { OfflineBanner } from '../../common/OfflineBanner';
import { Conversation } from './Conversation';

function PlaceholderScreen({ children }: { children: ReactNode }) {
  const { t } = useFormatter();
  return (
    <Screen title={t('activity.messages')} banner={<OfflineBanner />}>
      {children}
    </Screen>
  );
}

/** Shows why there is no conversation: `state` is loading, has failed or holds null. */
function MissingConversation({ state }: { state: AsyncState<unknown> }) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  return (
    <AsyncContent state={state}>
      {() => (
        <EmptyState
          icon="chatbubbles"
          tone="neutral"
          title={t('messages.conversation.notFound')}
          action={{
            label: t('messages.conversation.openList'),
            onPress: () =>
              navigation.popTo('Tabs', {
                screen: 'Activity',
                params: { tab: 'messages' },
              }),
          }}
        />
      )}
    </AsyncContent>
  );
}

/** The user's own conversation about `subject`, whose thread may not exist yet. */
function ResidentConversation({ subject }: { subject: ThreadSubject }) {
  const { status, uid, user } = useSession();
  const threadState = useSubscription(
    subscribeToResidentThread,
    uid === null
      ? null
      : { uid, kind: subject.kind, listingId: subject.listingId },
  );
  const isGuest = !user && status !== 'loading';
  return (
    <Conversation
      subject={subject}
      threadState={isGuest ? { ...threadState, data: null } : threadState}
    />
  );
}

function ListingConversation({ listingId }: { listingId: string }) {
  const listing = useListing(listingId);
  return listing.data ? (
    <ResidentConversation subject={getListingSubject(listing.data)} />
  ) : (
    <PlaceholderScreen>
      <MissingConversation state={listing} />
    </PlaceholderScreen>
  );
}

function ThreadConversation({ threadId }: { threadId: string }) {
  const { t } = useFormatter();
  const { user } = useSession();
  const isValidId = documentIdSchema.safeParse(threadId).success;
  const threadState = useSubscription(
    subscribeToThread,
    user && isValidId ? threadId : null,
  );
  if (threadState.data) {
    return (
      <Conversation subject={threadState.data} threadState={threadState} />
    );
  }
  // The rules deny reading a thread that does not exist.
  const isMissing =
    !isValidId || hasErrorCode(threadState.error, 'common.permissionDenied');
  return (
    <PlaceholderScreen>
      <AccountGate
        icon="chatbubbles"
        message={t('messages.conversation.signInHint')}
      >
        {() => (
          <MissingConversation
            state={isMissing ? { ...threadState, data: null } : threadState}
          />
        )}
      </AccountGate>
    </PlaceholderScreen>
  );
}

export function ConversationScreen({
  route: { params },
}: ScreenProps<'Conversation'>) {
  // A link can change the params of a mounted screen, so each conversation has a key.
  return 'threadId' in params ? (
    <ThreadConversation key={params.threadId} threadId={params.threadId} />
  ) : (
    <ListingConversation key={params.listingId} listingId={params.listingId} />
  );
}

export function SupportChatScreen() {
  return <ResidentConversation subject={SUPPORT_SUBJECT} />;
}
