import { ChatScreen } from '../screens/messages/ChatScreen';
import { NewMessageScreen } from '../screens/messages/NewMessageScreen';
import type { ScreenDefinition } from './types';

declare module './types' {
  interface ScreenParams {
    NewMessage: undefined;
    Chat: { conversationId: string };
  }
}

export const messageScreens: ScreenDefinition[] = [
  {
    name: 'NewMessage',
    component: NewMessageScreen,
    path: 'messages/new',
    tabName: 'Messages',
    options: { animation: 'slide_from_bottom' },
  },
  {
    name: 'Chat',
    component: ChatScreen,
    path: 'messages/:conversationId',
    tabName: 'Messages',
    handlesParamChanges: true,
  },
];
