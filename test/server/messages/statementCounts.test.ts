import { expect, test } from 'vitest';
import { requireSuccess } from '../../support/apiClient';
import { sendMessages, setUpConversation } from '../../support/messages';
import { setUpTestServer } from '../setUpTestServer';

const server = await setUpTestServer();
const { sender, conversation } = await setUpConversation(server);
await sendMessages(sender, conversation, 3);

test.each([
  ['GET', '/contacts', undefined],
  ['GET', '/conversations', undefined],
  ['GET', '/conversations/unread', undefined],
  ['GET', '/conversations/:id', undefined],
  ['GET', '/conversations/:id/messages', undefined],
  ['GET', '/conversations/:id/changes?after=1', undefined],
  ['POST', '/conversations/:id/messages', { text: 'Hello' }],
])('%s %s takes one statement after authentication', async (method, pathTemplate, body) => {
  const path = pathTemplate.replace(':id', conversation.id);
  const statements = await server.recordStatements(() =>
    requireSuccess(sender.sendRequest(method, path, body)),
  );
  expect(statements).toHaveLength(2);
});
