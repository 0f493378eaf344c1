export const extensionsMigration = {
  name: '013-extensions',
  sql: `
    -- An extension applies only while it ends later than its assignment.
    CREATE TABLE extensions (
      post_id uuid NOT NULL REFERENCES assignments ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users,
      due_at timestamptz(3) NOT NULL,
      closed_at timestamptz(3),
      PRIMARY KEY (post_id, user_id)
    );
    CREATE INDEX ON extensions (user_id, post_id);

    -- A student's latest request replaces the earlier one.
    CREATE TABLE extension_requests (
      post_id uuid NOT NULL REFERENCES assignments ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users,
      client_id uuid,
      due_at timestamptz(3) NOT NULL,
      reason text NOT NULL,
      status text NOT NULL CHECK (status IN ('pending', 'granted', 'declined')),
      requested_at timestamptz(3) NOT NULL,
      PRIMARY KEY (post_id, user_id)
    );
    CREATE INDEX ON extension_requests (user_id, post_id);
  `,
};
