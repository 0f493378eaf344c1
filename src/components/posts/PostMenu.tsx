import type { Post } from '@quadside/rules/posts/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsArchived } from '../../hooks/useIsArchived';
import { useShareLink } from '../../hooks/useShareLink';
import { useRemovePostMutation } from '../../store/api/postsApi';
import { usePostModerationItems } from '../moderation/usePostModerationItems';
import { ActionMenu } from '../ui/ActionMenu';
import type { OpenedMenuProps } from '../ui/Menu';
import { useContentMenuItems } from './useContentMenuItems';

interface PostMenuProps extends OpenedMenuProps {
  post: Post;
  isModerator: boolean;
}

export function PostMenu({ post, isModerator, ...menuProps }: PostMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const shareLink = useShareLink();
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
    onShare: () => shareLink(t('links.postTitle'), `posts/${post.id}`),
    onEdit: () => navigation.navigate('EditPost', { postId: post.id }),
    onDelete: () => removePost(post.id).unwrap(),
  });

  return <ActionMenu {...menuProps} items={items} />;
}
