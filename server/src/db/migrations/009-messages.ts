export const messagesMigration = {
  name: '009-messages',
  sql: `
    -- No column that a send updates is indexed, so those updates stay heap-only.
    CREATE TABLE conversations (
      id uuid PRIMARY KEY,
      last_change_number integer NOT NULL DEFAULT 0,
      last_message_at timestamptz(3) NOT NULL
    ) WITH (fillfactor = 80);

    -- Two rows for each conversation, one from each member's side.
    CREATE TABLE conversation_members (
      conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users,
      other_user_id uuid NOT NULL REFERENCES users CHECK (other_user_id <> user_id),
      has_opened boolean NOT NULL DEFAULT false,
      last_read_sequence integer NOT NULL DEFAULT 0,
      last_mailed_sequence integer NOT NULL DEFAULT 0,
      unread_count integer NOT NULL DEFAULT 0 CHECK (unread_count >= 0),
      unread_revision integer NOT NULL DEFAULT 0,
      -- Indexed instead of the exact time, so that only an hour's first send updates an index.
      last_message_hour timestamptz NOT NULL DEFAULT '-infinity',
      PRIMARY KEY (conversation_id, user_id),
      UNIQUE (user_id, other_user_id)
    ) WITH (fillfactor = 80);
    CREATE INDEX ON conversation_members (user_id, last_message_hour);

    CREATE FUNCTION truncate_to_hour(instant timestamptz) RETURNS timestamptz IMMUTABLE PARALLEL SAFE
      RETURN date_bin('1 hour', instant, timestamptz 'epoch');

    CREATE FUNCTION copy_last_message_hour() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE conversation_members SET last_message_hour = truncate_to_hour(NEW.last_message_at)
      WHERE conversation_id = NEW.id;
      RETURN NULL;
    END $$;
    CREATE TRIGGER set_last_message_hour AFTER INSERT ON conversations
      FOR EACH ROW EXECUTE FUNCTION copy_last_message_hour();
    CREATE TRIGGER update_last_message_hour AFTER UPDATE OF last_message_at ON conversations
      FOR EACH ROW WHEN (truncate_to_hour(NEW.last_message_at) <> truncate_to_hour(OLD.last_message_at))
      EXECUTE FUNCTION copy_last_message_hour();

    CREATE TABLE messages (
      id uuid PRIMARY KEY,
      conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
      sender_id uuid NOT NULL REFERENCES users,
      client_id uuid,
      sequence integer NOT NULL,
      -- The change number of the deletion, or null while the message is live.
      deletion_number integer,
      text text NOT NULL,
      has_attachments boolean NOT NULL DEFAULT false,
      created_at timestamptz(3) NOT NULL,
      UNIQUE (conversation_id, sequence),
      UNIQUE (sender_id, conversation_id, client_id),
      CHECK (deletion_number IS NULL OR (text = '' AND NOT has_attachments))
    );
    CREATE INDEX ON messages (conversation_id, deletion_number) WHERE deletion_number IS NOT NULL;
    CREATE TRIGGER unlink_attachments AFTER DELETE ON messages
      REFERENCING OLD TABLE AS deleted_owners EXECUTE FUNCTION unlink_attachments();

    CREATE INDEX memberships_contacts ON memberships (forum_id, search_name, user_id)
      INCLUDE (teaches) WHERE status = 'active';
  `,
};
