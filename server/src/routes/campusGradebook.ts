import { idParamsSchema } from '@quadside/rules/common/schemas';
import {
  columnPairsSchema,
  fillInFieldsSchema,
  fillInPreviewFieldsSchema,
} from '@quadside/rules/sheets/schemas';
import { authorizeGradebookRead } from '../access/gradebook';
import { fillInGradebook } from '../actions/gradebook/fillInGradebook';
import type { UserContext } from '../context';
import { defineRoute, type Route } from '../http/defineRoute';
import { receiveUpload, SHEET_LIMITS, type Exchange } from '../http/receiveUpload';
import { parseInput, parseJsonField } from '../parseInput';
import { getFillInPreview } from '../queries/gradebook/fillInPreview';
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

export const campusGradebookRoutes: Route[] = [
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
        return getFillInPreview(context, { forumId, upload, domain });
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
