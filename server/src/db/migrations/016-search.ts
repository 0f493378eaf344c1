export const searchMigration = {
  name: '016-search',
  sql: `
    -- Every lexeme starts with the beginning of its forum's id, which partitions the GIN index: a
    -- prefix scan reads one forum's entries, however common the word is elsewhere. Two forums can
    -- share that beginning, so a query must still compare forum_id.
    CREATE FUNCTION build_search_lexeme(forum_id uuid, term text) RETURNS text
      IMMUTABLE PARALLEL SAFE
      RETURN left(forum_id::text, 8) || term;

    -- In PL/pgSQL, because an SQL function with a subquery is planned again by every statement.
    CREATE FUNCTION build_search_vector(forum_id uuid, terms text[]) RETURNS tsvector
    LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
    BEGIN
      RETURN array_to_tsvector(ARRAY(
        SELECT build_search_lexeme(forum_id, term) FROM unnest(terms) AS term
      ));
    END $$;

    -- Matches a forum's documents that have each of the terms as the prefix of a lexeme.
    CREATE FUNCTION build_search_query(forum_id uuid, terms text[]) RETURNS tsquery
    LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
    DECLARE
      term text;
      query_text text;
    BEGIN
      FOREACH term IN ARRAY terms LOOP
        query_text := concat_ws(
          ' & ', query_text, quote_literal(build_search_lexeme(forum_id, term)) || ':*'
        );
      END LOOP;
      RETURN query_text::tsquery;
    END $$;

    -- One row for each live post and each comment. Bodies and authors are read from their source.
    CREATE TABLE search_documents (
      id uuid NOT NULL GENERATED ALWAYS AS (coalesce(post_id, comment_id)) STORED,
      post_id uuid REFERENCES posts ON DELETE CASCADE,
      comment_id uuid REFERENCES comments ON DELETE CASCADE,
      forum_id uuid NOT NULL,
      created_at timestamptz(3) NOT NULL,
      terms tsvector NOT NULL,
      title text NOT NULL DEFAULT '',
      -- An event's location, or a survey's options.
      details text[] NOT NULL DEFAULT '{}',
      file_names text[] NOT NULL DEFAULT '{}',
      CHECK (num_nonnulls(post_id, comment_id) = 1)
    );
    CREATE UNIQUE INDEX ON search_documents (post_id) WHERE post_id IS NOT NULL;
    CREATE UNIQUE INDEX ON search_documents (comment_id) WHERE comment_id IS NOT NULL;
    CREATE INDEX ON search_documents (forum_id, created_at, id);
    -- With fastupdate, every search would also scan the pending entries of all forums.
    CREATE INDEX ON search_documents USING gin (terms) WITH (fastupdate = off);
  `,
};
