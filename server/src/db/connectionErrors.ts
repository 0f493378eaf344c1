import { ConnectionError, DatabaseError } from 'sequelize';

// SQLSTATE classes 08 (connection), 40 (rollback), 53 (resources) and 57 (operator intervention),
// and 25P03 (idle transaction timeout).
const TRANSIENT_CODE_PATTERN =
  /^((08|40|53|57)\w{3}|25P03|ECONNRESET|ECONNREFUSED|EPIPE|ETIMEDOUT)$/;
// pg reports a lost connection with these messages and no code.
const LOST_CONNECTION_PATTERN = /^Connection terminated|is not queryable$/;

/** Whether the same request may succeed once PostgreSQL is reachable or less contended. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (error instanceof ConnectionError) return true;
  const cause = error instanceof DatabaseError ? error.parent : error;
  if (!(cause instanceof Error)) return false;
  const { code = '' } = cause as NodeJS.ErrnoException;
  return TRANSIENT_CODE_PATTERN.test(code) || LOST_CONNECTION_PATTERN.test(cause.message);
}
