export interface PinnedPost {
  id: string;
  /** One line that stands for the post. */
  preview: string;
  pinnedAt: string;
}
