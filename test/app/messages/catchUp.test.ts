import {
  cacheConversation,
  selectUnreadMessageCount,
} from '../../../src/store/api/conversationsApi';
import { createPageResponse } from '../../fakes/scriptedServer';
import { STUDENT } from '../support/users';
import { createFakeChat, HISTORY_ROUTE, launchClient, runPendingWork } from './fakeChat';

test('75 missed messages arrive once and in order, and a deleted one leaves the cache', async () => {
  const chat = createFakeChat();
  const getStoredData = () => [...chat.services.storage.entries.values()].join();
  const oldMessage = chat.storeMessage('The door code is 4711');
  const client = await launchClient(chat, STUDENT);
  expect(getStoredData()).toContain('door code');

  chat.setOnline(false);
  const missedMessages = chat.storeMessages(75);
  chat.deleteMessage(oldMessage);
  chat.setOnline(true);
  await runPendingWork();

  expect(client.getTexts()).toEqual(['', ...missedMessages.map(({ text }) => text)]);
  expect(JSON.stringify(client.store.getState())).not.toContain('door code');
  expect(getStoredData()).not.toContain('door code');
});

test('an event that skips a change number fetches what was lost', async () => {
  const chat = createFakeChat();
  const client = await launchClient(chat, STUDENT);

  chat.storeMessage('Lost');
  chat.emitChange(chat.storeMessage('Delivered'));
  await runPendingWork();

  expect(client.getTexts()).toEqual(['Lost', 'Delivered']);
});

test('a late event does not bring back a deleted message', async () => {
  const chat = createFakeChat();
  const client = await launchClient(chat, STUDENT);

  const message = chat.storeMessage('Wrong chat');
  chat.emitChange(chat.deleteMessage(message));
  await runPendingWork();
  chat.emitChange(message);
  await runPendingWork();

  expect(JSON.stringify(client.store.getState())).not.toContain('Wrong chat');
});

test('a gap of more than one page restarts from the newest messages', async () => {
  const chat = createFakeChat();
  chat.storeMessage('Before the gap');
  const client = await launchClient(chat, STUDENT);

  chat.setOnline(false);
  const missedTexts = chat.storeMessages(300).map(({ text }) => text);
  chat.setOnline(true);
  await runPendingWork();

  expect(client.getTexts()).toEqual(missedTexts.slice(-50));
});

test('a stored thread is trimmed, and pages on from its oldest message', async () => {
  const chat = createFakeChat();
  const firstClient = await launchClient(chat, STUDENT);
  const messages = chat.storeMessages(60);
  messages.forEach((message) => chat.emitChange(message));
  await runPendingWork();
  firstClient.stop();

  chat.setOnline(false);
  const client = await launchClient(chat);
  expect(client.getTexts()).toHaveLength(50);
  chat.setOnline(true);
  await client.loadOlderMessages();

  expect(client.getTexts()).toEqual(messages.map(({ text }) => text));
});

test('a message that is deleted while its page loads ends up deleted', async () => {
  const chat = createFakeChat();
  const oldMessage = chat.storeMessage('Wrong chat');
  chat.storeMessages(50);
  const client = await launchClient(chat, STUDENT);
  const respond = chat.services.server.deferResponse(HISTORY_ROUTE);

  client.loadOlderMessages();
  await runPendingWork();
  chat.emitChange(chat.deleteMessage(oldMessage));
  respond(createPageResponse([oldMessage]));
  await runPendingWork();

  expect(client.getTexts()?.slice(0, 2)).toEqual(['', 'Message 1']);
});

test('a last message that is deleted during a gap leaves the stored conversation', async () => {
  const chat = createFakeChat();
  const message = chat.storeMessage('The door code is 4711');
  const { store } = await launchClient(chat, STUDENT);
  store.dispatch(cacheConversation({ ...chat.getConversation(), lastMessage: message }));

  chat.setOnline(false);
  chat.deleteMessage(message);
  chat.setOnline(true);
  await runPendingWork();

  expect([...chat.services.storage.entries.values()].join()).not.toContain('door code');
});

test('reconnecting reloads the unread counts even if an earlier request still hangs', async () => {
  const chat = createFakeChat();
  const { server, socketClient } = chat.services;
  const respond = server.deferResponse('GET /conversations/unread');
  const { store } = await launchClient(chat, STUDENT);

  socketClient.setReachable(false);
  server.setResponse('GET /conversations/unread', { body: { unreadCounts: { other: 3 } } });
  socketClient.setReachable(true);
  await runPendingWork();
  respond('timeout');
  await runPendingWork();

  expect(selectUnreadMessageCount(store.getState())).toBe(3);
});
