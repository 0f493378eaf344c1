export const eventsMigration = {
  name: '007-events',
  sql: `
    -- Lock order: memberships, then events, then rsvps.
    CREATE TABLE events (
      post_id uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
      title text NOT NULL,
      starts_at timestamptz(3) NOT NULL,
      ends_at timestamptz(3) NOT NULL CHECK (ends_at > starts_at),
      location text NOT NULL DEFAULT '',
      going_count integer NOT NULL DEFAULT 0 CHECK (going_count >= 0)
    );

    CREATE TABLE rsvps (
      post_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users,
      going boolean NOT NULL,
      responded_at timestamptz(3) NOT NULL,
      PRIMARY KEY (post_id, user_id)
    );
    CREATE INDEX ON rsvps (user_id, post_id);
    CREATE INDEX ON rsvps (post_id, responded_at, user_id) WHERE going;

    CREATE FUNCTION update_going_count() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE events
      SET going_count = going_count + (NEW.going IS TRUE)::integer - (OLD.going IS TRUE)::integer
      WHERE post_id = coalesce(NEW.post_id, OLD.post_id);
      RETURN NULL;
    END $$;
    CREATE TRIGGER update_going_count AFTER INSERT OR UPDATE OR DELETE ON rsvps
      FOR EACH ROW EXECUTE FUNCTION update_going_count();

    -- Only active members have RSVPs, so counts, attendee lists and reminders need no filter.
    CREATE FUNCTION delete_member_rsvps() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      DELETE FROM rsvps WHERE user_id = OLD.user_id AND post_id = ANY (ARRAY(
        SELECT events.post_id
        FROM rsvps JOIN events USING (post_id) JOIN posts ON posts.id = events.post_id
        WHERE rsvps.user_id = OLD.user_id AND posts.forum_id = OLD.forum_id
        ORDER BY events.post_id
        FOR NO KEY UPDATE OF events
      ));
      RETURN NULL;
    END $$;
    CREATE TRIGGER delete_rsvps AFTER UPDATE OF status ON memberships
      FOR EACH ROW WHEN (OLD.status = 'active' AND NEW.status <> 'active')
      EXECUTE FUNCTION delete_member_rsvps();
  `,
};
