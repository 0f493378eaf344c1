import { pageQuerySchema } from '@quadside/rules/common/pagination';
import { idParamsSchema } from '@quadside/rules/common/schemas';
import {
  contactQuerySchema,
  messageChangesQuerySchema,
  messageHistoryQuerySchema,
  newConversationSchema,
  newMessageSchema,
  readPositionSchema,
} from '@quadside/rules/messages/schemas';
import { markConversationRead, openConversation } from '../actions/messages/conversations';
import { deleteMessage } from '../actions/messages/deleteMessages';
import { sendMessage } from '../actions/messages/sendMessage';
import { defineRoute, type Route } from '../http/defineRoute';
import { listContacts } from '../queries/messages/contacts';
import {
  getConversation,
  getUnreadMessageCounts,
  listConversations,
} from '../queries/messages/conversations';
import { listMessageChanges, listMessages } from '../queries/messages/messages';

export const messageRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/contacts',
    summary: 'List or search the people who share a forum with you',
    query: contactQuerySchema,
    handle: (context, { query }) => listContacts(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/conversations',
    summary: 'List your conversations, latest message first',
    query: pageQuerySchema,
    handle: (context, { query }) => listConversations(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/conversations',
    summary: 'Start a conversation with a contact, or get the existing one',
    body: newConversationSchema,
    status: 201,
    handle: (context, { body }) => openConversation(context, body.userId),
  }),
  defineRoute({
    method: 'get',
    path: '/conversations/unread',
    summary: 'Get the unread count of every conversation that has unread messages',
    handle: getUnreadMessageCounts,
  }),
  defineRoute({
    method: 'get',
    path: '/conversations/:id',
    summary: 'Get a conversation',
    params: idParamsSchema,
    handle: (context, { params }) => getConversation(context, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/conversations/:id/read',
    summary: 'Mark the messages up to a sequence number as read',
    params: idParamsSchema,
    body: readPositionSchema,
    handle: (context, { params, body }) => markConversationRead(context, params.id, body.sequence),
  }),
  defineRoute({
    method: 'get',
    path: '/conversations/:id/messages',
    summary: 'List the messages of a conversation, newest first',
    params: idParamsSchema,
    query: messageHistoryQuerySchema,
    handle: (context, { params, query }) => listMessages(context, params.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/conversations/:id/messages',
    summary: 'Send a message',
    params: idParamsSchema,
    body: newMessageSchema,
    status: 201,
    handle: (context, { params, body }) => sendMessage(context, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/conversations/:id/changes',
    summary: 'List the messages sent or deleted after a change number, oldest change first',
    params: idParamsSchema,
    query: messageChangesQuerySchema,
    handle: (context, { params, query }) => listMessageChanges(context, params.id, query),
  }),
  defineRoute({
    method: 'delete',
    path: '/messages/:id',
    summary: 'Delete a message with its files, and return what remains of it',
    params: idParamsSchema,
    handle: (context, { params }) => deleteMessage(context, params.id),
  }),
];
