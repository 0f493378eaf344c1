import type { Context } from '../../context';
import { enqueueJob, type JobPayloads } from '../../db/jobQueue';
import { presentReceiptMail } from '../../presenters/receiptMail';
import { findReceipt } from '../../queries/assignments/receipts';
import { enqueueMail } from '../mail/mailQueue';

// Runs after all queued mail, so that the receipts of a deadline delay no other mail.
const RECEIPT_PRIORITY = 20;

/** A job composes the mail, so that a hand-in pays for one statement. */
export function enqueueReceipt({ db }: Context, versionId: string): Promise<void> {
  return enqueueJob(db, 'mailReceipt', { versionId }, { priority: RECEIPT_PRIORITY });
}

export async function mailReceipt(
  context: Context,
  { versionId }: JobPayloads['mailReceipt'],
): Promise<void> {
  const receipt = await findReceipt(context, versionId);
  if (receipt) await enqueueMail(context, presentReceiptMail(context, receipt));
}
