import { canEditContent } from '@quadside/rules/posts/permissions';
import type { Post } from '@quadside/rules/posts/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getVisibleData, QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { PostComposer } from '../../components/posts/PostComposer';
import { postKinds } from '../../components/posts/postKinds';
import { StatusBlock } from '../../components/ui/StatusBlock';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useGoBack } from '../../hooks/useGoBack';
import type { ScreenProps, ScreenTarget } from '../../navigation/types';
import { useGetPostQuery } from '../../store/api/postsApi';

function isEditable(post: Post, viewerId: string): boolean {
  const canManage = postKinds[post.kind]?.canManage?.(post) ?? false;
  return !post.deleted && (canManage || canEditContent(viewerId, post.author.id));
}

export function EditPostScreen({ route }: ScreenProps<'EditPost'>): ReactElement {
  const { t } = useTranslation(['posts', 'ui']);
  const { postId } = route.params;
  const viewer = useCurrentUser();
  const query = useGetPostQuery(postId);
  const parent: ScreenTarget = { name: 'Post', params: { postId } };
  const goBack = useGoBack(parent);

  // The form starts from the first fresh response. Saving a cached copy would undo newer changes.
  const [cachedTimestamp] = useState(query.fulfilledTimeStamp);
  const [editedPost, setEditedPost] = useState<Post>();
  const post = query.fulfilledTimeStamp === cachedTimestamp ? undefined : getVisibleData(query);
  if (!editedPost && post && isEditable(post, viewer.id)) setEditedPost(post);

  if (editedPost) {
    const { forumId, kind } = editedPost;
    return (
      <PostComposer forumId={forumId} initialKind={kind} editedPost={editedPost} parent={parent} />
    );
  }
  return (
    <Screen variant="editor" title={t('post.edit')} parent={parent}>
      <QueryContent query={{ ...query, currentData: post }}>
        {() => (
          <StatusBlock
            status="error"
            title={t('composer.notEditable')}
            message={t('composer.notEditableMessage')}
            action={{ label: t('ui:back'), onPress: goBack }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
