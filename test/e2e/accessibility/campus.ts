import {
  createAssignment,
  createClassWithAssignment,
  endAssignment,
  gradeAnswer,
  handInAnswer,
} from '../../support/assignments';
import { createEvent, setRsvp } from '../../support/events';
import { requestExtension } from '../../support/extensions';
import { createSamplePhoto, uploadFile } from '../../support/files';
import { addMembers, joinByCode } from '../../support/forums';
import { openConversation, sendMessage } from '../../support/messages';
import { createComment, createPost } from '../../support/posts';
import { createQuestion, createReply, markReply } from '../../support/questions';
import { importRoster } from '../../support/roster';
import { blockUser, sendReport } from '../../support/safety';
import { castVote, createSurvey } from '../../support/surveys';
import type { TestServer } from '../../support/testServer';
import { createStudent } from '../../support/users';

const LECTURE_NOTES = [
  '## Merge sort',
  'Each level does $\\Theta(n)$ work. See [the notes](https://uni.example/notes).',
  '$$T(n) = 2T(n/2) + n = 4T(n/4) + 2n = 8T(n/8) + 3n = \\Theta(n \\log n)$$',
  '```python',
  'return merge(merge_sort(items[:middle]), merge_sort(items[middle:]))  # both halves',
  '```',
  '- It is **stable**.',
].join('\n');

/** Creates a class with content for every screen. */
export async function createCampus(server: TestServer) {
  const { post: openAssignment, ...members } = await createClassWithAssignment(server);
  const { lecturer, student, classmate, forum } = members;
  const blockedMember = await createStudent(server, 'Tom Whitaker');
  await addMembers(lecturer, forum, blockedMember);
  await blockUser(student, blockedMember);
  await joinByCode(await createStudent(server, 'Noor Patel'), forum);
  await importRoster(lecturer, forum, [{ email: student.email, name: student.name }]);
  await requestExtension(classmate, openAssignment);

  const endedAssignment = await createAssignment(lecturer, forum, { title: 'Problem set 3' });
  const source = await uploadFile(student, {
    fileName: 'sort.py',
    mimeType: 'text/x-python',
    content: `${'# A line that is wider than the preview. '.repeat(4)}\n`.repeat(60),
  });
  const answer = await handInAnswer(student, endedAssignment, { attachmentIds: [source.id] });
  await handInAnswer(classmate, endedAssignment);
  await endAssignment(lecturer, endedAssignment);
  await gradeAnswer(lecturer, answer, { score: 85, feedback: 'A clear argument.' });

  const event = await createEvent(lecturer, forum);
  await setRsvp(classmate, event, true);
  const survey = await createSurvey(lecturer, forum);
  await castVote(student, survey, 'Yes');
  const question = await createQuestion(student, forum);
  await markReply(lecturer, await createReply(classmate, question), 'endorsed');
  await sendReport(classmate, 'post', question);
  const photo = await uploadFile(lecturer, await createSamplePhoto());
  const notes = await createPost(lecturer, forum, {
    body: LECTURE_NOTES,
    attachmentIds: [photo.id, (await uploadFile(lecturer)).id],
  });
  await createComment(student, notes);

  const conversation = await openConversation(student, lecturer);
  await sendMessage(student, conversation, 'May I come to office hours?');
  await sendMessage(lecturer, conversation, 'Of course: https://uni.example/office-hours');

  return {
    ...members,
    openAssignment,
    endedAssignment,
    answer,
    event,
    survey,
    question,
    notes,
    conversation,
  };
}

export type Campus = Awaited<ReturnType<typeof createCampus>>;
