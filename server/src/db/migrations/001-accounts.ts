export const accountsMigration = {
  name: '001-accounts',
  sql: `
    CREATE TABLE users (
      id uuid PRIMARY KEY,
      name text NOT NULL,
      email text NOT NULL,
      password_hash text NOT NULL,
      role text NOT NULL CHECK (role IN ('student', 'lecturer')),
      avatar_id uuid,
      language text NOT NULL DEFAULT 'en',
      time_zone text NOT NULL DEFAULT 'UTC',
      notification_toggles jsonb NOT NULL DEFAULT '{}',
      created_at timestamptz(3) NOT NULL,
      suspended_at timestamptz(3),
      deletion_requested_at timestamptz(3),
      erased_at timestamptz(3)
    );
    CREATE UNIQUE INDEX ON users (email) WHERE deletion_requested_at IS NULL;
    CREATE INDEX ON users (deletion_requested_at)
      WHERE deletion_requested_at IS NOT NULL AND erased_at IS NULL;

    CREATE TABLE sessions (
      id uuid PRIMARY KEY,
      token_hash text NOT NULL UNIQUE,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      last_used_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON sessions (user_id);

    CREATE TABLE verifications (
      id uuid PRIMARY KEY,
      ticket_hash text NOT NULL UNIQUE,
      purpose text NOT NULL CHECK (purpose IN ('signUp', 'passwordReset')),
      email text NOT NULL,
      pending_account jsonb,
      code_hash text,
      attempt_count integer NOT NULL,
      expires_at timestamptz(3) NOT NULL,
      CHECK ((purpose = 'signUp') = (pending_account IS NOT NULL))
    );
    CREATE INDEX ON verifications (email);
  `,
};
