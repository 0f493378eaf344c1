import { expect, test } from 'vitest';
import { removeMember } from '../../support/forums';
import { deleteAccount } from '../../support/profile';
import { connectSocket } from '../../support/sockets';
import { castVote, createForumWithSurvey, getVoteCounts } from '../../support/surveys';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();
const { events } = server.services;

/** Creates a survey in which `voter` has voted Yes, with no event pending. */
async function createVotedSurvey() {
  const setup = await createForumWithSurvey(server);
  await castVote(setup.voter, setup.post, 'Yes');
  await events.flush();
  return setup;
}

/** Runs `work` inside one coalescing interval of the post's tally, however long it takes. */
async function runInOneInterval<Result>(post: { id: string }, work: () => Promise<Result>) {
  const result = work();
  events.coalesce(`tally:${post.id}`, async () => void (await result));
  return result;
}

test('a voter receives the tally after someone else’s vote, without its choice', async () => {
  const { voter, otherMember, forum, post } = await createVotedSurvey();
  const socket = await connectSocket(server, voter);
  const { survey } = await castVote(otherMember, post, 'No');
  const tally = { options: survey.options, voterCount: 2, tallyVersion: 2 };
  expect(await socket.collectEvents()).toEqual([
    { name: 'survey:tally', payload: { forumId: forum.id, postId: post.id, tally } },
  ]);
});

test('a member who has not voted receives no event', async () => {
  const { author, otherMember, post } = await createVotedSurvey();
  const socket = await connectSocket(server, author);
  await castVote(otherMember, post, 'No');
  expect(await socket.collectEvents()).toEqual([]);
});

test('a voter who was removed from the forum receives no tally', async () => {
  const { author, voter, forum, post } = await createVotedSurvey();
  const socket = await connectSocket(server, voter);
  await removeMember(author, forum, voter);
  await castVote(author, post, 'No');
  expect(await socket.collectEvents('survey:tally')).toEqual([]);
});

test('the voter’s other devices receive the vote', async () => {
  const { voter, post } = await createVotedSurvey();
  const socket = await connectSocket(server, voter);
  const { survey } = await castVote(voter, post, 'No');
  expect((await socket.waitForEvent('survey:voted')).survey).toEqual(survey);
});

test('an edit by an author who has voted broadcasts neither that vote nor the tally', async () => {
  const { author, otherMember, post } = await createForumWithSurvey(server);
  await castVote(author, post, 'Yes');
  const socket = await connectSocket(server, otherMember);
  await author.patch(`/posts/${post.id}`, { body: 'Bring snacks.' });
  const event = await socket.waitForEvent('post:updated');
  expect(event.post.survey).toEqual({ ...post.survey, hasVotes: true });
});

test('votes within one interval produce one event with the final tally', async () => {
  const { author, voter, otherMember, post } = await createVotedSurvey();
  const socket = await connectSocket(server, voter);
  await runInOneInterval(post, () =>
    Promise.all([author, voter, otherMember].map((user) => castVote(user, post, 'No'))),
  );
  const payloads = await socket.collectEvents('survey:tally');
  expect(payloads.map(({ tally }) => getVoteCounts(tally))).toEqual([{ Yes: 0, No: 3 }]);
});

test('a vote takes four statements', async () => {
  const { voter, post } = await createVotedSurvey();
  const statements = await runInOneInterval(post, () =>
    server.recordStatements(() => castVote(voter, post, 'No')),
  );
  expect(statements).toHaveLength(4);
});

test('the remaining voters receive the tally after a vote is erased', async () => {
  const { voter, otherMember, post } = await createVotedSurvey();
  await castVote(otherMember, post, 'No');
  const socket = await connectSocket(server, otherMember);
  await deleteAccount(server, voter);
  const payloads = await socket.collectEvents('survey:tally');
  expect(getVoteCounts(payloads.at(-1).tally)).toEqual({ Yes: 0, No: 1 });
});
