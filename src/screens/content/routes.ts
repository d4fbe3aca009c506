import type { FeatureRoutes } from '../../navigation/types';
import type { EditorParams } from '../editors/createEditorScreen';
import { AdministrationScreen } from './contacts/AdministrationScreen';
import { ContactEditorScreen } from './contacts/ContactEditorScreen';
import { ManageContactsScreen } from './contacts/ManageContactsScreen';
import { EventDetailScreen } from './events/EventDetailScreen';
import { EventEditorScreen } from './events/EventEditorScreen';
import { EventsScreen } from './events/EventsScreen';
import { ManageEventsScreen } from './events/ManageEventsScreen';
import { GuideEditorScreen } from './guides/GuideEditorScreen';
import { GuideScreen } from './guides/GuideScreen';
import { ManageGuidesScreen } from './guides/ManageGuidesScreen';
import { ManagePlacesScreen } from './places/ManagePlacesScreen';
import { PlaceDetailScreen } from './places/PlaceDetailScreen';
import { PlaceEditorScreen } from './places/PlaceEditorScreen';
import { PlacesScreen } from './places/PlacesScreen';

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
  ContactEditor: EditorParams;
  PlaceEditor: EditorParams;
  EventEditor: EditorParams;
  GuideEditor: EditorParams;
};

export const contentRoutes: FeatureRoutes<ContentParamList> = {
  Places: { component: PlacesScreen, link: 'places' },
  PlaceDetail: { component: PlaceDetailScreen, link: 'places/:placeId' },
  Events: { component: EventsScreen, link: 'events' },
  EventDetail: { component: EventDetailScreen, link: 'events/:eventId' },
  Guide: { component: GuideScreen, link: 'guides/:guideId' },
  Administration: { component: AdministrationScreen, link: 'administration' },
  ManageContacts: {
    component: ManageContactsScreen,
    link: 'moderation/contacts',
  },
  ManagePlaces: { component: ManagePlacesScreen, link: 'moderation/places' },
  ManageEvents: { component: ManageEventsScreen, link: 'moderation/events' },
  ManageGuides: { component: ManageGuidesScreen, link: 'moderation/guides' },
  ContactEditor: {
    component: ContactEditorScreen,
    link: 'moderation/contacts/edit',
  },
  PlaceEditor: { component: PlaceEditorScreen, link: 'moderation/places/edit' },
  EventEditor: { component: EventEditorScreen, link: 'moderation/events/edit' },
  GuideEditor: { component: GuideEditorScreen, link: 'moderation/guides/edit' },
};
