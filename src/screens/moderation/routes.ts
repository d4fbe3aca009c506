import type { FeatureRoutes } from '../../navigation/types';

export type ModerationParamList = {
  Moderation: undefined;
  ReportListing: { listingId: string };
};

export const moderationRoutes: FeatureRoutes<ModerationParamList> = {};
