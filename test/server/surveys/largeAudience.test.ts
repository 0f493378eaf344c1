import { expect, test } from 'vitest';
import { addMembers } from '../../support/forums';
import { connectSocket } from '../../support/sockets';
import { castVote, createForumWithSurvey } from '../../support/surveys';
import { createStudents } from '../../support/users';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();

test('each voter receives a tally once when there are more voters than fit one batch', async () => {
  const { author, forum, post } = await createForumWithSurvey(server);
  const voters = await createStudents(server, 25);
  await addMembers(author, forum, ...voters);
  await Promise.all(voters.map((voter) => castVote(voter, post, 'Yes')));
  await server.services.events.flush();
  const sockets = await Promise.all(voters.map((voter) => connectSocket(server, voter)));

  await castVote(author, post, 'No');

  for (const socket of sockets) expect(await socket.collectEvents('survey:tally')).toHaveLength(1);
});
