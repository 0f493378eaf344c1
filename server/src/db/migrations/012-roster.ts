export const rosterMigration = {
  name: '012-roster',
  sql: `
    -- Keyed by address, because a listed person need not have an account.
    CREATE TABLE roster_entries (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      forum_id uuid NOT NULL REFERENCES forums ON DELETE CASCADE,
      email text NOT NULL,
      name text,
      student_id text,
      invitation_state text NOT NULL CHECK (invitation_state IN ('open', 'declined', 'closed')),
      -- The teacher whose daily quota the invitation mail counts against.
      inviter_id uuid REFERENCES users,
      mailed_at timestamptz(3),
      created_at timestamptz(3) NOT NULL,
      -- Also the sort key.
      search_text text COLLATE "C" NOT NULL GENERATED ALWAYS AS (left(normalize_search_text(
        coalesce(name || ' ', '') || email || coalesce(' ' || student_id, '')
      ), 400)) STORED,
      UNIQUE (email, forum_id)
    );
    CREATE INDEX ON roster_entries (forum_id, search_text, id);
    CREATE INDEX ON roster_entries (inviter_id);
    CREATE INDEX roster_entries_unmailed ON roster_entries (inviter_id, created_at, id)
      WHERE mailed_at IS NULL AND invitation_state <> 'closed';

    -- Stored apart from the entries, so that deleting entries or a class refunds nothing.
    CREATE TABLE invitation_quotas (
      user_id uuid PRIMARY KEY REFERENCES users,
      utc_date date NOT NULL,
      mail_count integer NOT NULL
    );

    -- An invitation waives approval once, so it ends however its addressee becomes a member.
    CREATE FUNCTION close_invitation() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE roster_entries SET invitation_state = 'closed'
      WHERE forum_id = NEW.forum_id AND invitation_state <> 'closed'
        AND email = (SELECT email FROM users WHERE id = NEW.user_id);
      RETURN NULL;
    END $$;
    CREATE TRIGGER close_invitation AFTER INSERT OR UPDATE OF status ON memberships
      FOR EACH ROW WHEN (NEW.status = 'active') EXECUTE FUNCTION close_invitation();
  `,
};
