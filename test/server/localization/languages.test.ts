import { describe, expect, test } from 'vitest';
import { translateError } from '../../../server/src/localization/translator';
import { listMails } from '../../support/activity';
import { createAssignment } from '../../support/assignments';
import { setUpClass } from '../../support/classes';
import { buildMention } from '../../support/mentions';
import { createComment, createPost } from '../../support/posts';
import { deleteAccount } from '../../support/profile';
import { createQuestion } from '../../support/questions';
import { connectSocket } from '../../support/sockets';
import { createStudent } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

async function setUpClassWithReader(language: string) {
  const members = await setUpClass(server);
  await members.student.put('/me/language', { language });
  return members;
}

describe('refusals', () => {
  test.each([
    ['es-MX,es;q=0.9', 'Elige entre: en, es, uk'],
    ['uk', 'Виберіть одне з: en, es, uk'],
    ['de', 'Choose one of: en, es, uk'],
  ])('follow Accept-Language %s', async (acceptLanguage, expectedText) => {
    const student = await createStudent(server);
    const headers = { 'accept-language': acceptLanguage };
    const { body } = await student.sendRequest('PUT', '/me/language', { language: 'de' }, headers);
    expect(body.error.fields).toEqual({ language: expectedText });
  });

  test.each([
    [1, 'через 1 хвилину'],
    [3, 'через 3 хвилини'],
    [15, 'через 15 хвилин'],
  ])('inflect a wait of %i min in Ukrainian', (minutes, expectedText) => {
    expect(translateError('uk', { code: 'tooManyAttempts', values: { minutes } })).toContain(
      expectedText,
    );
  });
});

describe('the stored language', () => {
  test('words and dates mail that someone else caused', async () => {
    const { lecturer, student, forum } = await setUpClassWithReader('uk');
    await createAssignment(lecturer, forum, { dueAt: '2099-07-01T16:00:59.999Z' });
    expect(await listMails(server, student)).toMatchObject([
      {
        subject: '[Algorithms] Нове завдання: Problem set 4',
        text: expect.stringContaining('1 лип. 2099'),
      },
    ]);
  });

  test('words a live notification', async () => {
    const { lecturer, student, forum } = await setUpClassWithReader('es');
    const socket = await connectSocket(server, student);
    await createAssignment(lecturer, forum);
    expect(await socket.waitForEvent('notification:new')).toMatchObject({
      title: 'Nueva tarea: Problem set 4',
    });
  });

  test('names an anonymous author in a live notification', async () => {
    const { lecturer, student, forum } = await setUpClassWithReader('uk');
    const socket = await connectSocket(server, student);
    await createQuestion(lecturer, forum, { anonymous: true, body: 'Why?' });
    expect(await socket.waitForEvent('notification:new')).toMatchObject({ body: 'Анонім: Why?' });
  });
});

describe('a live event names a deleted user in each member’s stored language', () => {
  test('as the author of a post', async () => {
    const { lecturer, student, classmate, forum } = await setUpClassWithReader('es');
    const post = await createPost(classmate, forum);
    await deleteAccount(server, classmate);
    const englishSocket = await connectSocket(server, lecturer);
    const spanishSocket = await connectSocket(server, student);

    await lecturer.sendRequest('PUT', `/posts/${post.id}/pin`, {}, { 'accept-language': 'uk' });

    expect(await englishSocket.collectEvents('post:updated')).toMatchObject([
      { post: { author: { name: 'Deleted user' } } },
    ]);
    expect(await spanishSocket.collectEvents('post:updated')).toMatchObject([
      { post: { author: { name: 'Usuario eliminado' } } },
    ]);
  });

  test('in a mention', async () => {
    const { lecturer, student, classmate, forum } = await setUpClassWithReader('es');
    const post = await createPost(lecturer, forum);
    const comment = await createComment(lecturer, post, buildMention(classmate));
    await deleteAccount(server, classmate);
    const socket = await connectSocket(server, student);

    await lecturer.patch(`/comments/${comment.id}`, { body: comment.body });

    expect(await socket.collectEvents('comment:updated')).toMatchObject([
      { comment: { body: buildMention(classmate, 'Usuario eliminado') } },
    ]);
  });

  test('only for teachers if the post is anonymous', async () => {
    const { lecturer, student, classmate, forum } = await setUpClassWithReader('es');
    const body = `Ask ${buildMention(classmate)}`;
    const question = await createQuestion(classmate, forum, { anonymous: true, body });
    await deleteAccount(server, classmate);
    const teacherSocket = await connectSocket(server, lecturer);
    const studentSocket = await connectSocket(server, student);

    await lecturer.put(`/posts/${question.id}/pin`);

    expect(await teacherSocket.collectEvents('post:updated')).toMatchObject([
      { post: { author: { id: classmate.id, name: 'Deleted user' } } },
    ]);
    expect(await studentSocket.collectEvents('post:updated')).toMatchObject([
      { post: { author: { id: null } } },
    ]);
  });
});

test('an anonymous post’s event does not reveal its author’s language', async () => {
  const { lecturer, student, forum } = await setUpClass(server);
  const socket = await connectSocket(server, student);
  const question = { kind: 'question', body: 'Why?', anonymous: true };
  await lecturer.sendRequest('POST', `/forums/${forum.id}/posts`, question, {
    'accept-language': 'uk',
  });
  const { post } = await socket.waitForEvent('post:created');
  expect(post.author.name).toBe('Anonymous');
});
