import { randomUUID } from 'node:crypto';
import { createUnsubscribeUrl } from '../../../server/src/access/unsubscribeLinks';
import { requestPasswordReset, requestSignUp } from '../../support/accounts';
import { enableCalendarFeed } from '../../support/agenda';
import { requireSuccess } from '../../support/apiClient';
import {
  createAssignment,
  endAssignment,
  gradeAnswer,
  handInAnswer,
} from '../../support/assignments';
import { createEvent, setRsvp } from '../../support/events';
import { requestExtension } from '../../support/extensions';
import { createSamplePhoto, uploadFile } from '../../support/files';
import {
  addCoLecturer,
  addMembers,
  createClass,
  createForum,
  joinByCode,
  leaveForum,
  removeMember,
} from '../../support/forums';
import { deleteMessage, openConversation, sendMessage } from '../../support/messages';
import { createComment, createPost } from '../../support/posts';
import { deleteAccount, setAvatar } from '../../support/profile';
import { createQuestion, createReply } from '../../support/questions';
import { importRoster, listRoster } from '../../support/roster';
import { castVote, createSurvey } from '../../support/surveys';
import type { TestServer } from '../../support/testServer';
import { createLecturer, createStudent, generateEmail, type TestUser } from '../../support/users';

type Users = Awaited<ReturnType<typeof createUsers>>;
type TestForum = { id: string; joinCode: string };

/** Every role that can be a lecturer is one, since anyone can sign up as a lecturer. */
async function createUsers(server: TestServer) {
  return {
    stranger: await createLecturer(server, 'Sven Aalto'),
    pending: await createLecturer(server, 'Priya Nair'),
    removed: await createLecturer(server, 'Rafael Costa'),
    deleted: await createLecturer(server, 'Dana Whitlock'),
    student: await createStudent(server, 'Jun Lindqvist'),
    lecturer: await createLecturer(server, 'Lena Fischer'),
    teacher: await createLecturer(server, 'Mara Okafor'),
    owner: await createLecturer(server, 'Omar Haddad'),
    // These three are not roles: they create content, or are the target of a request.
    founder: await createLecturer(server, 'Farah Idris'),
    classmate: await createStudent(server, 'Amira Benali'),
    applicant: await createLecturer(server, 'Anton Weiss'),
  };
}

async function uploadPhoto(user: TestUser, fileName: string) {
  return uploadFile(user, { ...(await createSamplePhoto({ width: 16, height: 16 })), fileName });
}

async function attachPhoto(user: TestUser, fileName: string) {
  return { attachmentIds: [(await uploadPhoto(user, fileName)).id] };
}

async function createPosts({ student, removed, deleted }: Users, forum: TestForum) {
  const post = await createPost(student, forum, await attachPhoto(student, 'post.jpg'));
  const deletedPost = await createPost(student, forum, {
    body: 'Posted in the wrong class.',
    ...(await attachPhoto(student, 'mistake.jpg')),
  });
  const deletedPostComment = await createComment(student, deletedPost, 'Please ignore this.');
  await requireSuccess(student.delete(`/posts/${deletedPost.id}`));
  await createComment(deleted, post);
  await createPost(deleted, forum);

  const questionPost = await createQuestion(student, forum, { anonymous: true });
  const eventPost = await createEvent(student, forum);
  const surveyPost = await createSurvey(student, forum);
  for (const member of [student, removed, deleted]) {
    await setRsvp(member, eventPost, true);
    await castVote(member, surveyPost, 'Yes');
  }
  return {
    post,
    comment: await createComment(student, post, 'Slide 12 has a typo.'),
    deletedPost,
    deletedPostComment,
    formerMemberPost: await createPost(removed, forum, {
      body: 'My notes from week one.',
      ...(await attachPhoto(removed, 'former.jpg')),
    }),
    formerMemberComment: await createComment(removed, post),
    eventPost,
    surveyPost,
    questionPost,
    reply: await createReply(student, questionPost),
  };
}

async function createAssignments(users: Users, forum: TestForum) {
  const { founder, teacher, lecturer, student, classmate, removed } = users;
  const handIn = async (user: TestUser, post: { id: string }, label: string) =>
    handInAnswer(user, post, {
      text: `Text of the ${label} answer.`,
      ...(await attachPhoto(user, `${label}-answer.jpg`)),
    });

  const openAssignment = await createAssignment(founder, forum);
  const endedAssignment = await createAssignment(founder, forum);
  const lateAssignment = await createAssignment(founder, forum, { allowLate: true });
  const lecturerAssignment = await createAssignment(lecturer, forum);
  const answers = {
    studentAnswer: await handIn(student, openAssignment, 'student'),
    formerMemberAnswer: await handIn(removed, openAssignment, 'former-member'),
    supersededAnswer: await handIn(classmate, endedAssignment, 'superseded'),
    gradedAnswer: await handIn(classmate, endedAssignment, 'graded'),
    lateAssignmentAnswer: await handIn(classmate, lateAssignment, 'on-time'),
    lecturerAssignmentAnswer: await handIn(classmate, lecturerAssignment, 'seminar'),
  };
  await handInAnswer(student, lateAssignment);
  await requestExtension(student, lecturerAssignment);
  await endAssignment(teacher, endedAssignment);
  await endAssignment(teacher, lateAssignment);
  const grade = { score: 87, feedback: 'The induction step is missing.' };
  return {
    openAssignment,
    endedAssignment,
    /** Has ended and allows late answers. Of the roles, only `student` has answered. */
    lateAssignment,
    lecturerAssignment,
    formerMemberAssignment: await createAssignment(removed, forum, { title: 'Warm-up sheet' }),
    studentExtension: await requestExtension(student, openAssignment),
    ...answers,
    gradedAnswer: await gradeAnswer(teacher, answers.gradedAnswer, grade),
  };
}

async function createConversations({ student, classmate, removed }: Users) {
  const conversation = await openConversation(student, classmate);
  const formerConversation = await openConversation(removed, classmate);
  const send = async (text: string, fileName: string) =>
    sendMessage(student, conversation, text, await attachPhoto(student, fileName));
  const deletedMessage = await send('Sent to the wrong person.', 'unsent.jpg');
  await deleteMessage(student, deletedMessage);
  return {
    conversation,
    deletedMessage,
    sentMessage: await send('Shall we revise together?', 'message.jpg'),
    receivedMessage: await sendMessage(classmate, conversation, 'Yes, after lunch.'),
    /** Its members no longer share a forum. */
    formerConversation,
    formerMessage: await sendMessage(removed, formerConversation, 'Good luck in the exam.'),
  };
}

async function createRosters({ founder, student, classmate }: Users, forum: TestForum) {
  await importRoster(founder, forum, [{ ...classmate, studentId: 'S-004217' }]);
  const [rosterEntry] = await listRoster(founder, forum);
  const invitingClass = await createClass(founder, { name: 'Cryptography' });
  await importRoster(founder, invitingClass, [student]);
  return { rosterEntry, invitingClass };
}

/** Creates a private class with one user in each role, and content of every kind. */
export async function createScene(server: TestServer) {
  const users = await createUsers(server);
  const { founder, owner, teacher, lecturer, student, classmate, removed, deleted } = users;
  const forum = await createClass(founder, { description: 'Graphs, flows and matchings.' });
  await addMembers(founder, forum, owner, student, classmate, lecturer, removed);
  await addCoLecturer(founder, forum, teacher);
  await addCoLecturer(founder, forum, deleted);
  await joinByCode(users.pending, forum);
  await joinByCode(users.applicant, forum);
  // Rights in one class must open nothing in another.
  await createClass(users.stranger, { name: 'Databases' });

  const upload = await uploadPhoto(student, 'unclaimed.jpg');
  const content = {
    ...(await createPosts(users, forum)),
    ...(await createAssignments(users, forum)),
    ...(await createConversations(users)),
    ...(await createRosters(users, forum)),
    /** No role is a member. */
    publicForum: await createForum(founder),
    upload,
    textUpload: await uploadFile(student, {
      fileName: 'sort.py',
      mimeType: 'text/plain',
      content: 'items.sort()',
    }),
    claimableUpload: await uploadPhoto(student, 'claimable.jpg'),
    signedLink: await requireSuccess(student.post(`/attachments/${upload.id}/link`)),
    avatar: await setAvatar(classmate),
    deletedAvatar: await setAvatar(deleted),
    formerMemberFeedUrl: await enableCalendarFeed(removed),
    deletedFeedUrl: await enableCalendarFeed(deleted),
    founderUnsubscribeUrl: createUnsubscribeUrl(server.createContext(), founder.id),
    signUp: await requestSignUp(server),
    passwordReset: await requestPasswordReset(server, founder.email),
  };

  // `removed` taught before the removal, and `owner` inherits the class as its earliest member.
  await addCoLecturer(founder, forum, removed);
  await removeMember(founder, forum, removed);
  await leaveForum(founder, forum);
  await deleteAccount(server, deleted);

  const signedOut = {
    ...server.signedOut,
    id: randomUUID(),
    email: generateEmail(),
    token: undefined,
  };
  return { ...users, signedOut, forum, ...content };
}

export type Scene = Awaited<ReturnType<typeof createScene>>;
