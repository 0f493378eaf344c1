export const safetyMigration = {
  name: '017-safety',
  sql: `
    CREATE TABLE blocks (
      blocker_id uuid NOT NULL REFERENCES users,
      blocked_id uuid NOT NULL REFERENCES users CHECK (blocked_id <> blocker_id),
      created_at timestamptz(3) NOT NULL,
      PRIMARY KEY (blocker_id, blocked_id)
    );
    CREATE INDEX ON blocks (blocked_id);

    -- Holds open reports only, and no copy of the reported text.
    CREATE TABLE content_reports (
      content_id uuid NOT NULL CHECK (content_id = coalesce(comment_id, post_id)),
      reporter_id uuid NOT NULL REFERENCES users,
      forum_id uuid NOT NULL REFERENCES forums ON DELETE CASCADE,
      post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
      comment_id uuid REFERENCES comments ON DELETE CASCADE,
      reason text NOT NULL,
      note text NOT NULL,
      created_at timestamptz(3) NOT NULL,
      PRIMARY KEY (reporter_id, content_id)
    );
    CREATE INDEX ON content_reports (forum_id, content_id);
    CREATE INDEX ON content_reports (post_id);
    CREATE INDEX ON content_reports (comment_id);

    -- A removed post keeps its row, so nothing cascades from it.
    CREATE FUNCTION delete_post_reports() RETURNS trigger LANGUAGE plpgsql AS $body$
    BEGIN
      DELETE FROM content_reports WHERE post_id = NEW.id;
      RETURN NULL;
    END $body$;
    CREATE TRIGGER delete_post_reports AFTER UPDATE OF deleted ON posts
      FOR EACH ROW WHEN (NEW.deleted) EXECUTE FUNCTION delete_post_reports();

    -- Copies the text and the file names, because the sender can delete the message.
    CREATE TABLE message_reports (
      message_id uuid PRIMARY KEY REFERENCES messages ON DELETE CASCADE,
      reporter_id uuid NOT NULL REFERENCES users,
      sender_id uuid NOT NULL REFERENCES users,
      reason text NOT NULL,
      note text NOT NULL,
      message_text text NOT NULL,
      file_names text[] NOT NULL,
      created_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON message_reports (reporter_id);
    CREATE INDEX ON message_reports (sender_id);
  `,
};
