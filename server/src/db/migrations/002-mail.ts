export const mailMigration = {
  name: '002-mail',
  sql: `
    CREATE TABLE queued_mails (
      id uuid PRIMARY KEY,
      user_id uuid REFERENCES users ON DELETE CASCADE,
      encrypted_content bytea NOT NULL,
      created_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON queued_mails (user_id);
  `,
};
