import { useSession } from '../../../hooks/useSession';
import { AGENT_CHANNEL } from '../../../services/messages/presence';
import { useOwnPresence } from './useOwnPresence';

/** Shows support as online while an agent has the app open. Call it once per app. */
export function useAgentPresence(): void {
  const { user } = useSession();
  useOwnPresence(user?.role === 'support' ? AGENT_CHANNEL : null);
}
