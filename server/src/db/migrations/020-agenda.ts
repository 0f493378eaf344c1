export const agendaMigration = {
  name: '020-agenda',
  sql: `
    -- An index of the dated posts by forum, so that an agenda never reads a forum's history.
    CREATE TABLE agenda_entries (
      post_id uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
      forum_id uuid NOT NULL,
      -- An upper bound of every member's end time, extensions included. It never decreases, and
      -- is infinite once an assignment has allowed late answers.
      max_ends_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON agenda_entries (forum_id, max_ends_at);

    -- The trigger's argument names the column that holds the row's end time.
    CREATE FUNCTION upsert_agenda_entry() RETURNS trigger LANGUAGE plpgsql AS $$
    DECLARE
      end_time timestamptz := CASE WHEN to_jsonb(NEW) @> '{"allow_late": true}'
        THEN 'infinity' ELSE to_jsonb(NEW) ->> TG_ARGV[0] END;
    BEGIN
      INSERT INTO agenda_entries (post_id, forum_id, max_ends_at)
      SELECT id, forum_id, end_time FROM posts WHERE id = NEW.post_id AND end_time IS NOT NULL
      ON CONFLICT (post_id) DO UPDATE SET max_ends_at = excluded.max_ends_at
      WHERE agenda_entries.max_ends_at < excluded.max_ends_at;
      RETURN NULL;
    END $$;
    CREATE TRIGGER upsert_agenda_entry AFTER INSERT OR UPDATE OF due_at, allow_late ON assignments
      FOR EACH ROW EXECUTE FUNCTION upsert_agenda_entry('due_at');
    CREATE TRIGGER upsert_agenda_entry AFTER INSERT OR UPDATE OF due_at ON extensions
      FOR EACH ROW EXECUTE FUNCTION upsert_agenda_entry('due_at');
    CREATE TRIGGER upsert_agenda_entry AFTER INSERT OR UPDATE OF ends_at ON events
      FOR EACH ROW EXECUTE FUNCTION upsert_agenda_entry('ends_at');
    CREATE TRIGGER upsert_agenda_entry AFTER INSERT OR UPDATE OF closes_at ON surveys
      FOR EACH ROW EXECUTE FUNCTION upsert_agenda_entry('closes_at');

    -- A feed's URL also needs a signature of its id, which is not stored.
    CREATE TABLE calendar_feeds (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL UNIQUE REFERENCES users
    );
  `,
};
