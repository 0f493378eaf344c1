import type { Client } from 'pg';
import type { Database } from '../../server/src/db/database';

/** Returns a function that lists the SQL statements `db` sends while `work` runs. */
export function createStatementRecorder(db: Database) {
  let statements: string[] | null = null;
  db.sequelize.addHook('afterConnect', (connection: Client) => {
    const sendQuery = connection.query.bind(connection);
    connection.query = (query, ...otherArguments) => {
      statements?.push(query.text ?? query);
      return sendQuery(query, ...otherArguments);
    };
  });
  return async function recordStatements(work: () => Promise<unknown>) {
    const recorded: string[] = [];
    statements = recorded;
    await work().finally(() => (statements = null));
    return recorded;
  };
}
