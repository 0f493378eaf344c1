import type { ForumType } from '@quadside/rules/forums/types';
import type { ForumTab } from '../components/forums/ForumTabs';
import { CreateForumScreen } from '../screens/forums/CreateForumScreen';
import { EditForumScreen } from '../screens/forums/EditForumScreen';
import { ForumScreen } from '../screens/forums/ForumScreen';
import { JoinForumScreen } from '../screens/forums/JoinForumScreen';
import { LeaveForumScreen } from '../screens/forums/LeaveForumScreen';
import type { ScreenDefinition } from './types';

declare module './types' {
  interface ScreenParams {
    Forum: { forumId: string; tab?: ForumTab };
    CreateForum: { type: ForumType };
    EditForum: { forumId: string };
    JoinForum: { joinCode?: string } | undefined;
    LeaveForum: { forumId: string };
  }
}

export const forumScreens: ScreenDefinition[] = [
  { name: 'Forum', component: ForumScreen, path: 'forums/:forumId' },
  { name: 'CreateForum', component: CreateForumScreen, path: 'create/:type' },
  { name: 'EditForum', component: EditForumScreen, path: 'forums/:forumId/edit' },
  { name: 'JoinForum', component: JoinForumScreen, path: 'join/:joinCode?' },
  { name: 'LeaveForum', component: LeaveForumScreen, path: 'forums/:forumId/leave' },
];
