import { expect, test } from 'vitest';
import { updatePost } from '../../../server/src/actions/posts/posts';
import { getTimeInDays } from '../../support/assignments';
import { joinByCode, removeMember } from '../../support/forums';
import { createPost } from '../../support/posts';
import { deleteAccount } from '../../support/profile';
import {
  castVote,
  createForumWithSurvey,
  createSurvey,
  getOptionIds,
  getSurvey,
  getVoteCounts,
  sendVote,
} from '../../support/surveys';
import { createStudent } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();
const MULTIPLE_CHOICE = { options: ['Mon', 'Tue', 'Wed'], multiple: true };

test('a changed vote leaves a single vote for the new option', async () => {
  const { voter, post } = await createForumWithSurvey(server);
  await castVote(voter, post, 'Yes');
  const { survey } = await castVote(voter, post, 'No');
  expect(survey).toMatchObject({
    voterCount: 1,
    myOptionIds: getOptionIds(post, 'No'),
    options: [
      { votes: 0, percent: 0 },
      { votes: 1, percent: 100 },
    ],
  });
});

test('a vote replaces the whole of a multiple choice', async () => {
  const { voter, post } = await createForumWithSurvey(server, MULTIPLE_CHOICE);
  await castVote(voter, post, 'Mon', 'Tue');
  const { survey } = await castVote(voter, post, 'Tue', 'Wed');
  expect(getVoteCounts(survey)).toEqual({ Mon: 0, Tue: 1, Wed: 1 });
});

test('percentages are shares of the voters, not of the votes', async () => {
  const { author, voter, otherMember, post } = await createForumWithSurvey(server, MULTIPLE_CHOICE);
  await castVote(author, post, 'Mon');
  await castVote(otherMember, post, 'Mon', 'Tue');
  const { survey } = await castVote(voter, post, 'Mon', 'Tue', 'Wed');
  expect(survey.options).toMatchObject([{ percent: 100 }, { percent: 67 }, { percent: 33 }]);
});

test('a repeated option id counts once', async () => {
  const { voter, post } = await createForumWithSurvey(server);
  const { survey } = await castVote(voter, post, 'Yes', 'Yes');
  expect(getVoteCounts(survey)).toEqual({ Yes: 1, No: 0 });
});

test.each([
  [[], 'voteEmpty'],
  [['Yes', 'No'], 'singleChoiceOnly'],
])('the single choice %j is refused and keeps the earlier vote', async (labels, code) => {
  const { voter, post } = await createForumWithSurvey(server);
  const { survey } = await castVote(voter, post, 'Yes');
  const { status, body } = await sendVote(voter, post, ...labels);
  expect([status, body.error.code]).toEqual([400, code]);
  expect(await getSurvey(voter, post)).toEqual(survey);
});

test('an option of another survey is refused', async () => {
  const { voter, forum, post } = await createForumWithSurvey(server);
  const optionIds = getOptionIds(await createSurvey(voter, forum), 'Yes');
  const { status, body } = await voter.put(`/posts/${post.id}/vote`, { optionIds });
  expect([status, body.error.code]).toEqual([400, 'unknownOption']);
});

test('only active members can vote', async () => {
  const { author, voter, forum, post } = await createForumWithSurvey(server);
  const [nonMember, applicant] = [await createStudent(server), await createStudent(server)];
  await joinByCode(applicant, forum);
  await removeMember(author, forum, voter);
  const responses = await Promise.all(
    [nonMember, applicant, voter].map((user) => sendVote(user, post, 'Yes')),
  );
  expect(responses.map(({ status }) => status)).toEqual([404, 403, 404]);
});

test('a vote on another kind of post is refused', async () => {
  const { voter, forum, post } = await createForumWithSurvey(server);
  const { id } = await createPost(voter, forum);
  expect((await sendVote(voter, { ...post, id }, 'Yes')).status).toBe(404);
});

test('a vote on a removed survey is refused', async () => {
  const { author, voter, post } = await createForumWithSurvey(server);
  await author.delete(`/posts/${post.id}`);
  const { status, body } = await sendVote(voter, post, 'Yes');
  expect([status, body.error.message]).toEqual([409, 'Post removed']);
});

test('votes are accepted until the millisecond before closesAt', async () => {
  const closesAt = getTimeInDays(1);
  const { voter, post } = await createForumWithSurvey(server, { closesAt });
  server.clock.freezeAt(new Date(Date.parse(closesAt) - 1));
  await castVote(voter, post, 'Yes');
  server.clock.advanceBy(1);
  const { status, body } = await sendVote(voter, post, 'No');
  expect([status, body.error.message]).toEqual([409, 'Survey closed']);
});

test('someone who has not voted receives no tally, even the author', async () => {
  const { author, voter, forum, post } = await createForumWithSurvey(server);
  await castVote(voter, post, 'Yes');
  const { body: feed } = await author.get(`/forums/${forum.id}/posts`);
  const expectedSurvey = { ...post.survey, hasVotes: true };
  expect([await getSurvey(author, post), feed.items[0].survey]).toEqual([
    expectedSurvey,
    expectedSurvey,
  ]);
});

test('every member receives the tally after the close', async () => {
  const closesAt = getTimeInDays(1);
  const { voter, otherMember, post } = await createForumWithSurvey(server, { closesAt });
  await castVote(voter, post, 'Yes');
  server.clock.freezeAt(closesAt);
  expect(getVoteCounts(await getSurvey(otherMember, post))).toEqual({ Yes: 1, No: 0 });
});

test('concurrent votes leave one counted vote for each voter', async () => {
  const { author, voter, otherMember, post } = await createForumWithSurvey(server);
  const voters = [author, voter, otherMember];
  const labels = ['Yes', 'No', 'Yes', 'No', 'No', 'Yes'];
  await Promise.all(voters.flatMap((user) => labels.map((label) => castVote(user, post, label))));

  const surveys = await Promise.all(voters.map((user) => getSurvey(user, post)));
  const chosenIds = surveys.flatMap(({ myOptionIds }) => myOptionIds);
  const yesCount = chosenIds.filter((id) => id === post.survey.options[0].id).length;
  expect(surveys[0].voterCount).toBe(3);
  expect(getVoteCounts(surveys[0])).toEqual({ Yes: yesCount, No: 3 - yesCount });
});

test('a vote that waits for an edit of the options is validated against the new ones', async () => {
  const { author, voter, post } = await createForumWithSurvey(server);
  const context = {
    ...server.createContext(),
    viewer: { ...author.user, avatarId: null, sessionId: '' },
  };
  const { pendingVote } = await server.db.runTransaction(async () => {
    await updatePost(context, post.id, { survey: { options: ['Mon', 'Tue'] } });
    const request = sendVote(voter, post, 'Yes');
    await waitUntil('the vote waits for the lock on the survey', async () => {
      const blockedLocks = await server.selectRows(
        'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
      );
      return blockedLocks.length > 0;
    });
    return { pendingVote: request };
  });
  expect((await pendingVote).body.error.code).toBe('unknownOption');
});

test('erasing a user’s votes subtracts them from every tally', async () => {
  const { voter, otherMember, forum, post } = await createForumWithSurvey(server, MULTIPLE_CHOICE);
  const posts = [post, await createSurvey(voter, forum, MULTIPLE_CHOICE)];
  for (const surveyPost of posts) {
    await castVote(voter, surveyPost, 'Mon', 'Tue');
    await castVote(otherMember, surveyPost, 'Tue');
  }
  await deleteAccount(server, voter);
  for (const surveyPost of posts) {
    const survey = await getSurvey(otherMember, surveyPost);
    expect([survey.voterCount, getVoteCounts(survey)]).toEqual([1, { Mon: 0, Tue: 1, Wed: 0 }]);
  }
});
