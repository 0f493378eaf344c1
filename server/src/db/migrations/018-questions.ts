export const questionsMigration = {
  name: '018-questions',
  sql: `
    CREATE INDEX posts_unanswered ON posts (forum_id, sequence)
      WHERE kind = 'question' AND NOT is_answered AND NOT deleted;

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
