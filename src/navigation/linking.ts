import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import type { NotificationAdapter } from '../platform/types';
import { routes } from './routes';
import type { RootStackParamList } from './types';

const TAB_LINKS = {
  Home: '',
  Services: 'services',
  Emergency: 'emergency',
  Activity: 'activity',
  Profile: 'profile',
};

/** Opens `mohona://` links from other apps and from local notifications, above the tabs. */
export function createLinking(
  notifications: NotificationAdapter,
): LinkingOptions<RootStackParamList> {
  const screenLinks = Object.entries(routes).flatMap(([name, { link }]) =>
    link ? [[name, link]] : [],
  );
  return {
    prefixes: ['mohona://'],
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: TAB_LINKS },
        ...Object.fromEntries(screenLinks),
      },
    },
    getInitialURL: async () =>
      (await Linking.getInitialURL()) ?? notifications.getInitialUrl(),
    subscribe(listener) {
      const linkSubscription = Linking.addEventListener('url', ({ url }) =>
        listener(url),
      );
      const unsubscribeFromPresses = notifications.subscribeToPresses(listener);
      return () => {
        linkSubscription.remove();
        unsubscribeFromPresses();
      };
    },
  };
}
