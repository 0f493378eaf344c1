export const agendaMigration = {
  name: '020-agenda',
  sql: `
    -- An index of the dated posts by forum, so that an agenda never reads a forum's history.
    CREATE TABLE agenda_entries (
      post_id uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
      forum_id uuid NOT NULL,
      -- An event's start, or the deadline of a member who has no extension.
      starts_at timestamptz(3) NOT NULL,
      -- An upper bound of every member's end time, extensions included. It never decreases, and
      -- is infinite once an assignment has allowed late answers.
      max_ends_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON agenda_entries (forum_id, max_ends_at) INCLUDE (starts_at, post_id);

    CREATE FUNCTION upsert_agenda_entry() RETURNS trigger LANGUAGE plpgsql AS $$
    DECLARE
      start_time timestamptz;
      end_time timestamptz;
    BEGIN
      CASE TG_TABLE_NAME
        WHEN 'assignments' THEN
          start_time := coalesce(NEW.closed_at, NEW.due_at);
          end_time := CASE WHEN NEW.allow_late THEN 'infinity' ELSE NEW.due_at END;
        WHEN 'events' THEN
          start_time := NEW.starts_at;
          end_time := NEW.ends_at;
        WHEN 'surveys' THEN
          start_time := NEW.closes_at;
          end_time := NEW.closes_at;
      END CASE;

      INSERT INTO agenda_entries (post_id, forum_id, starts_at, max_ends_at)
      SELECT id, forum_id, start_time, end_time FROM posts WHERE id = NEW.post_id
      ON CONFLICT (post_id) DO UPDATE
      SET starts_at = start_time, max_ends_at = greatest(agenda_entries.max_ends_at, end_time);
      RETURN NULL;
    END $$;
    CREATE TRIGGER upsert_agenda_entry
      AFTER INSERT OR UPDATE OF due_at, closed_at, allow_late ON assignments
      FOR EACH ROW EXECUTE FUNCTION upsert_agenda_entry();
    CREATE TRIGGER upsert_agenda_entry AFTER INSERT OR UPDATE OF starts_at, ends_at ON events
      FOR EACH ROW EXECUTE FUNCTION upsert_agenda_entry();
    CREATE TRIGGER upsert_agenda_entry AFTER INSERT OR UPDATE OF closes_at ON surveys
      FOR EACH ROW WHEN (NEW.closes_at IS NOT NULL) EXECUTE FUNCTION upsert_agenda_entry();

    CREATE FUNCTION extend_agenda_entry() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE agenda_entries SET max_ends_at = NEW.due_at
      WHERE post_id = NEW.post_id AND max_ends_at < NEW.due_at;
      RETURN NULL;
    END $$;
    CREATE TRIGGER extend_agenda_entry AFTER INSERT OR UPDATE OF due_at ON extensions
      FOR EACH ROW EXECUTE FUNCTION extend_agenda_entry();

    -- A feed's URL also needs a signature of its id, which is not stored.
    CREATE TABLE calendar_feeds (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL UNIQUE REFERENCES users
    );
  `,
};
