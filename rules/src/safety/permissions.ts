/** Applies to posts, comments and messages. `authorId` is null if it is hidden from the viewer. */
export function canReport(viewerId: string, authorId: string | null): boolean {
  return viewerId !== authorId;
}
