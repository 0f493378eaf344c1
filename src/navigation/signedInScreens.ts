import { accountScreens } from './accountScreens';
import { agendaScreens } from './agendaScreens';
import { activityScreens } from './activityScreens';
import { assignmentScreens } from './assignmentScreens';
import { eventScreens } from './eventScreens';
import { extensionScreens } from './extensionScreens';
import { forumScreens } from './forumScreens';
import { gradebookScreens } from './gradebookScreens';
import { messageScreens } from './messageScreens';
import { postScreens } from './postScreens';
import { rosterScreens } from './rosterScreens';
import { safetyScreens } from './safetyScreens';
import { searchScreens } from './searchScreens';
import type { ScreenDefinition } from './types';

/** The screens that open on top of the tabs. */
export const signedInScreens: ScreenDefinition[] = [
  ...accountScreens,
  ...forumScreens,
  ...rosterScreens,
  ...postScreens,
  ...searchScreens,
  ...eventScreens,
  ...assignmentScreens,
  ...extensionScreens,
  ...gradebookScreens,
  ...agendaScreens,
  ...messageScreens,
  ...safetyScreens,
  ...activityScreens,
];
