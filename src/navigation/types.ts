import type {
  NavigatorScreenParams,
  PathConfig,
} from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AccountsParamList } from '../screens/accounts/routes';
import type { BloodParamList } from '../screens/blood/routes';
import type { BookingsParamList } from '../screens/bookings/routes';
import type { ClaimsParamList } from '../screens/claims/routes';
import type { ContentParamList } from '../screens/content/routes';
import type { DeletionParamList } from '../screens/deletion/routes';
import type { MatrimonyParamList } from '../screens/matrimony/routes';
import type { MessagesParamList } from '../screens/messages/routes';
import type { ModerationParamList } from '../screens/moderation/routes';
import type { NotificationsParamList } from '../screens/notifications/routes';
import type { PostingParamList } from '../screens/posting/routes';
import type { SchedulesParamList } from '../screens/schedules/routes';
import type { SearchParamList } from '../screens/search/routes';
import type { DirectoryParamList } from './directoryRoutes';

export type TabParamList = {
  Home: undefined;
  Services: undefined;
  Emergency: undefined;
  Activity: { tab?: 'bookings' | 'inbox' | 'messages' } | undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
} & DirectoryParamList &
  SearchParamList &
  AccountsParamList &
  DeletionParamList &
  ClaimsParamList &
  PostingParamList &
  ModerationParamList &
  BookingsParamList &
  SchedulesParamList &
  NotificationsParamList &
  BloodParamList &
  MatrimonyParamList &
  MessagesParamList &
  ContentParamList;

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

/** The stack screens of one feature, keyed by the route names of its param list. */
export type FeatureRoutes<ParamList> = {
  [Name in keyof ParamList & keyof RootStackParamList]: {
    component: ComponentType<ScreenProps<Name>>;
    /** The path after `mohona://` that opens the screen. */
    link?: string | PathConfig<object>;
    options?: NativeStackNavigationOptions;
  };
};
