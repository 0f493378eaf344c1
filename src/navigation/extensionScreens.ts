import { createLazyScreen } from './createLazyScreen';
import type { ScreenDefinition } from './types';

declare module './types' {
  interface ScreenParams {
    Extensions: { postId: string };
    NewExtension: { postId: string };
    Extension: { postId: string; userId: string };
    RequestExtension: { postId: string };
  }
}

export const extensionScreens: ScreenDefinition[] = [
  {
    name: 'Extensions',
    path: 'posts/:postId/extensions',
    component: createLazyScreen(
      async () => (await import('../screens/extensions/ExtensionsScreen')).ExtensionsScreen,
    ),
  },
  {
    name: 'NewExtension',
    path: 'posts/:postId/new-extension',
    component: createLazyScreen(
      async () => (await import('../screens/extensions/NewExtensionScreen')).NewExtensionScreen,
    ),
  },
  {
    name: 'Extension',
    path: 'posts/:postId/extensions/:userId',
    component: createLazyScreen(
      async () => (await import('../screens/extensions/ExtensionScreen')).ExtensionScreen,
    ),
  },
  {
    name: 'RequestExtension',
    path: 'posts/:postId/extension-request',
    options: { animation: 'slide_from_bottom' },
    component: createLazyScreen(
      async () =>
        (await import('../screens/extensions/RequestExtensionScreen')).RequestExtensionScreen,
    ),
  },
];
