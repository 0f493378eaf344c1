import type { Answer, OwnAnswerSummary } from '@quadside/rules/assignments/types';

export function summarizeOwnAnswer({
  submittedAt,
  late,
  score,
  attachments,
}: Answer): OwnAnswerSummary {
  return { submittedAt, late, score, attachmentCount: attachments.length };
}
