import { canModerate } from '@quadside/rules/forums/permissions';
import type { Forum } from '@quadside/rules/forums/types';
import { canCreatePost } from '@quadside/rules/posts/permissions';
import {
  FEED_FILTERS,
  POST_KINDS,
  type FeedFilter,
  type Post,
  type PostKind,
} from '@quadside/rules/posts/types';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList, ListRenderItem } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useMarkForumReadMutation } from '../../store/api/forumsApi';
import { useListPinnedPostsQuery } from '../../store/api/moderationApi';
import { getItemId } from '../../store/api/pagination';
import { PagedList } from '../common/PagedList';
import { PinnedPosts } from '../moderation/PinnedPosts';
import { ChipRow } from '../ui/ChipRow';
import { FloatingButton } from '../ui/FloatingButton';
import { NewItemsPill } from '../ui/NewItemsPill';
import { SkeletonRows } from '../ui/SkeletonRows';
import { StatusBlock } from '../ui/StatusBlock';
import { FeedRow } from './FeedRow';
import { useLiveFeed } from './useLiveFeed';

/** A post is tall and costly to mount, so a small batch fills the screen and blocks no frame for long. */
const FEED_WINDOW = { initialNumToRender: 4, maxToRenderPerBatch: 2, windowSize: 7 };

interface PostFeedProps {
  forum: Forum;
}

function getFilteredKind(filter: FeedFilter): PostKind | undefined {
  if (filter === 'files') return 'media';
  return filter === 'unanswered' ? 'question' : POST_KINDS.find((kind) => kind === filter);
}

export function PostFeed({ forum }: PostFeedProps): ReactElement {
  const { t } = useTranslation(['posts', 'archive']);
  const navigation = useAppNavigation();
  const viewer = useCurrentUser();
  const listRef = useRef<FlatList<Post>>(null);
  const [filter, setFilter] = useState<FeedFilter>('all');
  const { query, newPostCount, revealNewPosts } = useLiveFeed({ forumId: forum.id, filter });
  const pinsQuery = useListPinnedPostsQuery(forum.id);
  const [markForumRead] = useMarkForumReadMutation();
  const newestPost = query.currentData?.pages[0]?.items[0];

  // A filtered feed, or a cached one with the viewer's new post on top, may omit unread posts.
  const isShowingEveryPost = filter === 'all' && !query.isFetching && !query.isError;
  const shownSequence = isShowingEveryPost ? (newestPost?.sequence ?? 0) : 0;
  const { lastReadSequence } = forum.membership;
  useFocusEffect(
    useCallback(() => {
      if (shownSequence > lastReadSequence) {
        markForumRead({ forumId: forum.id, sequence: shownSequence });
      }
    }, [forum.id, lastReadSequence, markForumRead, shownSequence]),
  );

  // Scrolls once to a post that the viewer has just created.
  const ownPostId = newestPost?.author.id === viewer.id ? newestPost.id : undefined;
  const revealedPostId = useRef(ownPostId);
  useFocusEffect(
    useCallback(() => {
      if (ownPostId === undefined || ownPostId === revealedPostId.current) return;
      revealedPostId.current = ownPostId;
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }, [ownPostId]),
  );

  const isModerator = canModerate(forum.membership);
  const renderPost = useCallback<ListRenderItem<Post>>(
    ({ item }) => <FeedRow post={item} isModerator={isModerator} />,
    [isModerator],
  );

  const filters = FEED_FILTERS.filter((value) => value !== 'assignment' || forum.type === 'class');
  const filteredKind = getFilteredKind(filter);
  const isArchived = Boolean(forum.archivedAt);
  const canCreateMatch =
    !isArchived && canCreatePost(filteredKind ?? 'info', viewer.role, forum.type);
  const showAllAction =
    filter === 'all' ? undefined : { label: t('showAllPosts'), onPress: () => setFilter('all') };

  function showNewPosts(): void {
    revealNewPosts();
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function openComposer(): void {
    const kind = canCreateMatch ? filteredKind : undefined;
    navigation.navigate('Compose', { forumId: forum.id, kind });
  }

  return (
    <>
      <ChipRow
        label={t('filtersLabel')}
        options={filters.map((value) => ({ value, label: t(`filters.${value}.label`) }))}
        value={filter}
        onChange={setFilter}
      />
      <NewItemsPill
        icon="arrow-up"
        label={t('newPosts', { count: newPostCount })}
        isVisible={newPostCount > 0}
        onPress={showNewPosts}
      >
        <PagedList
          key={filter}
          ref={listRef}
          query={query}
          keyExtractor={getItemId}
          renderItem={renderPost}
          {...FEED_WINDOW}
          onRefresh={pinsQuery.refetch}
          ListHeaderComponent={
            filter === 'all' ? <PinnedPosts pins={pinsQuery.currentData?.items} /> : null
          }
          hasFloatingButton={!isArchived}
          skeleton={<SkeletonRows variant="feed" />}
          empty={
            <StatusBlock
              status="empty"
              icon={filter === 'files' ? 'paperclip' : 'post-outline'}
              title={t(`filters.${filter}.emptyTitle`)}
              message={t(isArchived ? 'archive:emptyFeed' : `filters.${filter}.emptyMessage`)}
              action={
                canCreateMatch
                  ? { label: t('composer.start'), onPress: openComposer }
                  : showAllAction
              }
            />
          }
        />
      </NewItemsPill>
      {!isArchived && <FloatingButton label={t('composer.newTitle')} onPress={openComposer} />}
    </>
  );
}
