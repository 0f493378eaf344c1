import { requireSuccess } from './apiClient';
import { addMembers, createForum } from './forums';
import type { TestServer } from './testServer';
import { createStudent, type TestUser } from './users';

type TestConversation = { id: string };

export function openConversation(user: TestUser, otherUser: { id: string }) {
  return requireSuccess(user.post('/conversations', { userId: otherUser.id }));
}

export function getConversation(member: TestUser, conversation: TestConversation) {
  return requireSuccess(member.get(`/conversations/${conversation.id}`));
}

export function sendMessage(
  sender: TestUser,
  conversation: TestConversation,
  text = 'See you at the lab',
  fields = {},
) {
  const path = `/conversations/${conversation.id}/messages`;
  return requireSuccess(sender.post(path, { text, ...fields }));
}

/** Sends "Message 1" to "Message <count>" in order, and returns them. */
export async function sendMessages(
  sender: TestUser,
  conversation: TestConversation,
  count: number,
) {
  const messages = [];
  while (messages.length < count) {
    messages.push(await sendMessage(sender, conversation, `Message ${messages.length + 1}`));
  }
  return messages;
}

export function deleteMessage(sender: TestUser, message: { id: string }) {
  return requireSuccess(sender.delete(`/messages/${message.id}`));
}

export function markConversationRead(
  member: TestUser,
  conversation: TestConversation,
  sequence?: number,
) {
  return requireSuccess(member.put(`/conversations/${conversation.id}/read`, { sequence }));
}

/** Creates two students who share a forum, which `sender` owns, and their empty conversation. */
export async function setUpConversation(server: TestServer) {
  const sender = await createStudent(server);
  const recipient = await createStudent(server, 'Amira Benali');
  const forum = await createForum(sender);
  await addMembers(sender, forum, recipient);
  return { sender, recipient, forum, conversation: await openConversation(sender, recipient) };
}
