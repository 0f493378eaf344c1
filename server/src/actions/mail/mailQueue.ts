import { addDuration, DAY_MS, MINUTE_MS, SECOND_MS } from '@quadside/rules/common/durations';
import type { Context } from '../../context';
import { enqueueJobs, type JobPayloads } from '../../db/jobQueue';
import { decryptText, deriveKey, encryptText } from '../../services/encryption';
import { classifyMailFailure, type Mail } from '../../services/mailer';
import { hashToken } from '../../services/tokens';

// The queue's own exponential backoff would hold mail for hours after a long outage has ended.
// A relay may block a client that repeats a refused mail often.
const RETRY_DELAYS_MS = { temporary: 20 * SECOND_MS, settings: 15 * MINUTE_MS };

// The give-up time that mail servers commonly use.
const MAX_MAIL_AGE_MS = 5 * DAY_MS;
// Other jobs have priority 0, so a backlog of bulk mail delays neither them nor codes.
const URGENT_PRIORITY = -10;
export const BULK_PRIORITY = 10;

interface MailRequest extends Mail {
  /** Set when the recipient is waiting for the mail. */
  isUrgent?: boolean;
}

type MailJob = JobPayloads['sendQueuedMail'];

function getMailKey({ settings }: Context): Buffer {
  return deriveKey(settings.APP_SECRET, 'mail queue');
}

function scheduleDeliveries(
  { db }: Context,
  mailIds: string[],
  isUrgent: boolean,
  delayMs: number,
): Promise<void> {
  const jobs = mailIds.map((mailId) => ({ payload: { mailId, isUrgent }, key: `mail:${mailId}` }));
  const priority = isUrgent ? URGENT_PRIORITY : BULK_PRIORITY;
  return enqueueJobs(db, 'sendQueuedMail', jobs, { delayMs, priority });
}

/** Queues mails in the caller's transaction. Each is stored encrypted because it may hold a code. */
export function enqueueMails(context: Context, mails: Mail[], isUrgent = false): Promise<void> {
  const { db, now } = context;
  const mailKey = getMailKey(context);
  const rows = mails.map((mail) => ({
    recipientHash: hashToken(mail.to),
    encryptedContent: encryptText(mailKey, JSON.stringify(mail)),
    createdAt: now,
  }));
  return db.runTransaction(async () => {
    const queuedMails = await db.models.QueuedMail.bulkCreate(rows);
    const mailIds = queuedMails.map(({ id }) => id);
    await scheduleDeliveries(context, mailIds, isUrgent, 0);
  });
}

export function enqueueMail(context: Context, { isUrgent, ...mail }: MailRequest): Promise<void> {
  return enqueueMails(context, [mail], isUrgent);
}

/** SMTP replies quote the recipient, whose address must stay out of the log. */
function describeFailure(error: unknown): string {
  return String(error).replace(/\S+@\S+/g, '<address>');
}

/** Returns null if `encryptedContent` was queued under another APP_SECRET. */
function decryptMail(context: Context, encryptedContent: Buffer): Mail | null {
  try {
    return JSON.parse(decryptText(getMailKey(context), encryptedContent)) as Mail;
  } catch {
    return null;
  }
}

export async function sendQueuedMail(context: Context, job: MailJob): Promise<void> {
  const { db, logger, mailer, now } = context;
  const { mailId } = job;
  const queuedMail = await db.models.QueuedMail.findByPk(mailId);
  if (!queuedMail) return;

  const mail = decryptMail(context, queuedMail.encryptedContent);
  if (!mail) {
    logger.warn({ mailId }, 'Mail was queued under another APP_SECRET and is discarded');
    return queuedMail.destroy();
  }
  try {
    await mailer.sendMail(mail);
  } catch (error) {
    const logFields = { mailId, reason: describeFailure(error) };
    const isExpired = addDuration(queuedMail.createdAt, MAX_MAIL_AGE_MS) <= now;
    const failureKind = classifyMailFailure(error);
    if (!isExpired && failureKind !== 'permanent') {
      logger.warn(logFields, 'Mail delivery failed and will be retried');
      return scheduleDeliveries(context, [mailId], job.isUrgent, RETRY_DELAYS_MS[failureKind]);
    }
    logger.warn(logFields, 'Mail is undeliverable and is discarded');
  }
  await queuedMail.destroy();
}
