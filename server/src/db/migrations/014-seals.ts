export const sealsMigration = {
  name: '014-seals',
  sql: `
    -- A student's latest seal, until their next hand-in. An expired row stays, which tells an
    -- expired seal from a superseded one.
    CREATE TABLE answer_seals (
      post_id uuid NOT NULL REFERENCES assignments ON DELETE CASCADE,
      student_id uuid NOT NULL REFERENCES users,
      seal_id uuid NOT NULL,
      client_id uuid,
      content_digest text NOT NULL,
      sealed_at timestamptz(3) NOT NULL,
      expires_at timestamptz(3) NOT NULL,
      late boolean NOT NULL,
      PRIMARY KEY (post_id, student_id)
    );
    CREATE INDEX ON answer_seals (student_id, post_id);
  `,
};
