import type { UpcomingEvent } from '@quadside/rules/events/types';
import { AppState } from 'react-native';
import { eventsApi } from '../api/eventsApi';
import { notificationsApi, patchToggles } from '../api/notificationsApi';
import {
  buildApprovalNotification,
  buildCommentNotification,
  buildExtensionDecisionNotification,
  buildExtensionRequestNotification,
  buildGradeNotification,
  buildMessageNotification,
  buildPostNotification,
  buildRequestNotification,
  type NotificationBuilder,
  type NotificationContent,
} from '../notifications/buildNotifications';
import { saveNotificationCursor } from '../notifications/notificationCursor';
import { refreshNotifications } from '../notifications/refreshNotifications';
import { selectPermission, selectVisiblePath } from '../notificationsSlice';
import { selectUser } from '../sessionSlice';
import type { RealtimeHandlers, RealtimeThunk } from './types';

const selectToggles = notificationsApi.endpoints.getNotificationToggles.select();
const selectUpcomingEvents = eventsApi.endpoints.listUpcomingEvents.select();

// The store's type lacks the tag type that eventsApi adds.
type EventsState = Parameters<typeof selectUpcomingEvents>[0];

function isOnScreen(
  { path, relatedPath }: NotificationContent,
  visiblePath: string | null,
): boolean {
  if (visiblePath === null) return false;
  const [pathWithoutQuery] = visiblePath.split('?');
  return visiblePath === path || pathWithoutQuery === path || pathWithoutQuery === relatedPath;
}

/** Pass `createdAt` for a change that the background refresh would otherwise announce again. */
function announceChange<Change>(
  buildContent: NotificationBuilder<Change>,
  change: Change,
  createdAt?: string,
): RealtimeThunk {
  return async (_dispatch, getState, { services, i18n }) => {
    const state = getState();
    const user = selectUser(state);
    const toggles = selectToggles(state).data;
    if (!user || !toggles || selectPermission(state) !== 'granted') return;

    const t = i18n.getFixedT(null, 'notifications');
    const content = buildContent(change, { userId: user.id, t });
    if (content && toggles[content.category] && !isOnScreen(content, selectVisiblePath(state))) {
      await services.notifier.showNotification({ ...content, id: content.path });
    }
    if (createdAt) await saveNotificationCursor(services.storage, Date.parse(createdAt));
  };
}

function dismissNotification(path: string): RealtimeThunk {
  return (_dispatch, _getState, { services }) => services.notifier.dismissNotification(path);
}

/** Only members who are going refetch, so an edit in a large forum causes few requests. */
function refetchEventsIfAny(isAffected: (event: UpcomingEvent) => boolean): RealtimeThunk {
  return (dispatch, getState) => {
    const { data: events, isSuccess } = selectUpcomingEvents(getState() as unknown as EventsState);
    if (isSuccess && !events.some(isAffected)) return;
    dispatch(eventsApi.util.invalidateTags(['UpcomingEvents']));
  };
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
  'notifications:toggled': patchToggles,

  'message:new': (message) => announceChange(buildMessageNotification, message, message.createdAt),
  'post:created': (change) => announceChange(buildPostNotification, change, change.post.createdAt),
  'comment:created': (change) => announceChange(buildCommentNotification, change),
  'answer:graded': (change) => announceChange(buildGradeNotification, change),
  'extension:decided': (change) => announceChange(buildExtensionDecisionNotification, change),
  'assignment:extensions': (change) => announceChange(buildExtensionRequestNotification, change),
  'forum:requests': (change) => announceChange(buildRequestNotification, change),
  'membership:changed': (change) => (dispatch) => {
    dispatch(announceChange(buildApprovalNotification, change));
    dispatch(eventsApi.util.invalidateTags(['UpcomingEvents']));
  },

  'post:updated': ({ post }) => refetchEventsIfAny(({ postId }) => postId === post.id),
  'post:removed':
    ({ post }) =>
    (dispatch) => {
      dispatch(dismissNotification(`posts/${post.id}`));
      dispatch(refetchEventsIfAny(({ postId }) => postId === post.id));
    },
  'comment:deleted': ({ postId }) => dismissNotification(`posts/${postId}`),
  'message:deleted': ({ conversationId }) => dismissNotification(`messages/${conversationId}`),
  'conversation:read':
    ({ conversationId, userId, unreadCount }) =>
    (dispatch, getState) => {
      if (userId !== selectUser(getState())?.id || unreadCount > 0) return;
      dispatch(dismissNotification(`messages/${conversationId}`));
    },
};
