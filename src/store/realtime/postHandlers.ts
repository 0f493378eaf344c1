import type { Post } from '@quadside/rules/posts/types';
import { addComment, clearThread, removeComment, updateThread } from '../api/commentsApi';
import { addFeedPost } from '../api/feedPages';
import { forumsApi } from '../api/forumsApi';
import { patchFeeds, patchPost } from '../api/postsApi';
import { findComment, replaceThreadComment } from '../api/threadPages';
import { selectUser } from '../sessionSlice';
import { personalizeAssignment } from './mergeAssignment';
import { mergePost } from './mergePost';
import { mergeReply } from './mergeQuestion';
import type { RealtimeHandlers, RealtimeThunk } from './types';

function combineThunks(...thunks: RealtimeThunk[]): RealtimeThunk {
  return (dispatch) => thunks.forEach((thunk) => dispatch(thunk));
}

function receiveNewPost(sharedPost: Post): RealtimeThunk {
  return (dispatch, getState) => {
    const post = { ...sharedPost };
    if (post.assignment) {
      const selectForum = forumsApi.endpoints.getForum.select(post.forumId);
      const { data: forum } = selectForum(getState());
      const isAuthor = post.author.id === selectUser(getState())?.id;
      const isGrader = isAuthor || forum?.membership.teaches === true;
      post.assignment = personalizeAssignment(post.assignment, {
        ...post.assignment,
        isGrader,
        myAnswer: null,
        sealExpiresAt: null,
      });
    }
    dispatch(patchFeeds(post.forumId, (feed, filter) => addFeedPost(feed, filter, post)));
  };
}

function receivePostChange(post: Post): RealtimeThunk {
  // An edit that arrives after the removal must not restore the text.
  return patchPost(post, (cached) => (cached.deleted ? undefined : mergePost(cached, post)));
}

function setCommentCount(forumId: string, postId: string, commentCount: number): RealtimeThunk {
  return patchPost({ id: postId, forumId }, (post) => {
    post.commentCount = commentCount;
  });
}

export const postHandlers: RealtimeHandlers = {
  'post:created': ({ post }) => receiveNewPost(post),
  'post:updated': ({ post }) => receivePostChange(post),
  'post:removed': ({ post }) => combineThunks(receivePostChange(post), clearThread(post.id)),
  'comment:created': ({ forumId, comment, commentCount }) =>
    combineThunks(addComment(comment), setCommentCount(forumId, comment.postId, commentCount)),
  'comment:updated': ({ comment }) =>
    updateThread(comment.postId, (thread) =>
      replaceThreadComment(thread, mergeReply(findComment(thread, comment.id), comment)),
    ),
  'comment:deleted': ({ forumId, postId, commentId, commentCount }) =>
    combineThunks(removeComment(postId, commentId), setCommentCount(forumId, postId, commentCount)),
};
