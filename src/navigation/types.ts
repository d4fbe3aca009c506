import type {
  NavigatorScreenParams,
  PathConfig,
} from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { SearchParamList } from '../screens/search/routes';
import type { DirectoryParamList } from './directoryRoutes';

export type TabParamList = {
  Home: undefined;
  Services: undefined;
  Emergency: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
} & DirectoryParamList &
  SearchParamList;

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
