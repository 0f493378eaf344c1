export const mailMigration = {
  name: '002-mail',
  sql: `
    CREATE TABLE queued_mails (
      id uuid PRIMARY KEY,
      recipient_hash text NOT NULL,
      encrypted_content bytea NOT NULL,
      created_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON queued_mails (recipient_hash);
  `,
};
