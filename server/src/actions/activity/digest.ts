import type { Context } from '../../context';
import { enqueueJobs, type JobPayloads } from '../../db/jobQueue';
import { defineStatement } from '../../db/statements';
import { presentActivity, type ActivityRow } from '../../presenters/activity';
import { presentDigestMail } from '../../presenters/notificationMail';
import { selectActivity } from '../../queries/activity/activity';
import { findMailRecipients } from '../../queries/notifications/mailRecipients';
import {
  LATEST_UNREAD_MESSAGES,
  presentUnreadMessage,
  type UnreadMessageRow,
} from '../../queries/notifications/unreadContent';
import { BULK_PRIORITY, enqueueMail } from '../mail/mailQueue';
import { buildLockActivitiesSql } from './activityLifecycle';

const DIGEST_LOCAL_HOUR = 7;

const selectTimeZonesStatement = defineStatement<{ timeZone: string }>(
  'SELECT DISTINCT time_zone AS "timeZone" FROM users',
);

// Returns nobody if the zone has had its digest for the date `$2`.
const startDigestRunStatement = defineStatement<JobPayloads['mailDigest']>(`
  WITH started_run AS (
    INSERT INTO digest_runs (time_zone, local_date) VALUES ($1, $2)
    ON CONFLICT (time_zone) DO UPDATE SET local_date = $2 WHERE digest_runs.local_date < $2
    RETURNING time_zone
  )
  SELECT id AS "userId" FROM users JOIN started_run USING (time_zone)
  WHERE id IN (
    SELECT user_id FROM activities WHERE awaits_digest
    UNION SELECT user_id FROM conversation_members WHERE unread_count > 0
  )`);

const claimActivityStatement = defineStatement<ActivityRow>(`
  WITH claimed_activities AS (
    UPDATE activities SET awaits_digest = false
    WHERE user_id = $1 AND ${buildLockActivitiesSql('user_id = $1 AND awaits_digest')}
    RETURNING *
  )
  ${selectActivity('claimed_activities')}
  ORDER BY activities.created_at DESC`);

const claimMessagesStatement = defineStatement<UnreadMessageRow>(`
  UPDATE conversation_members SET last_mailed_sequence = unread.sequence
  FROM (${LATEST_UNREAD_MESSAGES}) AS unread
  WHERE user_id = $1 AND conversation_id = unread."conversationId"
    AND last_mailed_sequence < unread.sequence
  RETURNING unread.*`);

/** Computed here because PostgreSQL may not know every zone that Intl has accepted. */
function getLocalDateAndHour(time: Date, timeZone: string): { date: string; hour: number } {
  // The Swedish locale writes "2027-03-29 07:00:00".
  const localTime = time.toLocaleString('sv-SE', { timeZone });
  return { date: localTime.slice(0, 10), hour: Number(localTime.slice(11, 13)) };
}

/** Queues the digests of each time zone once a day, at the first run from 07:00 local time. */
export async function enqueueDigests({ db, now }: Context): Promise<void> {
  for (const { timeZone } of await db.runStatement(selectTimeZonesStatement, [])) {
    const { date, hour } = getLocalDateAndHour(now, timeZone);
    if (hour < DIGEST_LOCAL_HOUR) continue;
    await db.runTransaction(async () => {
      const payloads = await db.runStatement(startDigestRunStatement, [timeZone, date]);
      const jobs = payloads.map((payload) => ({ payload }));
      await enqueueJobs(db, 'mailDigest', jobs, { priority: BULK_PRIORITY });
    });
  }
}

/** Items are claimed even if a toggle suppresses them, so turning it on mails no backlog. */
export function mailDigest(context: Context, { userId }: JobPayloads['mailDigest']): Promise<void> {
  const { db } = context;
  return db.runTransaction(async () => {
    const activityRows = await db.runStatement(claimActivityStatement, [userId]);
    const messageRows = await db.runStatement(claimMessagesStatement, [userId]);
    const recipient = (await findMailRecipients(context, [userId])).get(userId);
    if (!recipient) return;

    const readerContext = { ...context, language: recipient.language };
    const items = [
      ...messageRows.map(presentUnreadMessage),
      ...activityRows.map((row) => presentActivity(readerContext, row)),
    ].filter(({ category }) => recipient.toggles[category]);
    if (items.length > 0) await enqueueMail(context, presentDigestMail(context, recipient, items));
  });
}
