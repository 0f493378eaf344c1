import { randomUUID } from 'node:crypto';
import { NOTIFICATION_CATEGORIES } from '@quadside/rules/notifications/types';
import { buildSignUp } from '../../support/accounts';
import { enableCalendarFeed } from '../../support/agenda';
import { requireSuccess } from '../../support/apiClient';
import {
  createAssignment,
  createClassWithAssignment,
  endAssignment,
  gradeAnswer,
  handInAnswer,
  listAnswers,
} from '../../support/assignments';
import { createEvent, setRsvp } from '../../support/events';
import { grantExtension, requestExtension } from '../../support/extensions';
import { createQuestion, createReply, markReply, markSameQuestion } from '../../support/questions';
import { uploadFile } from '../../support/files';
import { addMembers, createClass } from '../../support/forums';
import { openConversation, sendMessage } from '../../support/messages';
import { createComment, createPost } from '../../support/posts';
import { setAvatar } from '../../support/profile';
import { blockUser, sendReport } from '../../support/safety';
import { sealAnswer } from '../../support/seals';
import { importRoster } from '../../support/roster';
import { castVote, createSurvey } from '../../support/surveys';
import type { TestServer } from '../../support/testServer';
import { createUser, type TestUser } from '../../support/users';

async function uploadText(user: TestUser, text: string) {
  const { id } = await uploadFile(user, {
    fileName: `${text}.txt`,
    mimeType: 'text/plain',
    content: text,
  });
  return { attachmentIds: [id] };
}

/** Leaves an unconfirmed sign-up from before the account existed, and a password reset. */
async function createAccount(server: TestServer, marker: string) {
  const identity = { name: `Zoë ${marker}`, email: `${marker}@uni.example`, role: 'lecturer' };
  await requireSuccess(server.signedOut.post('/auth/signup', buildSignUp(identity)));
  const user = await createUser(server, identity);
  await requireSuccess(server.signedOut.post('/auth/password/forgot', identity));
  await requireSuccess(
    user.patch('/me/notification-toggles', { [NOTIFICATION_CATEGORIES[0]]: false }),
  );
  return user;
}

/** Creates a user who has used every feature. All text that must be erased contains `marker`. */
export async function createActiveUser(server: TestServer) {
  const marker = `private-${randomUUID().slice(0, 8)}`;
  const user = await createAccount(server, marker);
  await enableCalendarFeed(user);
  const avatar = await setAvatar(user);
  await uploadText(user, marker);

  const { forum, post, lecturer, student } = await createClassWithAssignment(server);
  await importRoster(lecturer, forum, [{ ...user, studentId: marker }]);
  await addMembers(lecturer, forum, user);
  await requireSuccess(lecturer.post(`/posts/${post.id}/reminders`));
  const answer = await handInAnswer(user, post, {
    text: marker,
    ...(await uploadText(user, marker)),
  });
  await gradeAnswer(lecturer, answer, { score: 60, feedback: `Well done, ${marker}` });
  await handInAnswer(user, post, { text: marker, ...(await uploadText(user, marker)) });
  await sealAnswer(user, await createAssignment(lecturer, forum), { text: marker });
  await handInAnswer(student, post);
  await requestExtension(user, post, { reason: marker });
  await grantExtension(lecturer, post, user);
  await endAssignment(lecturer, post);
  await listAnswers(user, post);

  const ownPost = await createPost(user, forum, await uploadText(user, 'Shared notes'));
  await createComment(user, post);
  const survey = await createSurvey(lecturer, forum);
  await castVote(user, survey, 'Yes');
  const event = await createEvent(lecturer, forum);
  await setRsvp(user, event, true);
  const question = await createQuestion(lecturer, forum);
  await markSameQuestion(user, question);
  await markReply(user, await createReply(lecturer, question), 'helpful');

  const conversation = await openConversation(user, student);
  const receivedMessage = await sendMessage(student, conversation, 'See you at the lab');
  const sentMessage = await sendMessage(user, conversation, marker, await uploadText(user, marker));
  await sendReport(user, 'post', event, { note: marker });
  await sendReport(user, 'message', receivedMessage, { note: marker });
  await sendReport(student, 'message', sentMessage);
  await blockUser(user, lecturer);
  await blockUser(lecturer, user);

  const ownClass = await createClass(user);
  await importRoster(user, ownClass, [student]);
  await addMembers(user, ownClass, student);
  const ownAssignment = await createAssignment(user, ownClass);
  await gradeAnswer(user, await handInAnswer(student, ownAssignment), { score: 87 });

  await server.waitForJobs();
  return { user, marker, avatar, student, ownPost, ownAssignment, survey, event, conversation };
}
