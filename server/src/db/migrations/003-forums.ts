export const forumsMigration = {
  name: '003-forums',
  sql: String.raw`
    CREATE EXTENSION IF NOT EXISTS unaccent;

    CREATE FUNCTION normalize_search_text(input text) RETURNS text IMMUTABLE PARALLEL SAFE
      RETURN lower(unaccent('unaccent', normalize(input, NFD)));

    -- One LIKE pattern for each word of the query, with the word's own wildcards escaped.
    CREATE FUNCTION build_search_patterns(query text) RETURNS text[]
    LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
    BEGIN
      RETURN ARRAY(
        SELECT '%' || regexp_replace(word, '[\\%_]', '\\\&', 'g') || '%'
        FROM regexp_split_to_table(normalize_search_text(query), '\s+') AS word
      );
    END $$;

    CREATE TABLE forums (
      id uuid PRIMARY KEY,
      type text NOT NULL CHECK (type IN ('class', 'discussion')),
      name text NOT NULL,
      description text NOT NULL DEFAULT '',
      course_code text CHECK (course_code IS NULL OR type = 'class'),
      visibility text NOT NULL CHECK (visibility IN ('private', 'public')),
      join_code text NOT NULL UNIQUE,
      -- Has effect only in a class.
      allows_anonymous boolean NOT NULL DEFAULT true,
      owner_id uuid NOT NULL REFERENCES users,
      creator_id uuid REFERENCES users ON DELETE SET NULL,
      client_id uuid,
      member_count integer NOT NULL DEFAULT 0 CHECK (member_count >= 0),
      request_count integer NOT NULL DEFAULT 0 CHECK (request_count >= 0),
      last_post_sequence integer NOT NULL DEFAULT 0,
      created_at timestamptz(3) NOT NULL,
      archived_at timestamptz(3) CHECK (archived_at IS NULL OR type = 'class'),
      -- Also the sort key. The course code is repeated without separators: "cs201" finds "CS 201".
      search_text text COLLATE "C" NOT NULL GENERATED ALWAYS AS (normalize_search_text(
        name || coalesce(' ' || course_code || ' ' || translate(course_code, ' -', ''), '')
      )) STORED,
      UNIQUE (creator_id, client_id)
    );
    CREATE INDEX ON forums (owner_id);
    CREATE INDEX ON forums (search_text, id) WHERE visibility = 'public';

    CREATE TABLE memberships (
      forum_id uuid NOT NULL REFERENCES forums ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users,
      status text NOT NULL CHECK (status IN ('pending', 'active', 'removed')),
      role text NOT NULL DEFAULT 'member' CHECK (role IN ('owner', 'member')),
      teaches boolean NOT NULL DEFAULT false,
      needs_approval boolean NOT NULL DEFAULT false,
      is_new_lecturer boolean NOT NULL DEFAULT false,
      muted boolean NOT NULL DEFAULT false,
      joined_at timestamptz(3) NOT NULL,
      last_read_sequence integer NOT NULL DEFAULT 0,
      last_read_at timestamptz(3),
      list_rank integer NOT NULL GENERATED ALWAYS AS (
        CASE WHEN role = 'owner' THEN 0 WHEN teaches THEN 1 ELSE 2 END
      ) STORED,
      -- Copied from users.name by the triggers below, so that one index pages a forum by name.
      search_name text COLLATE "C" NOT NULL,
      PRIMARY KEY (forum_id, user_id),
      CHECK (status = 'active' OR (role = 'member' AND NOT teaches AND NOT is_new_lecturer))
    );
    CREATE INDEX ON memberships (user_id, forum_id);
    -- Covers the member list, so that a search by name reads no table row.
    CREATE INDEX memberships_list ON memberships (forum_id, status, list_rank, search_name, user_id)
      INCLUDE (role, teaches, joined_at);
    CREATE INDEX memberships_new_lecturers ON memberships (forum_id) WHERE is_new_lecturer;
    CREATE INDEX memberships_teachers ON memberships (forum_id) WHERE teaches;
    CREATE UNIQUE INDEX memberships_one_owner ON memberships (forum_id) WHERE role = 'owner';

    CREATE FUNCTION set_membership_search_name() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      SELECT normalize_search_text(name) INTO NEW.search_name FROM users WHERE id = NEW.user_id;
      RETURN NEW;
    END $$;
    CREATE TRIGGER set_search_name BEFORE INSERT ON memberships
      FOR EACH ROW EXECUTE FUNCTION set_membership_search_name();

    CREATE FUNCTION update_membership_search_names() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE memberships SET search_name = normalize_search_text(NEW.name) WHERE user_id = NEW.id;
      RETURN NULL;
    END $$;
    CREATE TRIGGER update_search_names AFTER UPDATE OF name ON users
      FOR EACH ROW EXECUTE FUNCTION update_membership_search_names();
  `,
};
