import type { ErrorBody } from '../errors/types';
import type { AssignmentEvents } from './assignments';
import type { ExtensionEvents } from './extensions';
import type { ForumEvents } from './forums';
import type { MessageClientEvents, MessageEvents } from './messages';
import type { NotificationEvents } from './notifications';
import type { PostEvents } from './posts';
import type { QuestionEvents } from './questions';
import type { RosterEvents } from './roster';
import type { RsvpEvents } from './rsvps';
import type { SafetyEvents } from './safety';
import type { SurveyEvents } from './surveys';

/** The payload of each event that the server emits, by name. */
export type ServerEvents = AssignmentEvents &
  ExtensionEvents &
  ForumEvents &
  MessageEvents &
  NotificationEvents &
  PostEvents &
  QuestionEvents &
  RosterEvents &
  RsvpEvents &
  SafetyEvents &
  SurveyEvents;
export type ServerEventName = keyof ServerEvents;

/** The input and the acknowledged result of each event that a client emits, by name. */
export type ClientEvents = MessageClientEvents;
export type ClientEventName = keyof ClientEvents;

/** The `error` of an acknowledgement, and the `data` of a handshake error. */
export interface SocketErrorBody extends ErrorBody {
  /** The status that the equivalent HTTP request would have received. */
  status: number;
}
