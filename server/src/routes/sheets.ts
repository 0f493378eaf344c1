import { idParamsSchema } from '@quadside/rules/common/schemas';
import { canSeeMemberEmails } from '@quadside/rules/forums/permissions';
import { rosterFieldsSchema } from '@quadside/rules/sheets/schemas';
import { loadActiveMembership } from '../access/forums';
import { RequestError } from '../errors';
import { defineRoute, type Route } from '../http/defineRoute';
import { receiveRoster } from '../http/receiveRoster';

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
];
