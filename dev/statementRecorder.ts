import type { Database } from '../server/src/db/database';

type Query = string | { text: string };
type Connection = { query(query: Query, ...otherArguments: unknown[]): unknown };
type RecordStatements = (work: () => Promise<unknown>) => Promise<string[]>;

/** Returns a function that lists the SQL that `db` sends while `work` runs. Call before using `db`. */
export function createStatementRecorder(db: Database): RecordStatements {
  let statements: string[] | null = null;
  db.sequelize.addHook('afterConnect', (newConnection) => {
    const connection = newConnection as Connection;
    const sendQuery = connection.query.bind(connection);
    connection.query = (query, ...otherArguments) => {
      statements?.push(typeof query === 'string' ? query : query.text);
      return sendQuery(query, ...otherArguments);
    };
  });
  return async (work) => {
    const recorded: string[] = [];
    statements = recorded;
    await work().finally(() => (statements = null));
    return recorded;
  };
}
