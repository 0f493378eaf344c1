import type { UserNotification } from '@quadside/rules/notifications/types';
import { AppState } from 'react-native';
import { notificationsApi, patchToggles } from '../api/notificationsApi';
import { isOnScreen } from '../notifications/isOnScreen';
import { saveNotificationCursor } from '../notifications/notificationCursor';
import { refreshNotifications } from '../notifications/refreshNotifications';
import { selectPermission, selectVisiblePath } from '../notifications/notificationsSlice';
import { selectUser } from '../sessionSlice';
import type { RealtimeHandlers, RealtimeThunk } from './types';

const selectToggles = notificationsApi.endpoints.getNotificationToggles.select();

function showNotification(notification: UserNotification): RealtimeThunk {
  return async (_dispatch, getState, { services }) => {
    const state = getState();
    const toggles = selectToggles(state).data;
    if (!toggles || selectPermission(state) !== 'granted') return;

    if (toggles[notification.category] && !isOnScreen(notification, selectVisiblePath(state))) {
      // The path doubles as the id, so a chat or a post has one notification at a time.
      await services.notifier.showNotification({ ...notification, id: notification.path });
    }
    await saveNotificationCursor(services.storage, Date.parse(notification.createdAt));
  };
}

function dismissNotification(path: string): RealtimeThunk {
  return (_dispatch, _getState, { services }) => services.notifier.dismissNotification(path);
}

function catchUpNotifications(): RealtimeThunk {
  return async (_dispatch, _getState, { services, i18n }) => {
    // In the foreground the unread counts show what was missed.
    if (AppState.currentState !== 'background') return;
    // After a failure the next connection or background task covers the same period.
    await refreshNotifications(services, i18n).catch(() => {});
  };
}

export const notificationHandlers: RealtimeHandlers = {
  connected: catchUpNotifications,
  'notification:new': showNotification,
  'notifications:toggled': patchToggles,

  'post:removed': ({ post }) => dismissNotification(`posts/${post.id}`),
  'comment:deleted': ({ postId }) => dismissNotification(`posts/${postId}`),
  'message:deleted': ({ conversationId }) => dismissNotification(`messages/${conversationId}`),
  'conversation:read':
    ({ conversationId, userId, unreadCount }) =>
    (dispatch, getState) => {
      if (userId !== selectUser(getState())?.id || unreadCount > 0) return;
      dispatch(dismissNotification(`messages/${conversationId}`));
    },
};
