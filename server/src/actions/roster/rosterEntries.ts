import type { RosterImportResult } from '@quadside/rules/roster/types';
import { MAX_ROSTER_ROW_COUNT } from '@quadside/rules/sheets/limits';
import type { RosterRow } from '@quadside/rules/sheets/types';
import { lockForumAsMember } from '../../access/forums';
import { assertCanManageRoster } from '../../access/roster';
import type { UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { RequestError } from '../../errors';
import { joinListedMembership } from '../../queries/roster/entries';
import { publishInvitationChange } from './invitationEvents';
import { enqueueInvitationMailing } from './invitationMail';

// Leaves room for late enrolments after the largest possible import.
const MAX_ENTRY_COUNT = 2 * MAX_ROSTER_ROW_COUNT;

const IMPORTED_ROWS =
  'unnest($2::text[], $3::text[], $4::text[]) AS imported (email, name, student_id)';

// A value that the import lacks keeps its stored value.
const updateEntriesStatement = defineStatement<{ id: string }>(`
  UPDATE roster_entries AS entries
  SET name = coalesce(imported.name, entries.name),
      student_id = coalesce(imported.student_id, entries.student_id)
  FROM ${IMPORTED_ROWS}
  WHERE entries.forum_id = $1 AND entries.email = imported.email
    AND (coalesce(imported.name, entries.name), coalesce(imported.student_id, entries.student_id))
        IS DISTINCT FROM (entries.name, entries.student_id)
  RETURNING entries.id`);

const insertEntriesStatement = defineStatement<{ email: string; isInvited: boolean }>(`
  INSERT INTO roster_entries
    (forum_id, email, name, student_id, invitation_state, inviter_id, created_at)
  SELECT $1, imported.email, imported.name, imported.student_id,
         CASE WHEN listed_membership.status = 'active' OR listed_membership.needs_approval
              THEN 'closed' ELSE 'open' END,
         $5, $6
  FROM ${IMPORTED_ROWS} ${joinListedMembership('$1', 'imported.email')}
  ON CONFLICT (email, forum_id) DO NOTHING
  RETURNING email, invitation_state = 'open' AS "isInvited"`);

const selectRemovedMembersStatement = defineStatement<{ id: string }>(`
  SELECT users.id FROM memberships JOIN users ON users.id = memberships.user_id
  WHERE memberships.forum_id = $1 AND memberships.needs_approval
    AND users.email = ANY ($2) AND users.deletion_requested_at IS NULL`);

async function lockRoster(context: UserContext, forumId: string): Promise<void> {
  const { membership } = await lockForumAsMember(context, forumId);
  assertCanManageRoster(membership);
}

/** Adds and updates entries, and never deletes one. The addresses in `rows` must be unique. */
export function importRoster(
  context: UserContext,
  forumId: string,
  rows: RosterRow[],
): Promise<RosterImportResult> {
  const { db, viewer, now } = context;
  const emails = rows.map((row) => row.email);
  const values = [forumId, emails, rows.map((row) => row.name), rows.map((row) => row.studentId)];
  return db.runTransaction(async () => {
    await lockRoster(context, forumId);
    const updatedEntries = await db.runStatement(updateEntriesStatement, values);
    const addedEntries = await db.runStatement(insertEntriesStatement, [...values, viewer.id, now]);
    if ((await db.models.RosterEntry.count({ where: { forumId } })) > MAX_ENTRY_COUNT) {
      throw new RequestError(409, 'rosterFull', { values: { max: MAX_ENTRY_COUNT } });
    }
    const removedMembers = await db.runStatement(selectRemovedMembersStatement, [forumId, emails]);

    const invitedEmails = addedEntries
      .filter(({ isInvited }) => isInvited)
      .map(({ email }) => email);
    await publishInvitationChange(context, forumId, invitedEmails);
    await enqueueInvitationMailing(context, viewer.id);
    return {
      addedCount: addedEntries.length,
      invitedCount: invitedEmails.length,
      updatedCount: updatedEntries.length,
      removedCount: removedMembers.length,
    };
  });
}

/** Deletes an entry with its invitation and student ID. A membership is unaffected. */
export function deleteRosterEntry(
  context: UserContext,
  forumId: string,
  entryId: string,
): Promise<void> {
  return context.db.runTransaction(async () => {
    await lockRoster(context, forumId);
    const entry = await context.db.models.RosterEntry.findOne({ where: { id: entryId, forumId } });
    if (!entry) return;
    await entry.destroy();
    if (entry.invitationState === 'open') {
      await publishInvitationChange(context, forumId, [entry.email]);
    }
  });
}
