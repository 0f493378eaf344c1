import type { AccessRow } from '../requests';
import { EVERYONE } from '../roles';

export const operationRows: AccessRow[] = [['GET /health', EVERYONE, () => ({})]];
