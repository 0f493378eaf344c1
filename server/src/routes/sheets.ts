import { idParamsSchema } from '@quadside/rules/common/schemas';
import { canSeeMemberEmails } from '@quadside/rules/forums/permissions';
import {
  columnPairsSchema,
  fillInFieldsSchema,
  fillInPreviewFieldsSchema,
  rosterFieldsSchema,
} from '@quadside/rules/sheets/schemas';
import { loadActiveMembership } from '../access/forums';
import { authorizeGradebookRead } from '../access/gradebook';
import { fillInGradebook, previewFillIn } from '../actions/sheets/fillInGradebook';
import type { UserContext } from '../context';
import { RequestError } from '../errors';
import { defineRoute, type Route } from '../http/defineRoute';
import { receiveRoster } from '../http/receiveRoster';
import { receiveUpload, SHEET_LIMITS, type Exchange } from '../http/receiveUpload';
import { parseInput, parseJsonField } from '../parseInput';
import type { StagedUpload } from '../services/stagedUploads';

/** Authorises first, so that nothing is received from someone who does not teach the class. */
async function receiveCampusGradebook<Result>(
  context: UserContext,
  forumId: string,
  exchange: Exchange,
  handleUpload: (upload: StagedUpload) => Promise<Result>,
): Promise<Result> {
  await authorizeGradebookRead(context, forumId);
  await context.limiter.rates.sheetsByUser.consume(context.viewer.id);
  return receiveUpload(context, exchange, handleUpload, SHEET_LIMITS);
}

export const sheetRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/forums/:id/roster/preview',
    summary: 'List the people in a roster file or in pasted text, without importing them',
    params: idParamsSchema,
    multipartFields: rosterFieldsSchema,
    async handle(context, input) {
      const membership = await loadActiveMembership(context, input.params.id);
      if (!canSeeMemberEmails(membership)) throw new RequestError(403, 'forbidden');
      return receiveRoster(context, input);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/forums/:id/gradebook/fill-in/preview',
    summary: 'Match the students and columns of a campus gradebook export',
    params: idParamsSchema,
    multipartFields: fillInPreviewFieldsSchema,
    allowedWhenArchived: true,
    handle: (context, { params: { id: forumId }, ...exchange }) =>
      receiveCampusGradebook(context, forumId, exchange, (upload) => {
        const { domain } = parseInput(fillInPreviewFieldsSchema, { ...exchange.request.body });
        return previewFillIn(context, { forumId, upload, domain });
      }),
  }),
  defineRoute({
    method: 'post',
    path: '/forums/:id/gradebook/fill-in',
    summary: 'Write scores into a copy of a campus gradebook export',
    params: idParamsSchema,
    multipartFields: fillInFieldsSchema,
    status: 201,
    allowedWhenArchived: true,
    handle: (context, { params: { id: forumId }, ...exchange }) =>
      receiveCampusGradebook(context, forumId, exchange, (upload) => {
        const fields = parseInput(fillInFieldsSchema, { ...exchange.request.body });
        const pairs = parseJsonField('pairs', columnPairsSchema, fields.pairs);
        return fillInGradebook(context, { forumId, upload, domain: fields.domain }, pairs);
      }),
  }),
];
