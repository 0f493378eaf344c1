import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type TabParamList = {
  Home: undefined;
  Agenda: undefined;
  Messages: undefined;
  Account: undefined;
};

/** Params by screen name. Each area adds its own by declaration merging, which avoids a cycle. */
export interface ScreenParams {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
}

type ScreenName = keyof ScreenParams;
export type AppStackParamList = { [Name in ScreenName]: ScreenParams[Name] };
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<AppStackParamList, Name>;

export type ScreenTarget = {
  [Name in ScreenName]: { name: Name; params: ScreenParams[Name] };
}[ScreenName];

export type ScreenDefinition = {
  [Name in ScreenName]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    /** The link path below `/app/`, such as `forums/:forumId`. Other params go in the query. */
    path: string;
    /** The sidebar tab to highlight. By default it is the tab that the screen was opened from. */
    tabName?: keyof TabParamList;
    /** Keeps the screen mounted when a path param changes. It must then reset its own state. */
    handlesParamChanges?: boolean;
    options?: Pick<NativeStackNavigationOptions, 'animation'>;
  };
}[ScreenName];
