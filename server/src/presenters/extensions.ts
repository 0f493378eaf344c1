import {
  getEffectiveExtension,
  hasDeadlinePassed,
  type Participation,
} from '@quadside/rules/assignments/permissions';
import { canSeeRequestReason } from '@quadside/rules/extensions/permissions';
import type { ExtensionRequest, StudentExtension } from '@quadside/rules/extensions/types';
import type { UserContext } from '../context';
import { presentExtension } from './assignments';
import { normalizeTimestamp } from './timestamps';
import { presentUserSummary, type UserSummaryRow } from './users';

export interface StudentExtensionRow extends UserSummaryRow {
  participation: Participation;
  request: Required<ExtensionRequest> | null;
}

export function hasActiveExtension({ participation }: StudentExtensionRow, now: Date): boolean {
  return getEffectiveExtension(participation) !== null && !hasDeadlinePassed(participation, now);
}

export function presentStudentExtension(
  context: UserContext,
  viewerParticipation: Participation,
  row: StudentExtensionRow,
): StudentExtension {
  const { request } = row;
  const isReasonVisible = canSeeRequestReason(viewerParticipation, row.id === context.viewer.id);
  return {
    student: presentUserSummary(context, row),
    extension: presentExtension(row.participation),
    isActive: hasActiveExtension(row, context.now),
    request: request && {
      dueAt: normalizeTimestamp(request.dueAt),
      reason: isReasonVisible ? request.reason : undefined,
      status: request.status,
      requestedAt: normalizeTimestamp(request.requestedAt),
    },
  };
}
