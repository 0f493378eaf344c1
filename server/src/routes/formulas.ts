import { renderFormulasSchema } from '@quadside/rules/markup/schemas';
import { defineRoute, type Route } from '../http/defineRoute';
import { renderFormulas } from '../queries/formulas/renderFormulas';

export const formulaRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/formulas/render',
    summary: 'Typeset TeX formulas as outlines',
    body: renderFormulasSchema,
    handle: (context, { body }) => renderFormulas(context, body.formulas),
  }),
];
