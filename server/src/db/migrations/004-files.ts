export const filesMigration = {
  name: '004-files',
  sql: `
    CREATE TABLE attachments (
      id uuid PRIMARY KEY,
      uploader_id uuid NOT NULL REFERENCES users,
      client_id uuid NOT NULL,
      file_name text NOT NULL,
      mime_type text NOT NULL,
      size_bytes integer NOT NULL,
      sha256 text NOT NULL,
      is_inline boolean NOT NULL,
      image jsonb,
      is_claimed boolean NOT NULL DEFAULT false,
      created_at timestamptz(3) NOT NULL,
      UNIQUE (uploader_id, client_id)
    );
    CREATE INDEX ON attachments (created_at) WHERE NOT is_claimed;

    -- An attachment has several owners when versions of one answer share it.
    CREATE TABLE attachment_links (
      owner_id uuid NOT NULL,
      attachment_id uuid NOT NULL REFERENCES attachments ON DELETE CASCADE,
      owner_type text NOT NULL,
      position smallint NOT NULL,
      PRIMARY KEY (owner_id, attachment_id)
    );
    CREATE INDEX ON attachment_links (attachment_id);

    -- Deletion propagates from owner to link to attachment to stored content through triggers,
    -- so that a cascade leaves no content behind. Every owner table installs this first one.
    CREATE FUNCTION unlink_attachments() RETURNS trigger LANGUAGE plpgsql AS $body$
    BEGIN
      DELETE FROM attachment_links WHERE owner_id IN (SELECT id FROM deleted_owners);
      RETURN NULL;
    END $body$;

    CREATE FUNCTION delete_unlinked_attachment() RETURNS trigger LANGUAGE plpgsql AS $body$
    BEGIN
      DELETE FROM attachments
      WHERE id = OLD.attachment_id
        AND NOT EXISTS (SELECT FROM attachment_links WHERE attachment_id = OLD.attachment_id);
      RETURN NULL;
    END $body$;
    CREATE TRIGGER delete_unlinked_attachment AFTER DELETE ON attachment_links
      FOR EACH ROW EXECUTE FUNCTION delete_unlinked_attachment();

    CREATE FUNCTION enqueue_content_deletion() RETURNS trigger LANGUAGE plpgsql AS $body$
    BEGIN
      PERFORM graphile_worker.add_job(
        'deleteOrphanedContent', json_build_object('attachmentId', OLD.id), priority => 100
      );
      RETURN NULL;
    END $body$;
    CREATE TRIGGER enqueue_content_deletion AFTER DELETE ON attachments
      FOR EACH ROW EXECUTE FUNCTION enqueue_content_deletion();
  `,
};
