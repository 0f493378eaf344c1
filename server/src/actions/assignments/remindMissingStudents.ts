import { REMINDER_INTERVAL_HOURS, type ReminderResult } from '@quadside/rules/assignments/grading';
import { addDuration, HOUR_MS } from '@quadside/rules/common/durations';
import { loadAssignmentAsGrader } from '../../access/assignments';
import type { UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { presentReminderMail } from '../../presenters/reminderMail';
import { listReminderRecipients } from '../../queries/assignments/missingStudents';
import { enqueueMails } from '../mail/mailQueue';

// Returns only the students who are due a reminder. The order keeps two requests from deadlocking.
const recordRemindersStatement = defineStatement<{ userId: string }>(`
  INSERT INTO answer_reminders (post_id, user_id, reminded_at)
  SELECT $1, user_id, $3 FROM unnest($2::uuid[]) AS user_id ORDER BY user_id
  ON CONFLICT (post_id, user_id) DO UPDATE SET reminded_at = excluded.reminded_at
    WHERE answer_reminders.reminded_at <= $4
  RETURNING user_id AS "userId"`);

/** Mails each missing student who can still hand in, unless they were reminded recently. */
export function remindMissingStudents(
  context: UserContext,
  postId: string,
): Promise<ReminderResult> {
  const { db, now } = context;
  return db.runTransaction(async () => {
    await loadAssignmentAsGrader(context, postId);
    const students = await listReminderRecipients(context, postId);
    const reminders = await db.runStatement(recordRemindersStatement, [
      postId,
      students.map(({ id }) => id),
      now,
      addDuration(now, -REMINDER_INTERVAL_HOURS * HOUR_MS),
    ]);
    const remindedIds = new Set(reminders.map(({ userId }) => userId));
    const mails = students
      .filter(({ id }) => remindedIds.has(id))
      .map((student) => presentReminderMail(context, postId, student));
    await enqueueMails(context, mails);
    return { sentCount: mails.length, recentlyRemindedCount: students.length - mails.length };
  });
}
