import type { FeatureRoutes } from '../../navigation/types';
import { BlockedPeopleScreen } from './BlockedPeopleScreen';
import {
  ConversationScreen,
  SupportChatScreen,
} from './conversation/ConversationScreen';
import { SupportQueueScreen } from './support/SupportQueueScreen';
import { SupportScreen } from './support/SupportScreen';

export type MessagesParamList = {
  Conversation: { threadId: string } | { listingId: string };
  Support: undefined;
  SupportChat: undefined;
  SupportQueue: undefined;
  BlockedPeople: undefined;
};

export const messagesRoutes: FeatureRoutes<MessagesParamList> = {
  Conversation: { component: ConversationScreen, link: 'threads/:threadId' },
  Support: { component: SupportScreen, link: 'support' },
  SupportChat: { component: SupportChatScreen, link: 'support/chat' },
  SupportQueue: { component: SupportQueueScreen, link: 'support/queue' },
  BlockedPeople: { component: BlockedPeopleScreen, link: 'blocked-people' },
};
