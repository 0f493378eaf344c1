import { defineExportSection, selectAttachmentIds } from '../exportSection';

export const messageSections = [
  defineExportSection({
    name: 'sent-messages',
    columns: `messages.conversation_id AS "conversationId", recipients.name AS "recipientName",
      text, messages.created_at AS "createdAt", ${selectAttachmentIds('messages.id')}`,
    tables: `messages
      JOIN conversation_members AS members
        ON members.conversation_id = messages.conversation_id AND members.user_id = sender_id
      LEFT JOIN users AS recipients
        ON recipients.id = members.other_user_id AND recipients.deletion_requested_at IS NULL`,
    userColumn: 'messages.sender_id',
    condition: 'deletion_number IS NULL',
    keyColumn: 'messages.id',
    sortColumns: 'messages.conversation_id, sequence',
  }),
];
