import type { Scene } from '../scene';

const SETTINGS_PATH = 'notifications/settings';

export const scenes: Scene[] = [
  { name: 'bell', path: '', login: 'resident' },
  { name: 'list', path: 'notifications', login: 'resident' },
  {
    name: 'list-denied',
    path: 'notifications',
    login: 'provider',
    device: { notificationPermission: 'denied' },
  },
  { name: 'empty', path: 'notifications', login: 'newcomer' },
  { name: 'signed-out', path: 'notifications' },
  { name: 'settings', path: SETTINGS_PATH, login: 'resident' },
  {
    name: 'settings-blocked',
    path: SETTINGS_PATH,
    login: 'resident',
    device: { notificationPermission: 'blocked' },
  },
  {
    name: 'settings-offline',
    path: SETTINGS_PATH,
    login: 'resident',
    network: 'offline',
  },
];
