import { screen } from '@testing-library/react-native';
import { createPageResponse } from '../../fakes/scriptedServer';
import { emitEvent } from '../support/emitEvent';
import { advanceTime, renderApp } from '../support/renderApp';
import { LECTURER } from '../support/users';
import { AS_GRADER, buildAnswer, createServicesWithAssignment, POST_PATH } from './fixtures';

const answer = buildAnswer({ revision: 1 });
const ANSWER_ROUTE = `GET /answers/${answer.id}`;

async function announceRevisionToOpenList(revision: number) {
  const services = createServicesWithAssignment(AS_GRADER);
  const { server } = services;
  server.setResponse(`GET /${POST_PATH}/answers`, createPageResponse([answer]));
  server.setResponse(ANSWER_ROUTE, { body: { ...answer, revision, score: 70 } });
  await renderApp({ services, user: LECTURER, path: `${POST_PATH}/answers` });
  await screen.findByRole('button', { name: /Jun Lindqvist/ });
  await emitEvent(services, 'answer:updated', {
    postId: answer.postId,
    answerId: answer.id,
    revision,
  });
  await advanceTime();
  return server;
}

test('an open list shows the new revision of an answer', async () => {
  await announceRevisionToOpenList(2);
  expect(screen.getByRole('button', { name: /Jun Lindqvist/ })).toHaveTextContent(/70 \/ 100/);
});

test('an open list drops a late mark that an extension has cleared', async () => {
  const services = createServicesWithAssignment(AS_GRADER);
  const lateAnswer = { ...answer, late: true };
  services.server.setResponse(`GET /${POST_PATH}/answers`, createPageResponse([lateAnswer]));
  await renderApp({ services, user: LECTURER, path: `${POST_PATH}/answers` });
  expect(await screen.findByRole('button', { name: /Jun Lindqvist/ })).toHaveTextContent(/Late/);

  await emitEvent(services, 'lateMarks:cleared', { postId: answer.postId, answerIds: [answer.id] });

  expect(screen.getByRole('button', { name: /Jun Lindqvist/ })).not.toHaveTextContent(/Late/);
});

test('a revision that the list already has is not requested', async () => {
  const server = await announceRevisionToOpenList(1);
  expect(server.getRequests(ANSWER_ROUTE)).toHaveLength(0);
});
