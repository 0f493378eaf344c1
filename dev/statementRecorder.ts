import { AsyncLocalStorage } from 'node:async_hooks';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { Database } from '../server/src/db/database';

type Query = string | { text: string };
type Connection = { query(query: Query, ...otherArguments: unknown[]): unknown };
type RecordStatements = (work: () => Promise<unknown>) => Promise<string[]>;

const REQUEST_START_CHANNEL = 'http.server.request.start';

// Scoping by async context excludes the statements of jobs, heartbeats and earlier requests.
const recordingStorage = new AsyncLocalStorage<string[]>();

/**
 * Returns a function that lists the SQL that `db` sends for `work` and for the HTTP requests that
 * start while it runs. Call before using `db`.
 */
export function createStatementRecorder(db: Database): RecordStatements {
  db.sequelize.addHook('afterConnect', (newConnection) => {
    const connection = newConnection as Connection;
    const sendQuery = connection.query.bind(connection);
    connection.query = (query, ...otherArguments) => {
      recordingStorage.getStore()?.push(typeof query === 'string' ? query : query.text);
      return sendQuery(query, ...otherArguments);
    };
  });
  return async (work) => {
    const statements: string[] = [];
    const recordRequest = (): void => recordingStorage.enterWith(statements);
    subscribe(REQUEST_START_CHANNEL, recordRequest);
    try {
      await recordingStorage.run(statements, work);
    } finally {
      unsubscribe(REQUEST_START_CHANNEL, recordRequest);
    }
    return [...statements];
  };
}
