export const assignmentsMigration = {
  name: '006-assignments',
  sql: `
    -- No answer counter: every hand-in before a deadline would queue for this row.
    CREATE TABLE assignments (
      post_id uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
      title text NOT NULL,
      due_at timestamptz(3) NOT NULL,
      closed_at timestamptz(3),
      max_score integer NOT NULL CHECK (max_score > 0),
      allow_late boolean NOT NULL DEFAULT false,
      hold_scores boolean NOT NULL DEFAULT false
    );

    CREATE TABLE answers (
      id uuid PRIMARY KEY,
      post_id uuid NOT NULL REFERENCES assignments ON DELETE CASCADE,
      student_id uuid NOT NULL REFERENCES users,
      latest_version_number integer NOT NULL,
      revision integer NOT NULL,
      -- Copied from users.name by the triggers below, so that one index pages answers by name.
      sort_name text COLLATE "C" NOT NULL,
      -- Copied from the latest version and its grade by triggers, for filters and statistics.
      is_late boolean NOT NULL DEFAULT false,
      current_score integer,
      UNIQUE (post_id, student_id)
    );
    CREATE INDEX ON answers (student_id, post_id);
    CREATE INDEX ON answers (post_id, sort_name, id);
    CREATE INDEX answers_late ON answers (post_id, sort_name, id) WHERE is_late;
    CREATE INDEX answers_to_grade ON answers (post_id, sort_name, id) WHERE current_score IS NULL;
    CREATE INDEX answers_graded ON answers (post_id, sort_name, id) WHERE current_score IS NOT NULL;

    CREATE FUNCTION set_answer_sort_name() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      SELECT normalize_search_text(name) INTO NEW.sort_name FROM users WHERE id = NEW.student_id;
      RETURN NEW;
    END $$;
    CREATE TRIGGER set_sort_name BEFORE INSERT ON answers
      FOR EACH ROW EXECUTE FUNCTION set_answer_sort_name();

    CREATE FUNCTION update_answer_sort_names() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE answers SET sort_name = normalize_search_text(NEW.name) WHERE student_id = NEW.id;
      RETURN NULL;
    END $$;
    CREATE TRIGGER update_sort_names AFTER UPDATE OF name ON users
      FOR EACH ROW EXECUTE FUNCTION update_answer_sort_names();

    CREATE TABLE answer_versions (
      id uuid PRIMARY KEY,
      answer_id uuid NOT NULL REFERENCES answers ON DELETE CASCADE,
      version_number integer NOT NULL,
      client_id uuid,
      text text NOT NULL,
      attachment_count integer NOT NULL DEFAULT 0,
      submitted_at timestamptz(3) NOT NULL,
      late boolean NOT NULL DEFAULT false,
      written_after_seeing_others boolean NOT NULL DEFAULT false,
      UNIQUE (answer_id, version_number),
      UNIQUE (answer_id, client_id)
    );
    CREATE TRIGGER unlink_attachments AFTER DELETE ON answer_versions
      REFERENCING OLD TABLE AS deleted_owners EXECUTE FUNCTION unlink_attachments();

    CREATE FUNCTION copy_version_to_answer() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE answers SET is_late = NEW.late, current_score = NULL
      WHERE id = NEW.answer_id AND (is_late <> NEW.late OR current_score IS NOT NULL);
      RETURN NULL;
    END $$;
    CREATE TRIGGER copy_to_answer AFTER INSERT ON answer_versions
      FOR EACH ROW WHEN (NEW.late OR NEW.version_number > 1)
      EXECUTE FUNCTION copy_version_to_answer();

    -- Append-only. A version's grade is its row with the highest revision.
    CREATE TABLE grades (
      version_id uuid NOT NULL REFERENCES answer_versions ON DELETE CASCADE,
      revision integer NOT NULL,
      score integer CHECK (score >= 0),
      feedback text,
      grader_id uuid NOT NULL REFERENCES users,
      graded_at timestamptz(3) NOT NULL,
      PRIMARY KEY (version_id, revision)
    );

    CREATE FUNCTION copy_grade_to_answer() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE answers SET current_score = NEW.score
      FROM answer_versions
      WHERE answer_versions.id = NEW.version_id AND answers.id = answer_versions.answer_id
        AND answers.latest_version_number = answer_versions.version_number;
      RETURN NULL;
    END $$;
    CREATE TRIGGER copy_to_answer AFTER INSERT ON grades
      FOR EACH ROW EXECUTE FUNCTION copy_grade_to_answer();

    -- Students who have been shown a classmate's answer.
    CREATE TABLE answer_readers (
      post_id uuid NOT NULL REFERENCES assignments ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users,
      first_read_at timestamptz(3) NOT NULL,
      PRIMARY KEY (post_id, user_id)
    );
    CREATE INDEX ON answer_readers (user_id, post_id);

    -- When each student without an answer was last reminded by mail.
    CREATE TABLE answer_reminders (
      post_id uuid NOT NULL REFERENCES assignments ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users,
      reminded_at timestamptz(3) NOT NULL,
      PRIMARY KEY (post_id, user_id)
    );
    CREATE INDEX ON answer_reminders (user_id, post_id);
  `,
};
