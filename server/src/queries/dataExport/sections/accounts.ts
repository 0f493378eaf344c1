import { defineExportSection, selectAttachmentIds } from '../exportSection';

export const accountSections = [
  defineExportSection({
    name: 'profile',
    columns: `id, name, email, role, language, notification_toggles AS "notificationToggles",
      time_zone AS "timeZone", created_at AS "createdAt", ${selectAttachmentIds('users.id')}`,
    tables: 'users',
    userColumn: 'users.id',
    keyColumn: 'id',
  }),
  defineExportSection({
    name: 'sessions',
    columns: 'last_used_at AS "lastUsedAt"',
    tables: 'sessions',
    userColumn: 'sessions.user_id',
    keyColumn: 'id',
    sortColumns: 'last_used_at',
  }),
];
