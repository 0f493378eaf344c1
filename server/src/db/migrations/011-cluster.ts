export const clusterMigration = {
  name: '011-cluster',
  sql: `
    -- These tables are unlogged because their rows matter only while processes are connected.
    CREATE UNLOGGED TABLE server_processes (
      id uuid PRIMARY KEY,
      backend_pid integer NOT NULL,
      heartbeat_at timestamptz(3) NOT NULL
    );

    CREATE UNLOGGED TABLE job_workers (
      id text PRIMARY KEY,
      heartbeat_at timestamptz(3) NOT NULL
    );

    -- Socket.IO's adapter stores the events that are too large for NOTIFY here.
    CREATE UNLOGGED TABLE socket_io_attachments (
      id bigserial PRIMARY KEY,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      payload bytea NOT NULL
    );
  `,
};
