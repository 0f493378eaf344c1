import { canCreatePost } from '@quadside/rules/posts/permissions';
import { POST_KINDS } from '@quadside/rules/posts/types';
import type { ReactElement } from 'react';
import { PostComposer } from '../../components/posts/PostComposer';
import { useCachedForum } from '../../hooks/useCachedForum';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { ScreenProps } from '../../navigation/types';

export function ComposeScreen({ route }: ScreenProps<'Compose'>): ReactElement {
  const { forumId, kind: requestedKind } = route.params;
  const { role } = useCurrentUser();
  const forum = useCachedForum(forumId);
  // A draft must open offline, so the forum's type is assumed until it loads. Only a class links
  // to the assignment kind.
  const forumType = forum?.type ?? (requestedKind === 'assignment' ? 'class' : 'discussion');
  const kinds = POST_KINDS.filter((kind) => canCreatePost(kind, role, forumType));

  return (
    <PostComposer
      forumId={forumId}
      kinds={kinds}
      initialKind={kinds.find((kind) => kind === requestedKind) ?? 'info'}
      parent={{ name: 'Forum', params: { forumId } }}
    />
  );
}
