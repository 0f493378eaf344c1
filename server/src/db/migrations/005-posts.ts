export const postsMigration = {
  name: '005-posts',
  sql: `
    CREATE TABLE posts (
      id uuid PRIMARY KEY,
      forum_id uuid NOT NULL REFERENCES forums ON DELETE CASCADE,
      author_id uuid NOT NULL REFERENCES users,
      client_id uuid,
      sequence integer NOT NULL,
      kind text NOT NULL,
      anonymous boolean NOT NULL DEFAULT false,
      body text NOT NULL,
      preview text NOT NULL DEFAULT '',
      has_attachments boolean NOT NULL DEFAULT false,
      comment_count integer NOT NULL DEFAULT 0 CHECK (comment_count >= 0),
      last_comment_sequence integer NOT NULL DEFAULT 0,
      is_answered boolean NOT NULL DEFAULT false,
      same_question_count integer NOT NULL DEFAULT 0 CHECK (same_question_count >= 0),
      locked boolean NOT NULL DEFAULT false,
      pinned_at timestamptz(3),
      created_at timestamptz(3) NOT NULL,
      edited_at timestamptz(3),
      deleted boolean NOT NULL DEFAULT false,
      UNIQUE (forum_id, sequence),
      UNIQUE (author_id, forum_id, client_id)
    );
    -- The feed's filters.
    CREATE INDEX ON posts (forum_id, kind, sequence);
    CREATE INDEX ON posts (forum_id, sequence) WHERE has_attachments;
    -- An unread count subtracts removed posts and the viewer's own.
    CREATE INDEX ON posts (forum_id, sequence) WHERE deleted;
    CREATE INDEX ON posts (forum_id, author_id, sequence) WHERE NOT deleted;
    CREATE TRIGGER unlink_attachments AFTER DELETE ON posts
      REFERENCING OLD TABLE AS deleted_owners EXECUTE FUNCTION unlink_attachments();

    CREATE TABLE comments (
      id uuid PRIMARY KEY,
      post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
      author_id uuid NOT NULL REFERENCES users,
      client_id uuid,
      sequence integer NOT NULL,
      body text NOT NULL,
      created_at timestamptz(3) NOT NULL,
      edited_at timestamptz(3),
      anonymous boolean NOT NULL DEFAULT false,
      endorsed boolean NOT NULL DEFAULT false,
      accepted boolean NOT NULL DEFAULT false,
      helpful_count integer NOT NULL DEFAULT 0 CHECK (helpful_count >= 0),
      list_rank integer NOT NULL GENERATED ALWAYS AS (
        CASE WHEN endorsed THEN 0 WHEN accepted THEN 1 ELSE 2 END
      ) STORED,
      UNIQUE (post_id, sequence),
      UNIQUE (author_id, post_id, client_id)
    );
  `,
};
