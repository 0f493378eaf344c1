export const moderationMigration = {
  name: '015-moderation',
  sql: String.raw`
    CREATE INDEX posts_pinned ON posts (forum_id) WHERE pinned_at IS NOT NULL;

    CREATE FUNCTION insert_mention_names(body text) RETURNS text
    LANGUAGE plpgsql STABLE PARALLEL SAFE AS $$
    DECLARE
      captures text[];
      user_name text;
    BEGIN
      FOR captures IN SELECT regexp_matches(
        body, '@\[\]\(user:([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\)', 'g'
      ) LOOP
        SELECT translate(name, E'[]\n', '() ') INTO user_name FROM users
        WHERE id = captures[1]::uuid AND deletion_requested_at IS NULL;
        body := replace(
          body, format('@[](user:%s)', captures[1]), format('@[%s](user:%s)', user_name, captures[1])
        );
      END LOOP;
      RETURN body;
    END $$;

    -- The planner inlines this, so a text without mentions costs no function call.
    CREATE FUNCTION expand_mentions(body text) RETURNS text STABLE PARALLEL SAFE
      RETURN CASE WHEN strpos(body, '@[](user:') > 0 THEN insert_mention_names(body) ELSE body END;
  `,
};
