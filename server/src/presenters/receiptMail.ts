import type { Attachment } from '@quadside/rules/files/types';
import type { Context } from '../context';
import { getTranslator } from '../localization/translator';
import type { Mail } from '../services/mailer';
import { formatExactLocalTime, type TimeReader } from './timestamps';

export interface ReceiptRow extends TimeReader {
  email: string;
  postId: string;
  /** Empty if the assignment has been removed since the hand-in. */
  title: string;
  forumName: string;
  versionNumber: number;
  submittedAt: Date;
  late: boolean;
  attachments: Attachment[];
}

export function presentReceiptMail({ settings }: Context, receipt: ReceiptRow): Mail {
  const { forumName, versionNumber, attachments } = receipt;
  const t = getTranslator(receipt.language);
  const title = receipt.title || t('receipts.removedTitle');
  const time = formatExactLocalTime(receipt, receipt.submittedAt);
  const fileParagraphs = attachments.map(({ fileName, sizeBytes, sha256 }) =>
    t('receipts.file', { fileName, count: sizeBytes, sha256 }),
  );
  const url = new URL(`/app/posts/${receipt.postId}/answer`, settings.PUBLIC_URL).href;

  const paragraphs = [
    t('receipts.summary', { title, forumName, versionNumber, time }),
    ...(receipt.late ? [t('receipts.late')] : []),
    ...(attachments.length > 0 ? fileParagraphs : [t('receipts.noFiles')]),
    t('receipts.footer', { url }),
  ];
  return {
    to: receipt.email,
    subject: t('receipts.subject', { title }),
    text: paragraphs.join('\n\n'),
  };
}
