export const surveysMigration = {
  name: '008-surveys',
  sql: `
    CREATE TABLE surveys (
      post_id uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
      question text NOT NULL,
      multiple boolean NOT NULL,
      closes_at timestamptz(3),
      -- Increases with each edit, so that a vote can detect one made since its validation.
      revision integer NOT NULL DEFAULT 0,
      voter_count integer NOT NULL DEFAULT 0 CHECK (voter_count >= 0),
      tally_version integer NOT NULL DEFAULT 0
    );

    CREATE TABLE survey_options (
      id uuid PRIMARY KEY,
      post_id uuid NOT NULL REFERENCES surveys ON DELETE CASCADE,
      position integer NOT NULL,
      label text NOT NULL,
      vote_count integer NOT NULL DEFAULT 0 CHECK (vote_count >= 0),
      UNIQUE (post_id, position)
    );

    -- One row holds a voter's whole choice, so that one upsert replaces it.
    CREATE TABLE votes (
      post_id uuid NOT NULL REFERENCES surveys ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users,
      option_ids uuid[] NOT NULL CHECK (cardinality(option_ids) > 0),
      PRIMARY KEY (post_id, user_id)
    );
    CREATE INDEX ON votes (user_id, post_id);

    -- The only writer of voter_count, tally_version and vote_count.
    CREATE FUNCTION update_survey_tally() RETURNS trigger LANGUAGE plpgsql AS $$
    DECLARE
      survey_id uuid := coalesce(NEW.post_id, OLD.post_id);
      old_ids uuid[] := coalesce(OLD.option_ids, '{}');
      new_ids uuid[] := coalesce(NEW.option_ids, '{}');
    BEGIN
      UPDATE surveys
      SET voter_count = voter_count + (TG_OP = 'INSERT')::int - (TG_OP = 'DELETE')::int,
          tally_version = tally_version + 1
      WHERE post_id = survey_id;

      UPDATE survey_options
      SET vote_count = vote_count + (id = ANY (new_ids))::int - (id = ANY (old_ids))::int
      WHERE post_id = survey_id AND id = ANY (old_ids || new_ids);
      RETURN NULL;
    END $$;
    CREATE TRIGGER update_survey_tally AFTER INSERT OR UPDATE OR DELETE ON votes
      FOR EACH ROW EXECUTE FUNCTION update_survey_tally();
  `,
};
