import { getOppositeSide } from '../../../domain/messages/message';
import type { PresenceStatus } from '../../../domain/messages/presence';
import { useSession } from '../../../hooks/useSession';
import { AGENT_CHANNEL } from '../../../services/messages/presence';
import { usePresenceStatus } from '../presence/usePresenceStatus';
import type { ConversationTarget } from './conversationTarget';

/** Support counts as online while any agent is, even outside this thread. */
export function usePartnerStatus({
  subject,
  thread,
  side,
}: ConversationTarget): PresenceStatus | null {
  const { user } = useSession();
  const isPartnerSupport = subject.kind === 'support' && side === 'resident';
  const threadStatus = usePresenceStatus(
    thread && { threadId: thread.id, side: getOppositeSide(side) },
  );
  const teamStatus = usePresenceStatus(
    user && isPartnerSupport ? AGENT_CHANNEL : null,
  );
  const isInThread = threadStatus === 'online' || threadStatus === 'typing';
  return isPartnerSupport && !isInThread ? teamStatus : threadStatus;
}
