import { accountErrors } from './accounts';
import { assignmentErrors } from './assignments';
import { commonErrors } from './common';
import { eventErrors } from './events';
import { extensionErrors } from './extensions';
import { fileErrors } from './files';
import { forumErrors } from './forums';
import { limitErrors } from './limits';
import { messageErrors } from './messages';
import { moderationErrors } from './moderation';
import { postErrors } from './posts';
import { safetyErrors } from './safety';
import { sealErrors } from './seals';
import { sheetErrors } from './sheets';
import { questionErrors } from './questions';
import { rosterErrors } from './roster';
import { surveyErrors } from './surveys';
import { notificationErrors } from './notifications';

export const ukrainianErrors = {
  ...commonErrors,
  ...accountErrors,
  ...assignmentErrors,
  ...eventErrors,
  ...extensionErrors,
  ...fileErrors,
  ...forumErrors,
  ...limitErrors,
  ...messageErrors,
  ...notificationErrors,
  ...moderationErrors,
  ...postErrors,
  ...questionErrors,
  ...safetyErrors,
  ...sealErrors,
  ...sheetErrors,
  ...rosterErrors,
  ...surveyErrors,
};
