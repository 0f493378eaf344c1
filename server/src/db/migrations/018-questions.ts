export const questionsMigration = {
  name: '018-questions',
  sql: `
    -- Has effect only in a class.
    ALTER TABLE forums ADD allows_anonymous boolean NOT NULL DEFAULT true;

    ALTER TABLE posts
      ADD is_answered boolean NOT NULL DEFAULT false,
      ADD same_question_count integer NOT NULL DEFAULT 0 CHECK (same_question_count >= 0);
    CREATE INDEX posts_unanswered ON posts (forum_id, sequence)
      WHERE kind = 'question' AND NOT is_answered AND NOT deleted;

    ALTER TABLE comments
      ADD endorsed boolean NOT NULL DEFAULT false,
      ADD accepted boolean NOT NULL DEFAULT false,
      ADD helpful_count integer NOT NULL DEFAULT 0 CHECK (helpful_count >= 0);
    ALTER TABLE comments ADD list_rank integer NOT NULL GENERATED ALWAYS AS (
      CASE WHEN endorsed THEN 0 WHEN accepted THEN 1 ELSE 2 END
    ) STORED;
    CREATE INDEX ON comments (post_id, list_rank, sequence);
    CREATE UNIQUE INDEX comments_one_accepted ON comments (post_id) WHERE accepted;

    -- Lock order: the post or comment, then its marks.
    CREATE TABLE same_question_marks (
      post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users,
      PRIMARY KEY (post_id, user_id)
    );
    CREATE INDEX ON same_question_marks (user_id);

    CREATE TABLE helpful_marks (
      comment_id uuid NOT NULL REFERENCES comments ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users,
      PRIMARY KEY (comment_id, user_id)
    );
    CREATE INDEX ON helpful_marks (user_id);

    CREATE FUNCTION update_same_question_count() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE posts
      SET same_question_count = same_question_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
      WHERE id = coalesce(NEW.post_id, OLD.post_id);
      RETURN NULL;
    END $$;
    CREATE TRIGGER update_count AFTER INSERT OR DELETE ON same_question_marks
      FOR EACH ROW EXECUTE FUNCTION update_same_question_count();

    CREATE FUNCTION update_helpful_count() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE comments
      SET helpful_count = helpful_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
      WHERE id = coalesce(NEW.comment_id, OLD.comment_id);
      RETURN NULL;
    END $$;
    CREATE TRIGGER update_count AFTER INSERT OR DELETE ON helpful_marks
      FOR EACH ROW EXECUTE FUNCTION update_helpful_count();
  `,
};
