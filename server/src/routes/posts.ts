import { idParamsSchema } from '@quadside/rules/common/schemas';
import {
  commentChangesSchema,
  commentsQuerySchema,
  feedQuerySchema,
  newCommentSchema,
  newPostSchema,
  postChangesSchema,
} from '@quadside/rules/posts/schemas';
import { createComment, deleteComment, updateComment } from '../actions/posts/comments';
import { createPost, removePost, updatePost } from '../actions/posts/posts';
import { defineRoute, type Route } from '../http/defineRoute';
import { listComments } from '../queries/posts/comments';
import { getPost, listPosts } from '../queries/posts/posts';

export const postRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/forums/:id/posts',
    summary: 'List the posts of a forum, newest first',
    params: idParamsSchema,
    query: feedQuerySchema,
    handle: (context, { params, query }) => listPosts(context, params.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/forums/:id/posts',
    summary: 'Create a post',
    params: idParamsSchema,
    body: newPostSchema,
    status: 201,
    handle: (context, { params, body }) => createPost(context, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/posts/:id',
    summary: 'Get a post',
    params: idParamsSchema,
    handle: (context, { params }) => getPost(context, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/posts/:id',
    summary: 'Edit a post',
    params: idParamsSchema,
    body: postChangesSchema,
    handle: (context, { params, body }) => updatePost(context, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/posts/:id',
    summary: 'Remove a post with its files and comments, and return what remains of it',
    params: idParamsSchema,
    handle: (context, { params }) => removePost(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/posts/:id/comments',
    summary:
      'List the comments on a post: approved replies, then the rest, oldest first. include=post adds the post',
    params: idParamsSchema,
    query: commentsQuerySchema,
    handle: (context, { params, query }) => listComments(context, params.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/posts/:id/comments',
    summary: 'Comment on a post',
    params: idParamsSchema,
    body: newCommentSchema,
    status: 201,
    handle: (context, { params, body }) => createComment(context, params.id, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/comments/:id',
    summary: 'Edit a comment',
    params: idParamsSchema,
    body: commentChangesSchema,
    handle: (context, { params, body }) => updateComment(context, params.id, body.body),
  }),
  defineRoute({
    method: 'delete',
    path: '/comments/:id',
    summary: 'Delete a comment',
    params: idParamsSchema,
    handle: (context, { params }) => deleteComment(context, params.id),
  }),
];
