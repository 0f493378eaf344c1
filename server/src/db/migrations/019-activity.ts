export const activityMigration = {
  name: '019-activity',
  sql: `
    -- Holds no text. Names, titles and access are resolved at each read, so none goes stale.
    CREATE TABLE activities (
      user_id uuid NOT NULL REFERENCES users,
      id uuid NOT NULL,
      kind text NOT NULL,
      forum_id uuid NOT NULL REFERENCES forums ON DELETE CASCADE,
      post_id uuid REFERENCES posts ON DELETE CASCADE,
      comment_id uuid REFERENCES comments ON DELETE CASCADE,
      -- Who joined or made a request. Never an author, who may be anonymous.
      actor_id uuid REFERENCES users,
      -- The time of the request, which identifies a repeated run of its job.
      occurred_at timestamptz(3) NOT NULL,
      created_at timestamptz(3) NOT NULL,
      seen boolean NOT NULL DEFAULT false,
      awaits_digest boolean NOT NULL,
      PRIMARY KEY (user_id, id)
    );
    CREATE INDEX ON activities (user_id, created_at, id);
    CREATE INDEX ON activities (user_id, created_at, id) WHERE NOT seen;
    CREATE INDEX ON activities (user_id) WHERE awaits_digest;
    CREATE INDEX ON activities (forum_id);
    CREATE INDEX ON activities (post_id) WHERE post_id IS NOT NULL;
    CREATE INDEX ON activities (comment_id) WHERE comment_id IS NOT NULL;
    CREATE INDEX ON activities (actor_id) WHERE actor_id IS NOT NULL;

    -- The authors of a post and of the comments that precede one of its comments. VOLATILE gives
    -- it a new snapshot, with the comments that committed while its caller waited for a lock.
    CREATE FUNCTION list_participant_ids(post_id uuid, sequence integer, max_comment_count integer)
      RETURNS uuid[] VOLATILE LANGUAGE plpgsql AS $$
    BEGIN
      RETURN ARRAY(
        SELECT author_id FROM posts WHERE id = $1
        UNION ALL (
          SELECT author_id FROM comments WHERE comments.post_id = $1 AND comments.sequence < $2
          ORDER BY comments.sequence DESC LIMIT $3
        )
      );
    END $$;

    -- The local date of each time zone's latest digest.
    CREATE TABLE digest_runs (time_zone text PRIMARY KEY, local_date date NOT NULL);
  `,
};
