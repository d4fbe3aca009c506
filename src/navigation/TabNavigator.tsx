import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ProfileScreen } from '../screens/accounts/ProfileScreen';
import { ActivityScreen } from '../screens/activity/ActivityScreen';
import { useInboxCount } from '../screens/bookings/useInboxCount';
import { EmergencyScreen } from '../screens/emergency/EmergencyScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { useAgentPresence } from '../screens/messages/presence/useAgentPresence';
import { useSupportQueueCount } from '../screens/messages/useSupportQueueCount';
import { useUnreadMessageCount } from '../screens/messages/useUnreadMessageCount';
import { useModerationCount } from '../screens/moderation/useModerationCount';
import { ServicesScreen } from '../screens/services/ServicesScreen';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  useAgentPresence();
  const activityCount = useInboxCount() + useUnreadMessageCount();
  const staffWorkCount = useModerationCount() + useSupportQueueCount();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Services" component={ServicesScreen} />
      <Tab.Screen name="Emergency" component={EmergencyScreen} />
      <Tab.Screen
        name="Activity"
        component={ActivityScreen}
        options={{ tabBarBadge: activityCount }}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={{ tabBarBadge: staffWorkCount }}
      />
    </Tab.Navigator>
  );
}
