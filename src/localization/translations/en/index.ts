import { englishErrors } from '@quadside/rules/errors/en';
import accounts from './accounts.json';
import agenda from './agenda.json';
import archive from './archive.json';
import assignments from './assignments.json';
import common from './common.json';
import events from './events.json';
import extensions from './extensions.json';
import files from './files.json';
import forums from './forums.json';
import handIns from './handIns.json';
import gradebook from './gradebook.json';
import grading from './grading.json';
import markup from './markup.json';
import messages from './messages.json';
import moderation from './moderation.json';
import notifications from './notifications.json';
import posts from './posts.json';
import privacy from './privacy.json';
import questions from './questions.json';
import roster from './roster.json';
import safety from './safety.json';
import search from './search.json';
import sheets from './sheets.json';
import surveys from './surveys.json';
import ui from './ui.json';
import updates from './updates.json';

export const englishNamespaces = {
  common,
  ui,
  accounts,
  forums,
  handIns,
  roster,
  posts,
  questions,
  search,
  moderation,
  files,
  events,
  surveys,
  agenda,
  archive,
  assignments,
  grading,
  extensions,
  gradebook,
  sheets,
  markup,
  messages,
  notifications,
  safety,
  privacy,
  updates,
  errors: englishErrors,
};
