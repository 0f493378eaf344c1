import { ComposeScreen } from '../screens/posts/ComposeScreen';
import { EditPostScreen } from '../screens/posts/EditPostScreen';
import { PostScreen } from '../screens/posts/PostScreen';
import type { ScreenDefinition } from './types';

declare module './types' {
  interface ScreenParams {
    Post: { postId: string; commentId?: string };
    Compose: { forumId: string; kind?: string };
    EditPost: { postId: string };
  }
}

export const postScreens: ScreenDefinition[] = [
  { name: 'Post', component: PostScreen, path: 'posts/:postId' },
  { name: 'Compose', component: ComposeScreen, path: 'forums/:forumId/compose' },
  { name: 'EditPost', component: EditPostScreen, path: 'posts/:postId/edit' },
];
