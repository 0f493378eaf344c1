import type { AccessRow } from '../requests';
import { SIGNED_IN } from '../roles';

export const formulaRows: AccessRow[] = [
  [
    'POST /formulas/render',
    SIGNED_IN,
    () => ({ body: { formulas: [{ tex: 'x^2', display: false }] } }),
  ],
];
