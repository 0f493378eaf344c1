import type { UserNotification } from '@quadside/rules/notifications/types';

export function isOnScreen(
  { path, relatedPath }: Pick<UserNotification, 'path' | 'relatedPath'>,
  visiblePath: string | null,
): boolean {
  if (visiblePath === null) return false;
  const [pathWithoutQuery] = visiblePath.split('?');
  return visiblePath === path || pathWithoutQuery === path || pathWithoutQuery === relatedPath;
}
