import { idParamsSchema } from '@quadside/rules/common/schemas';
import { newSealSchema } from '@quadside/rules/seals/schemas';
import { sealAnswer } from '../actions/assignments/seals';
import { defineRoute, type Route } from '../http/defineRoute';
import { presentSeal } from '../presenters/seals';

export const sealRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/posts/:id/answer/seal',
    summary: 'Secure the time of an answer whose files are still uploading',
    params: idParamsSchema,
    body: newSealSchema,
    status: 201,
    async handle(context, { params, body }) {
      return presentSeal(await sealAnswer(context, params.id, body));
    },
  }),
];
