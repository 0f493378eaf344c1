import { activityHandlers } from './activityHandlers';
import { agendaHandlers } from './agendaHandlers';
import { assignmentHandlers } from './assignmentHandlers';
import { extensionHandlers } from './extensionHandlers';
import { forumHandlers } from './forumHandlers';
import { messageHandlers } from './messageHandlers';
import { moderationHandlers } from './moderationHandlers';
import { notificationHandlers } from './notificationHandlers';
import { postHandlers } from './postHandlers';
import { questionHandlers } from './questionHandlers';
import { rosterHandlers } from './rosterHandlers';
import { rsvpHandlers } from './rsvpHandlers';
import { safetyHandlers } from './safetyHandlers';
import { surveyHandlers } from './surveyHandlers';
import type { RealtimeHandlers } from './types';

export const allRealtimeHandlers: RealtimeHandlers[] = [
  forumHandlers,
  rosterHandlers,
  postHandlers,
  questionHandlers,
  moderationHandlers,
  assignmentHandlers,
  extensionHandlers,
  messageHandlers,
  rsvpHandlers,
  surveyHandlers,
  agendaHandlers,
  notificationHandlers,
  safetyHandlers,
  activityHandlers,
];
