import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType } from 'react';
import { colors } from '../config/theme';
import { usePlatformAdapters } from '../platform/PlatformContext';
import { createLinking } from './linking';
import { routes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const theme: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background: colors.screen,
    primary: colors.link,
  },
};

export function RootNavigator() {
  const { notifications } = usePlatformAdapters();
  const linking = useMemo(() => createLinking(notifications), [notifications]);
  return (
    <NavigationContainer theme={theme} linking={linking}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {Object.entries(routes).map(([name, { component, options }]) => (
          // `FeatureRoutes` has already checked each component against its route's params.
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            options={options}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
