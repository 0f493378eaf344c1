import { DAY_MS } from '@quadside/rules/common/durations';
import { expect, test } from 'vitest';
import { getTimeInDays } from '../../support/assignments';
import { createPost } from '../../support/posts';
import {
  castVote,
  createForumWithSurvey,
  createSurvey,
  getSurvey,
  getVoteCounts,
} from '../../support/surveys';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

function buildLabels(labelCount: number) {
  return Array.from({ length: labelCount }, (_, index) => `Room ${index}`);
}

test('a member creates a survey, whose text is trimmed and whose options keep their order', async () => {
  const { voter, forum } = await createForumWithSurvey(server);
  const fields = { question: ' Lunch? ', options: [' Soup', '$1 menu ', 'Pasta'], multiple: true };
  const { survey } = await createSurvey(voter, forum, fields);
  expect(survey).toEqual({
    question: 'Lunch?',
    options: ['Soup', '$1 menu', 'Pasta'].map((label) => ({ id: expect.any(String), label })),
    multiple: true,
    closesAt: null,
    closed: false,
    hasVotes: false,
    myOptionIds: [],
  });
});

test('a survey may have ten options', async () => {
  const { post } = await createForumWithSurvey(server, { options: buildLabels(10) });
  expect(post.survey.options).toHaveLength(10);
});

test.each([
  ['a blank question', { question: ' ' }, 'survey.question', 'required'],
  ['one option', { options: ['Yes'] }, 'survey.options', 'tooFewOptions'],
  ['eleven options', { options: buildLabels(11) }, 'survey.options', 'tooManyOptions'],
  ['a blank option', { options: ['Yes', ' '] }, 'survey.options[1]', 'required'],
  ['a numeric option', { options: ['Yes', 2] }, 'survey.options[1]', 'invalidValue'],
  ['options that are not a list', { options: 'Yes' }, 'survey.options', 'invalidValue'],
  ['a long option', { options: ['😀'.repeat(201), 'No'] }, 'survey.options[0]', 'tooLong'],
  [
    'options equal but for case and padding',
    { options: ['Yes', 'No', ' yES '] },
    'survey.options[2]',
    'duplicateOption',
  ],
  [
    'options equal but for Unicode form',
    { options: ['Caf\u00e9', 'Cafe\u0301'] },
    'survey.options[1]',
    'duplicateOption',
  ],
  ['an empty close time', { closesAt: '' }, 'survey.closesAt', 'required'],
  [
    'an impossible close time',
    { closesAt: '2099-02-30T10:00:00Z' },
    'survey.closesAt',
    'invalidTimestamp',
  ],
  ['a past close time', { closesAt: getTimeInDays(-1) }, 'survey.closesAt', 'closeTimeInPast'],
])('a survey with %s is refused', async (_description, fields, fieldName, code) => {
  const { author, forum } = await createForumWithSurvey(server);
  const survey = { question: 'Friday?', options: ['Yes', 'No'], ...fields };
  const { status, body } = await author.post(`/forums/${forum.id}/posts`, {
    kind: 'survey',
    survey,
  });
  expect([status, body.error.code, Object.keys(body.error.fields)]).toEqual([
    400,
    code,
    [fieldName],
  ]);
});

test('the survey filter lists only surveys', async () => {
  const { author, forum, post } = await createForumWithSurvey(server);
  await createPost(author, forum);
  const { body } = await author.get(`/forums/${forum.id}/posts?filter=survey`);
  expect(body.items).toEqual([post]);
});

test('options can be replaced before the first vote', async () => {
  const { author, post } = await createForumWithSurvey(server);
  await author.patch(`/posts/${post.id}`, { survey: { options: ['No', 'Maybe'], multiple: true } });
  expect(await getSurvey(author, post)).toMatchObject({
    options: [{ label: 'No' }, { label: 'Maybe' }],
    multiple: true,
  });
});

test.each([{ options: ['No', 'Yes'] }, { options: ['Yes', 'No', 'Maybe'] }, { multiple: true }])(
  'the edit %j is refused after the first vote',
  async (survey) => {
    const { author, voter, post } = await createForumWithSurvey(server);
    await castVote(voter, post, 'Yes');
    const { status, body } = await author.patch(`/posts/${post.id}`, { survey });
    expect([status, body.error.code]).toEqual([409, 'surveyFrozen']);
  },
);

test('an edit that repeats the options keeps the votes', async () => {
  const { author, voter, post } = await createForumWithSurvey(server);
  await castVote(voter, post, 'Yes');
  const changes = { question: 'Friday at five?', options: ['Yes', 'No'], multiple: false };
  await author.patch(`/posts/${post.id}`, { survey: changes });
  const survey = await getSurvey(voter, post);
  expect([survey.question, getVoteCounts(survey)]).toEqual([changes.question, { Yes: 1, No: 0 }]);
});

test('an edit of a closed survey may repeat its close time', async () => {
  const closesAt = getTimeInDays(1);
  const { author, post } = await createForumWithSurvey(server, { closesAt });
  server.clock.advanceBy(2 * DAY_MS);
  const { body } = await author.patch(`/posts/${post.id}`, {
    survey: { question: 'Friday?', closesAt },
  });
  expect(body.survey).toMatchObject({ question: 'Friday?', closesAt, closed: true });
});

test('clearing the close time reopens a survey', async () => {
  const { author, post } = await createForumWithSurvey(server, { closesAt: getTimeInDays(1) });
  server.clock.advanceBy(2 * DAY_MS);
  const { body } = await author.patch(`/posts/${post.id}`, { survey: { closesAt: null } });
  expect(body.survey).toMatchObject({ closesAt: null, closed: false });
});

test('removing a survey deletes its question, options and votes', async () => {
  const { author, voter, post } = await createForumWithSurvey(server);
  await castVote(voter, post, 'Yes');
  await author.delete(`/posts/${post.id}`);
  expect(await getSurvey(voter, post)).toBeUndefined();
  expect(await server.selectRows('SELECT FROM votes WHERE post_id = $1', [post.id])).toEqual([]);
});
