import type { Context } from '../../context';
import { enqueueJob, type JobPayloads } from '../../db/jobQueue';
import type { UserRecord } from '../../db/models/accounts';
import { defineStatement } from '../../db/statements';
import { presentInvitationMail, type InvitationMailRow } from '../../presenters/invitationMail';
import { enqueueMails } from '../mail/mailQueue';

// Bounds how long a transaction holds the entries' row locks.
const BATCH_SIZE = 100;

// A declined invitation takes its turn and its share of the quota without being sent, so that
// teachers cannot tell it from any other.
const IS_UNMAILED = `entries.mailed_at IS NULL AND entries.invitation_state <> 'closed'`;

const SELECT_TEACHER_IDS =
  'SELECT user_id FROM memberships WHERE forum_id = entries.forum_id AND teaches';

const lockQuotaStatement = defineStatement<{ mailCount: number }>(`
  INSERT INTO invitation_quotas AS quotas (user_id, utc_date, mail_count)
  VALUES ($1, ($2::timestamptz AT TIME ZONE 'UTC')::date, 0)
  ON CONFLICT (user_id) DO UPDATE
  SET utc_date = greatest(quotas.utc_date, excluded.utc_date),
      mail_count = CASE WHEN excluded.utc_date > quotas.utc_date THEN 0 ELSE quotas.mail_count END
  RETURNING mail_count AS "mailCount"`);

const SELECT_QUEUED_IDS = `
  SELECT id FROM roster_entries AS entries
  WHERE inviter_id = $1 AND ${IS_UNMAILED} AND inviter_id IN (${SELECT_TEACHER_IDS})
    AND (SELECT archived_at FROM forums WHERE id = entries.forum_id) IS NULL
  ORDER BY created_at, id`;

// A batch skips locked entries to avoid deadlocks. This waits for one while it holds no lock, since
// an entry left queued by a concurrent decline would reveal that its addressee has an account.
const waitForNextEntryStatement = defineStatement(`
  SELECT (SELECT id FROM roster_entries WHERE id = next_entry.id FOR UPDATE)
  FROM (${SELECT_QUEUED_IDS} LIMIT 1) AS next_entry`);

const claimEntriesStatement = defineStatement<InvitationMailRow & { isOpen: boolean }>(`
  UPDATE roster_entries SET mailed_at = $2
  FROM forums
  WHERE forums.id = roster_entries.forum_id AND roster_entries.id = ANY (ARRAY(
    ${SELECT_QUEUED_IDS} LIMIT $3 FOR UPDATE SKIP LOCKED
  ))
  RETURNING email, forums.name AS "forumName", invitation_state = 'open' AS "isOpen"`);

/** Returns whether any of today's quota remains. */
function mailBatch(context: Context, inviter: UserRecord): Promise<boolean> {
  const { db, now, settings } = context;
  return db.runTransaction(async () => {
    const [quota] = await db.runStatement(lockQuotaStatement, [inviter.id, now]);
    const remainingCount = settings.INVITATIONS_PER_DAY - (quota?.mailCount ?? 0);
    if (remainingCount <= 0) return false;

    const rowLimit = Math.min(remainingCount, BATCH_SIZE);
    const entries = await db.runStatement(claimEntriesStatement, [inviter.id, now, rowLimit]);
    await db.models.InvitationQuota.increment(
      { mailCount: entries.length },
      { where: { userId: inviter.id } },
    );
    const mails = entries
      .filter(({ isOpen }) => isOpen)
      .map((entry) => presentInvitationMail(context, inviter, entry));
    await enqueueMails(context, mails);
    return entries.length < remainingCount;
  });
}

/** Mails as many of a teacher's queued invitations as today's quota allows. */
export async function mailInvitations(
  context: Context,
  { inviterId }: JobPayloads['mailInvitations'],
): Promise<void> {
  const inviter = await context.db.models.User.findOne({
    where: { id: inviterId, suspendedAt: null, deletionRequestedAt: null },
  });
  if (!inviter) return;
  while (await mailBatch(context, inviter)) {
    const nextEntries = await context.db.runStatement(waitForNextEntryStatement, [inviterId]);
    if (nextEntries.length === 0) return;
  }
}

export function enqueueInvitationMailing({ db }: Context, inviterId: string): Promise<void> {
  return enqueueJob(db, 'mailInvitations', { inviterId }, { key: `invitations:${inviterId}` });
}

const reassignEntriesStatement = defineStatement(`
  UPDATE roster_entries AS entries
  SET inviter_id = (${SELECT_TEACHER_IDS} ORDER BY joined_at LIMIT 1)
  WHERE id = ANY (ARRAY(
    SELECT id FROM roster_entries AS entries
    WHERE ${IS_UNMAILED} AND EXISTS (${SELECT_TEACHER_IDS})
      AND NOT EXISTS (${SELECT_TEACHER_IDS} AND user_id = entries.inviter_id)
    FOR UPDATE SKIP LOCKED
  ))`);

const selectInvitersStatement = defineStatement<{ inviterId: string }>(`
  SELECT DISTINCT inviter_id AS "inviterId" FROM roster_entries AS entries
  WHERE ${IS_UNMAILED} AND inviter_id IS NOT NULL`);

/** Resumes deferred mail. That of an inviter who stopped teaching passes to another teacher. */
export async function resumeInvitationMailings(context: Context): Promise<void> {
  await context.db.runStatement(reassignEntriesStatement, []);
  const inviters = await context.db.runStatement(selectInvitersStatement, []);
  for (const { inviterId } of inviters) await enqueueInvitationMailing(context, inviterId);
}
