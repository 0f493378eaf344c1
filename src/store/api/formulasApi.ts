import type { FormulaSource, RenderedFormulas } from '@quadside/rules/markup/types';
import { baseApi } from './baseApi';

const formulasApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    renderFormulas: build.query<RenderedFormulas, FormulaSource[]>({
      query: (formulas) => ({ url: '/formulas/render', method: 'POST', data: { formulas } }),
    }),
  }),
});

export const { useRenderFormulasQuery } = formulasApi;
