import type { Post } from '@quadside/rules/posts/types';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsArchived } from '../../hooks/useIsArchived';
import { useRemovePostMutation } from '../../store/api/postsApi';
import { usePostModerationItems } from '../moderation/usePostModerationItems';
import { ActionMenu } from '../ui/ActionMenu';
import type { OpenedMenuProps } from '../ui/Menu';
import { useContentMenuItems } from './useContentMenuItems';
import { useSharePost } from './useSharePost';

interface PostMenuProps extends OpenedMenuProps {
  post: Post;
  isModerator: boolean;
}

export function PostMenu({ post, isModerator, ...menuProps }: PostMenuProps): ReactElement {
  const navigation = useAppNavigation();
  const sharePost = useSharePost(post.id);
  const isArchived = useIsArchived(post.forumId);
  const [removePost] = useRemovePostMutation();
  const moderatorItems = usePostModerationItems(post);
  const items = useContentMenuItems({
    contentType: 'post',
    contentId: post.id,
    authorId: post.author.id,
    isModerator,
    isReadOnly: isArchived,
    moderatorItems,
    onShare: sharePost,
    onEdit: () => navigation.navigate('EditPost', { postId: post.id }),
    onDelete: () => removePost(post.id).unwrap(),
  });

  return <ActionMenu {...menuProps} items={items} />;
}
