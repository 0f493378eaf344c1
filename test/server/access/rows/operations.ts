import type { AccessRow } from '../requests';
import { EVERYONE } from '../roles';

export const operationRows: AccessRow[] = [
  ['GET /health', EVERYONE, () => ({})],
  ['GET /health/live', EVERYONE, () => ({})],
  ['GET /version-policy', EVERYONE, () => ({})],
];
