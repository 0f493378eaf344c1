/** Returns a scalar subquery that yields the owner's `Attachment[]` as JSON, in order. */
export function buildAttachmentsSql(ownerIdColumn: string): string {
  return `(
    SELECT coalesce(json_agg(json_build_object(
      'id', attachments.id,
      'fileName', attachments.file_name,
      'mimeType', attachments.mime_type,
      'sizeBytes', attachments.size_bytes,
      'sha256', attachments.sha256,
      'image', attachments.image
    ) ORDER BY attachment_links.position), '[]')
    FROM attachment_links JOIN attachments ON attachments.id = attachment_links.attachment_id
    WHERE attachment_links.owner_id = ${ownerIdColumn}
  )`;
}
