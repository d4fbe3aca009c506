import type { FeatureRoutes } from '../../navigation/types';

export type ContentParamList = {
  Places: undefined;
  PlaceDetail: { placeId: string };
  Events: undefined;
  EventDetail: { eventId: string };
  Guide: { guideId: string };
  Administration: undefined;
  ManageContacts: undefined;
  ManagePlaces: undefined;
  ManageEvents: undefined;
  ManageGuides: undefined;
};

export const contentRoutes: FeatureRoutes<ContentParamList> = {};
