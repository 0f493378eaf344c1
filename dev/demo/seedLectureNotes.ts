import { createComment } from '../../server/src/actions/posts/comments';
import { createPost } from '../../server/src/actions/posts/posts';
import type { DemoUsers } from './demoUsers';

const LECTURE_NOTES = [
  '## Merge sort recap',
  'Each level does $\\Theta(n)$ work, and there are $\\log_2 n$ levels:',
  '$$T(n) = 2\\,T\\left(\\frac{n}{2}\\right) + \\Theta(n) = \\Theta(n \\log n)$$',
  '```python',
  'def merge_sort(items):',
  '    if len(items) < 2:  # base case',
  '        return items',
  '    middle = len(items) // 2',
  '    return merge(merge_sort(items[:middle]), merge_sort(items[middle:]))',
  '```',
  '- It is **stable** if `merge` prefers the left half.',
  '- It needs $O(n)$ extra space.',
].join('\n');

export async function seedLectureNotes({ mara, diego }: DemoUsers, forumId: string): Promise<void> {
  const post = await createPost(mara.getContext(32), forumId, {
    kind: 'info',
    body: LECTURE_NOTES,
  });
  await createComment(diego.getContext(25), post.id, {
    body: 'So splitting in *three* gives $\\log_3 n$ levels, which is the same order.',
  });
}
