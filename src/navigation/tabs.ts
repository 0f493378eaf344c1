import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import type { GlyphName } from '../components/ui/Icon';
import { AccountScreen } from '../screens/account/AccountScreen';
import { AgendaScreen } from '../screens/agenda/AgendaScreen';
import { HomeScreen } from '../screens/forums/HomeScreen';
import { MessagesScreen } from '../screens/messages/MessagesScreen';
import { selectUnreadMessageCount } from '../store/api/conversationsApi';
import type { StoreState } from '../store/rootReducer';
import type { TabParamList } from './types';

export interface TabDefinition {
  name: keyof TabParamList;
  component: ComponentType;
  path: string;
  labelKey: Extract<ParseKeys, `tabs.${string}`>;
  icon: GlyphName;
  activeIcon: GlyphName;
  selectBadgeCount?: (state: StoreState) => number;
}

export const tabs: TabDefinition[] = [
  {
    name: 'Home',
    component: HomeScreen,
    path: 'home',
    labelKey: 'tabs.home',
    icon: 'home-outline',
    activeIcon: 'home',
  },
  {
    name: 'Agenda',
    component: AgendaScreen,
    path: 'agenda',
    labelKey: 'tabs.agenda',
    icon: 'calendar-check-outline',
    activeIcon: 'calendar-check',
  },
  {
    name: 'Messages',
    component: MessagesScreen,
    path: 'messages',
    labelKey: 'tabs.messages',
    icon: 'message-text-outline',
    activeIcon: 'message-text',
    selectBadgeCount: selectUnreadMessageCount,
  },
  {
    name: 'Account',
    component: AccountScreen,
    path: 'profile',
    labelKey: 'tabs.profile',
    icon: 'account-outline',
    activeIcon: 'account',
  },
];
