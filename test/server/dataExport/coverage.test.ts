import { expect, test } from 'vitest';
import { exportSections } from '../../../server/src/queries/dataExport/sections';
import { hashToken } from '../../../server/src/services/tokens';
import { createActiveUser } from '../erasure/createActiveUser';
import { ERASED_REFERENCES, KEPT_REFERENCES } from '../erasure/userReferences';
import { setUpTestServer } from '../setUpTestServer';
import { downloadExport } from './downloadExport';

/** Why each of these references to a user has no section in the export. */
const EXCLUSION_REASONS = {
  'activities.actor_id': 'Other people’s activity',
  'answer_seals.student_id': 'Only a digest, of an answer that has not been handed in',
  'attachment_links.owner_id': 'The avatar, which is exported under files/',
  'attachments.uploader_id': 'Exported under files/',
  'blocks.blocked_id': 'Another person’s private choice',
  'calendar_feeds.user_id': 'Part of a credential',
  'conversation_members.other_user_id': 'The other person’s read position',
  'conversation_members.user_id': 'Unread counters; sent-messages names the conversations',
  'forums.creator_id': 'Part of an idempotency key',
  'forums.owner_id': 'Repeats the role in memberships',
  'grades.grader_id': 'Other people’s scores',
  'invitation_quotas.user_id': 'A daily rate limit counter',
  'message_reports.sender_id': 'A sender must not learn of a report',
  'roster_entries.inviter_id': 'Other people’s addresses and student IDs',
};

const server = await setUpTestServer();
const { user, student } = await createActiveUser(server);
const archive = await downloadExport(user);

test('every reference that erasure knows is either exported or excluded for a reason', () => {
  const exportedReferences = exportSections.map(({ userColumn }) => userColumn);
  const otherReferences = [...ERASED_REFERENCES, ...KEPT_REFERENCES].filter(
    (reference) => !exportedReferences.includes(reference),
  );

  expect(otherReferences.toSorted()).toEqual(Object.keys(EXCLUSION_REASONS).toSorted());
});

test.each(exportSections)('$name has records for a user who has used every feature', ({ name }) => {
  expect(archive.readSection(name)).not.toEqual([]);
});

test('the records refer to exactly the files in the archive', () => {
  const referencedPaths = exportSections
    .flatMap(({ name }) => archive.readSection(name))
    .flatMap(({ files = [] }) => files);

  expect(referencedPaths).toContain('files/posts/Shared notes.txt');
  expect(new Set(referencedPaths)).toEqual(
    new Set(archive.paths.filter((path) => path.startsWith('files/'))),
  );
});

test.each([
  ['password hash', '$argon2'],
  ['token hash', hashToken(user.token)],
  ['address of another person', student.email],
  ['received message', 'See you at the lab'],
  ['answer of another person', 'Relax every edge'],
  ['score of another person', '"score": 87'],
])('the archive holds no %s', (_description, secret) => {
  expect(archive.allText).not.toContain(secret);
});
