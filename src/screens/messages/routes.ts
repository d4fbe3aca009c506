import type { FeatureRoutes } from '../../navigation/types';

export type MessagesParamList = {
  Conversation: { threadId: string } | { listingId: string };
  Support: undefined;
  SupportQueue: undefined;
  BlockedPeople: undefined;
};

export const messagesRoutes: FeatureRoutes<MessagesParamList> = {};
