import { DAY_MS } from '../../../src/domain/time/dhakaTime';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'places', path: 'places' },
  {
    name: 'places-map',
    path: 'places',
    act: ({ press, t }) => press(t('common.map.showMap')),
  },
  { name: 'place', path: 'places/mole-head' },
  {
    name: 'place-nearby',
    path: 'places/mole-head',
    act: ({ scrollToEnd }) => scrollToEnd(),
  },
  {
    name: 'place-offline',
    path: 'places/rupsha-zamindar-bari',
    network: 'offline',
  },
  { name: 'events', path: 'events' },
  {
    name: 'events-empty',
    path: 'events',
    device: { clockOffsetMs: 365 * DAY_MS },
    act: ({ press, t }) => press(t('content.events.thisWeek'), 'checkbox'),
  },
  { name: 'event', path: 'events/event-boat-race' },
  { name: 'event-ended', path: 'events/event-pitha-fair' },
  {
    name: 'event-notifications-off',
    path: 'events/concert-youth',
    device: { notificationPermission: 'blocked' },
    act: ({ press, t }) => press(t('content.events.remind')),
  },
  { name: 'event-removed', path: 'events/removed' },
  { name: 'guides', path: 'categories/business-support' },
  { name: 'guide', path: 'guides/e-tin' },
  { name: 'administration', path: 'administration' },
  { name: 'manage-contacts', path: 'moderation/contacts', login: 'moderator' },
  {
    name: 'manage-contacts-confirmed',
    path: 'moderation/contacts',
    login: 'moderator',
    device: { clockOffsetMs: -365 * DAY_MS },
    act: ({ press, t }) =>
      press(t('content.contacts.needsConfirmation'), 'radio'),
  },
  { name: 'manage-places', path: 'moderation/places', login: 'moderator' },
  { name: 'manage-events', path: 'moderation/events', login: 'moderator' },
  { name: 'manage-guides', path: 'moderation/guides', login: 'moderator' },
  {
    name: 'editor-contact',
    path: 'moderation/contacts/edit?recordId=police-faridganj',
    login: 'moderator',
  },
  {
    name: 'editor-place',
    path: 'moderation/places/edit?recordId=mole-head',
    login: 'moderator',
  },
  {
    name: 'editor-guide',
    path: 'moderation/guides/edit?recordId=e-tin',
    login: 'moderator',
  },
  {
    name: 'editor-event-errors',
    path: 'moderation/events/edit',
    login: 'moderator',
    act: ({ press, t }) => press(t('common.save')),
  },
];
