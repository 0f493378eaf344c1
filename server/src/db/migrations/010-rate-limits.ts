export const rateLimitsMigration = {
  name: '010-rate-limits',
  sql: `
    -- The columns are those of rate-limiter-flexible. UNLOGGED spares each count a disk flush,
    -- and a database crash only resets the counters.
    CREATE UNLOGGED TABLE rate_limits (
      key varchar(255) PRIMARY KEY,
      points integer NOT NULL DEFAULT 0,
      expire bigint
    );
  `,
};
