import type { Scene } from '../scene';

const SETTINGS_PATH = 'notifications/settings';

export const scenes: Scene[] = [
  { name: 'notifications-bell', path: '', login: 'resident' },
  { name: 'notifications-list', path: 'notifications', login: 'resident' },
  {
    name: 'notifications-list-denied',
    path: 'notifications',
    login: 'provider',
    device: { notificationPermission: 'denied' },
  },
  { name: 'notifications-empty', path: 'notifications', login: 'newcomer' },
  { name: 'notifications-signed-out', path: 'notifications' },
  { name: 'notifications-settings', path: SETTINGS_PATH, login: 'resident' },
  {
    name: 'notifications-settings-blocked',
    path: SETTINGS_PATH,
    login: 'resident',
    device: { notificationPermission: 'blocked' },
  },
  {
    name: 'notifications-settings-offline',
    path: SETTINGS_PATH,
    login: 'resident',
    network: 'offline',
  },
];
