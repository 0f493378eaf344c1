import {
  completeHandIn,
  restoreAnswerDraft,
  savePendingHandIn,
} from '../../../src/store/handIns/handInThunks';
import { selectPendingHandIns } from '../../../src/store/handIns/pendingHandIns';
import { createTestStore } from '../support/createTestStore';
import { STUDENT } from '../support/users';
import {
  buildAnswer,
  buildAssignmentPost,
  createServicesWithAssignment,
  POST_PATH,
} from './fixtures';

test('the late response to a stopped hand-in leaves the next one pending', async () => {
  const services = createServicesWithAssignment();
  const respond = services.server.deferResponse(`PUT /${POST_PATH}/answer`);
  const store = await createTestStore(services, STUDENT);
  const { id: postId, forumId } = buildAssignmentPost();
  const stoppedHandIn = { clientId: 'first', postId, forumId, text: 'Proof', attachments: [] };
  const nextHandIn = { ...stoppedHandIn, clientId: 'second', text: 'Corrected proof' };
  await store.dispatch(savePendingHandIn(stoppedHandIn));
  const completion = store.dispatch(completeHandIn(stoppedHandIn));
  await store.dispatch(restoreAnswerDraft(stoppedHandIn));
  await store.dispatch(savePendingHandIn(nextHandIn));

  respond({ body: buildAnswer({ text: 'Proof' }) });
  await completion;

  expect(selectPendingHandIns(store.getState())).toEqual([nextHandIn]);
});
