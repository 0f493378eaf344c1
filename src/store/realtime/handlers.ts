import { moderationHandlers } from './moderationHandlers';
import { safetyHandlers } from './safetyHandlers';
import { surveyHandlers } from './surveyHandlers';
import { messageHandlers } from './messageHandlers';
import { rsvpHandlers } from './rsvpHandlers';
import { agendaHandlers } from './agendaHandlers';
import { activityHandlers } from './activityHandlers';
import { assignmentHandlers } from './assignmentHandlers';
import { extensionHandlers } from './extensionHandlers';
import { forumHandlers } from './forumHandlers';
import { notificationHandlers } from './notificationHandlers';
import { postHandlers } from './postHandlers';
import { questionHandlers } from './questionHandlers';
import { rosterHandlers } from './rosterHandlers';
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
