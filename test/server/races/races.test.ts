import { afterEach, expect, test } from 'vitest';
import {
  createAssignment,
  endAssignment,
  getOwnAnswer,
  handInAnswer,
  listAnswers,
} from '../../support/assignments';
import { uploadFile } from '../../support/files';
import { addMembers, createClass, createForum, leaveForum } from '../../support/forums';
import { openConversation, sendMessage } from '../../support/messages';
import { castVote, createSurvey, getSurvey, getVoteCounts } from '../../support/surveys';
import { selectCount } from '../../support/testSize';
import { createLecturer, createStudents, type TestUser } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';
import { findCounterMismatches, RECOUNTS } from './counters';

const ROUND_COUNT = selectCount({ reduced: 24, full: 200 });
const CONCURRENT_ROUND_COUNT = 4;
const STUDENT_COUNT = selectCount({ reduced: 12, full: 25 });

const server = await setUpTestServer({
  // Both requests of every round get a connection, so only row locks can order them.
  environment: { DATABASE_POOL_SIZE: String(2 * CONCURRENT_ROUND_COUNT) },
  limits: { all: 1_000_000 },
});
const lecturer = await createLecturer(server);
const students = await createStudents(server, STUDENT_COUNT);
const forum = await createClass(lecturer, { visibility: 'public' });
await addMembers(lecturer, forum, ...students);

/** Each pass goes through the students once. No two rounds have the same pair of students. */
function buildRound(index: number) {
  const passIndex = Math.floor(index / STUDENT_COUNT);
  return {
    passIndex,
    student: students[index % STUDENT_COUNT],
    classmate: students[(index + CONCURRENT_ROUND_COUNT + passIndex) % STUDENT_COUNT],
  };
}

async function runRounds(runRound: (round: ReturnType<typeof buildRound>) => Promise<void>) {
  for (let start = 0; start < ROUND_COUNT; start += CONCURRENT_ROUND_COUNT) {
    const indexes = Array.from({ length: CONCURRENT_ROUND_COUNT }, (_, offset) => start + offset);
    await Promise.all(indexes.map(buildRound).map(runRound));
  }
}

function createPostPerPass(createPost: typeof createSurvey) {
  const length = ROUND_COUNT / STUDENT_COUNT;
  return Promise.all(Array.from({ length }, () => createPost(lecturer, forum)));
}

afterEach(async () => {
  expect(await findCounterMismatches(server)).toEqual([]);
});

test('every column that counts rows has a recount', async () => {
  const counters = await server.selectRows(`
    SELECT table_name || '.' || column_name AS name FROM information_schema.columns
    WHERE table_schema = 'public' AND column_name ~ '_count$'
      AND column_name NOT IN ('attempt_count', 'mail_count')`);

  expect(counters.filter(({ name }) => !(name in RECOUNTS))).toEqual([]);
});

test('two votes by one person leave one vote', async () => {
  const posts = await createPostPerPass(createSurvey);

  await runRounds(async ({ student, passIndex }) => {
    const post = posts[passIndex];
    const results = await Promise.all([
      castVote(student, post, 'Yes'),
      castVote(student, post, 'No'),
    ]);
    expect(results.map(({ survey }) => survey.myOptionIds.length)).toEqual([1, 1]);
  });

  for (const post of posts) {
    const survey = await getSurvey(students[0], post);
    const counts = getVoteCounts(survey);
    expect(counts.Yes + counts.No).toBe(STUDENT_COUNT);
    expect(survey.voterCount).toBe(STUDENT_COUNT);
  }
});

test('two submissions by one student become two versions of one answer', async () => {
  const posts = await createPostPerPass(createAssignment);

  await runRounds(async ({ student, passIndex }) => {
    const post = posts[passIndex];
    const texts = ['From the phone.', 'From the laptop.'];
    const answers = await Promise.all(texts.map((text) => handInAnswer(student, post, { text })));

    expect(answers.map(({ text }) => text)).toEqual(texts);
    const [earlier, later] = answers.sort(
      (left, right) => left.versionNumber - right.versionNumber,
    );
    expect(earlier).toMatchObject({ id: later.id, versionNumber: 1 });
    expect(await getOwnAnswer(student, post)).toEqual({ ...later, versionNumber: 2 });
  });
});

test('a submission against “End now” is stored before the end, or refused and not stored', async () => {
  // An assignment is mailed to its whole class, so each student has a class of their own.
  const classesByStudent = new Map();
  for (const student of students) {
    classesByStudent.set(student, await createClass(lecturer, { visibility: 'public' }));
    await addMembers(lecturer, classesByStudent.get(student), student);
  }

  await runRounds(async ({ student, passIndex }) => {
    const post = await createAssignment(lecturer, classesByStudent.get(student));
    const submit = () => student.put(`/posts/${post.id}/answer`, { text: 'Just in time.' });
    // The request that is sent first usually wins, so the order alternates.
    const earlySubmission = passIndex % 2 === 0 ? submit() : undefined;
    const ending = endAssignment(lecturer, post);
    const [{ status, body }, { assignment }, answersAtEnd] = await Promise.all([
      earlySubmission ?? submit(),
      ending,
      ending.then(() => listAnswers(lecturer, post)),
    ]);

    if (status === 200) {
      expect(answersAtEnd).toMatchObject([{ id: body.id, late: false }]);
      expect(Date.parse(body.submittedAt)).toBeLessThanOrEqual(Date.parse(assignment.closedAt));
    } else {
      expect([status, body.error.code]).toEqual([409, 'assignmentEnded']);
      expect(await server.db.models.Answer.count({ where: { postId: post.id } })).toBe(0);
    }
  });
});

test('two people who open one conversation both write in it', async () => {
  const startChat = async (sender: TestUser, recipient: TestUser) =>
    sendMessage(sender, await openConversation(sender, recipient));

  await runRounds(async ({ student, classmate }) => {
    const messages = await Promise.all([
      startChat(student, classmate),
      startChat(classmate, student),
    ]);

    expect(messages[0].conversationId).toBe(messages[1].conversationId);
    expect(messages.map(({ sequence }) => sequence).sort()).toEqual([1, 2]);
  });
});

test('a forum is deleted when its last two members leave', async () => {
  await runRounds(async ({ student, classmate }) => {
    const smallForum = await createForum(student);
    await addMembers(student, smallForum, classmate);

    await Promise.all([leaveForum(student, smallForum), leaveForum(classmate, smallForum)]);

    expect(await server.db.models.Forum.findByPk(smallForum.id)).toBeNull();
  });
});

test('a file claimed twice goes to one message, and the other message is not created', async () => {
  // Two sends run the same statements and share no other lock, so they reach the file together.
  const contacts = [lecturer, await createLecturer(server, 'Lena Fischer')];
  await addMembers(lecturer, forum, contacts[1]);
  const conversationsByStudent = new Map();
  for (const student of students) {
    conversationsByStudent.set(
      student,
      await Promise.all(contacts.map((contact) => openConversation(student, contact))),
    );
  }

  await runRounds(async ({ student }) => {
    const { id } = await uploadFile(student);
    const input = { clientId: id, attachmentIds: [id] };
    const responses = await Promise.all(
      conversationsByStudent
        .get(student)
        .map((conversation) => student.post(`/conversations/${conversation.id}/messages`, input)),
    );

    const [accepted, refused] = responses.sort((left, right) => left.status - right.status);
    expect(accepted).toMatchObject({ status: 201, body: { attachments: [{ id }] } });
    expect(refused).toMatchObject({
      status: 400,
      body: { error: { code: 'attachmentUnavailable' } },
    });
    const messages = await server.selectRows('SELECT id FROM messages WHERE client_id = $1', [id]);
    expect(messages).toEqual([{ id: accepted.body.id }]);
  });
});
